import path from 'node:path';
import type { BuildOptions } from 'esbuild';
import { dependencies } from '../functions/package.json';
import { REPOSITORY_ROOT } from './repositoryRoot';

interface FunctionsBuildPaths {
  entryPoint: string;
  outputDirectory: string;
}

export const PRODUCTION_ENTRY_POINT = 'functions/src/index.ts';

const STATIC_FILE_NAMES = ['link-preview', 'favicon'];

/**
 * Writes `index.js` and `static/` to `outputDirectory`. Relative paths start at the repository root.
 *
 * A deploy installs `functions/` alone, so its npm dependencies stay external and the workspace
 * packages are bundled. A module behind `import()` requires its packages only when it is imported.
 */
export function getFunctionsBuildOptions({
  entryPoint,
  outputDirectory,
}: FunctionsBuildPaths): BuildOptions {
  const staticFiles = STATIC_FILE_NAMES.map((name) => ({
    in: `functions/src/web/static/${name}.png`,
    out: `static/${name}`,
  }));
  return {
    absWorkingDir: REPOSITORY_ROOT,
    entryPoints: [{ in: entryPoint, out: 'index' }, ...staticFiles],
    outdir: path.resolve(REPOSITORY_ROOT, outputDirectory),
    bundle: true,
    platform: 'node',
    format: 'cjs',
    target: 'node20.19',
    jsx: 'automatic',
    external: Object.keys(dependencies),
    loader: { '.png': 'copy' },
    sourcemap: true,
    logLevel: 'warning',
  };
}
