import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** Returns a function that writes a new file and returns its path. The files are removed after the suite. */
export function createTemporaryFiles(): (content: string | Buffer) => string {
  const directory = mkdtempSync(join(tmpdir(), 'tercet-'));
  afterAll(() => rmSync(directory, { recursive: true }));
  return (content) => {
    const path = join(directory, randomUUID());
    writeFileSync(path, content);
    return path;
  };
}
