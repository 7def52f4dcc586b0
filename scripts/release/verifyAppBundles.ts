import { readFileSync } from 'node:fs';
import path from 'node:path';
import * as z from 'zod';
import { REPOSITORY_ROOT } from '../repositoryRoot';
import { findBundleProblems } from './findBundleProblems';
import { runExpoCli } from './runProgram';

const PLATFORMS = ['ios', 'android'] as const;
const MAX_BUNDLE_BYTES = 5_500_000;

const metadataSchema = z.object({
  fileMetadata: z.record(z.enum(PLATFORMS), z.object({ bundle: z.string().endsWith('.hbc') })),
});

// Requiring the entry point shows that the paths have the form that `findBundleProblems` expects.
const sourceMapSchema = z.object({
  sources: z
    .array(z.string())
    .refine((paths) => paths.includes('/index.ts'), 'must list /index.ts'),
});

function readJson(filePath: string): unknown {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

function findPlatformProblems(platform: string, bundlePath: string): string[] {
  const contents = readFileSync(bundlePath);
  const sourcePaths = sourceMapSchema.parse(readJson(`${bundlePath}.map`)).sources;
  console.log(
    `  ${platform}: ${contents.length} bytes of bytecode from ${sourcePaths.length} files`,
  );

  const problems = findBundleProblems({ sourcePaths, contents });
  if (contents.length > MAX_BUNDLE_BYTES) {
    problems.push(`bundle must be at most ${MAX_BUNDLE_BYTES} bytes, is ${contents.length}`);
  }
  return problems.map((problem) => `${platform} ${problem}`);
}

/** Exports the production entry as Hermes bytecode for both platforms. */
export function verifyAppBundles(outputDirectory: string): string[] {
  const options = ['--source-maps', '--max-workers', '2', '--output-dir', outputDirectory];
  runExpoCli(REPOSITORY_ROOT, ['export', ...options]);

  const { fileMetadata } = metadataSchema.parse(
    readJson(path.join(outputDirectory, 'metadata.json')),
  );
  return PLATFORMS.flatMap((platform) =>
    findPlatformProblems(platform, path.join(outputDirectory, fileMetadata[platform].bundle)),
  );
}
