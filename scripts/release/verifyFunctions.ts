import { copyFileSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { requestSchemas } from '@tercet/domain/callables';
import { buildSync } from 'esbuild';
import * as z from 'zod';
import { getFunctionsBuildOptions, PRODUCTION_ENTRY_POINT } from '../bundleFunctions';
import { REPOSITORY_ROOT } from '../repositoryRoot';
import { findBundleProblems } from './findBundleProblems';
import { runProgram } from './runProgram';

/** The model, billing and mail packages, which only the functions that use them may load. */
const LAZY_PACKAGE = /node_modules[\\/](ai|@ai-sdk|@apple|@googleapis|nodemailer)[\\/]/;

const probeReportSchema = z.object({
  functionNames: z.array(z.string()),
  loadedFiles: z.array(z.string()),
  pageStatuses: z.record(z.string(), z.number()),
});

/** Bundles the functions, then installs and loads them in `directory` alone, as a deploy does. */
export function verifyFunctions(directory: string): string[] {
  const outputDirectory = path.join(directory, 'lib');
  const { metafile } = buildSync({
    ...getFunctionsBuildOptions({ entryPoint: PRODUCTION_ENTRY_POINT, outputDirectory }),
    metafile: true,
  });
  const sourcePaths = Object.keys(metafile.inputs);
  const contents = readFileSync(path.join(outputDirectory, 'index.js'));
  const externalModules = Object.values(metafile.outputs).flatMap(({ imports }) =>
    imports
      .filter((entry) => entry.external && entry.kind !== 'require-resolve')
      .map((entry) => entry.path),
  );

  copyFileSync(
    path.join(REPOSITORY_ROOT, 'functions/package.json'),
    path.join(directory, 'package.json'),
  );
  runProgram(directory, 'npm', [
    'install',
    '--omit=dev',
    '--prefer-offline',
    '--no-audit',
    '--no-fund',
  ]);
  const probeArgs = [path.join(__dirname, 'probeFunctions.js'), ...new Set(externalModules)];
  const { functionNames, loadedFiles, pageStatuses } = probeReportSchema.parse(
    JSON.parse(runProgram(directory, process.execPath, probeArgs)),
  );
  console.log(`  ${contents.length} bytes, ${functionNames.length} functions`);

  const eagerPackages = new Set(loadedFiles.flatMap((file) => LAZY_PACKAGE.exec(file)?.[1] ?? []));
  return [
    ...findBundleProblems({ sourcePaths, contents }),
    ...sourcePaths
      .filter((sourcePath) => sourcePath.includes('node_modules/'))
      .map(
        (sourcePath) => `${sourcePath} is bundled; declare its package in functions/package.json`,
      ),
    ...Object.keys(requestSchemas)
      .filter((name) => !functionNames.includes(name))
      .map((name) => `callable ${name} is not exported`),
    ...[...eagerPackages].map((name) => `every function loads ${name}; import it lazily`),
    ...Object.entries(pageStatuses)
      .filter(([, status]) => status !== 200)
      .map(([pagePath, status]) => `GET ${pagePath} returned ${status}`),
  ];
}
