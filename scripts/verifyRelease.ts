import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { verifyAppBundles } from './release/verifyAppBundles';
import { verifyFunctions } from './release/verifyFunctions';
import { verifyNativeProjects } from './release/verifyNativeProjects';

/** Builds in an empty temporary directory, and returns the problems that it finds. */
type ReleaseCheck = (directory: string) => string[];

const CHECKS: Record<string, ReleaseCheck> = {
  functions: verifyFunctions,
  native: verifyNativeProjects,
  bundles: verifyAppBundles,
};

function runCheck(name: string): string[] {
  const check = CHECKS[name];
  if (!check) return [`unknown check; choose from ${Object.keys(CHECKS).join(', ')}`];
  const directory = mkdtempSync(path.join(tmpdir(), `tercet-release-${name}-`));
  try {
    return check(directory);
  } catch (error) {
    return [String(error)];
  } finally {
    rmSync(directory, { recursive: true, force: true });
  }
}

// `npm run verify:release -- functions` runs one check.
const requestedNames = process.argv.slice(2);
for (const name of requestedNames.length > 0 ? requestedNames : Object.keys(CHECKS)) {
  console.log(`Checking ${name}`);
  const problems = runCheck(name);
  for (const problem of problems) console.error(`  FAILED: ${problem}`);
  if (problems.length > 0) process.exitCode = 1;
  else console.log('  passed');
}
