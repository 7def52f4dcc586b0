// Loads the functions installed in the working directory and prints a JSON report. The arguments are
// the bundle's external modules. This is plain JavaScript so that no loader changes how modules resolve.
const { once } = require('node:events');
const { createRequire } = require('node:module');
const path = require('node:path');

const PAGE_PATHS = ['/privacy', '/inter.woff2', '/link-preview.png', '/favicon.png'];

const requireInstalled = createRequire(path.resolve('package.json'));

async function fetchPageStatuses(servePublicPage) {
  const server = requireInstalled('express')().use(servePublicPage).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const statuses = {};
  for (const pagePath of PAGE_PATHS) {
    statuses[pagePath] = (
      await fetch(`http://127.0.0.1:${server.address().port}${pagePath}`)
    ).status;
  }
  server.close().closeAllConnections();
  return statuses;
}

async function printReport() {
  const functions = requireInstalled('./');
  const pageStatuses = await fetchPageStatuses(functions.servePublicPage);
  const loadedFiles = Object.keys(require.cache);
  // Throws when a lazily imported package is missing or cannot be loaded.
  for (const moduleName of process.argv.slice(2)) requireInstalled(moduleName);
  console.log(JSON.stringify({ functionNames: Object.keys(functions), loadedFiles, pageStatuses }));
}

printReport();
