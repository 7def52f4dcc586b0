import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { FakeScript } from '../../test/FakeAdvisorClient';

// Tests and screenshots run in other processes than the stand-ins, and reach them through these files.
const SCRATCH_DIRECTORY = path.join(tmpdir(), 'tercet-dev');

function getPath(key: string): string {
  return path.join(SCRATCH_DIRECTORY, createHash('sha256').update(key).digest('hex'));
}

function readEntry(key: string): string | null {
  return existsSync(getPath(key)) ? readFileSync(getPath(key), 'utf8') : null;
}

export function resetScratchFiles(): void {
  rmSync(SCRATCH_DIRECTORY, { recursive: true, force: true });
  mkdirSync(SCRATCH_DIRECTORY, { mode: 0o700 });
}

/** Sets how the fake advisors treat this exact question. */
export function setFakeScript(question: string, script: FakeScript): void {
  writeFileSync(getPath(`script:${question}`), JSON.stringify(script));
}

export function removeFakeScript(question: string): void {
  rmSync(getPath(`script:${question}`));
}

export function readFakeScript(question: string): FakeScript | null {
  return JSON.parse(readEntry(`script:${question}`) ?? 'null') as FakeScript | null;
}

export function recordSignInCode(email: string, code: string): void {
  writeFileSync(getPath(`code:${email}`), code);
}

/** The last code that was mailed to `email`. It is there once `requestCode` has returned. */
export function readSignInCode(email: string): string {
  const code = readEntry(`code:${email}`);
  if (code === null) throw new Error(`no sign-in code was mailed to ${email}`);
  return code;
}
