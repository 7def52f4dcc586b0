import { spawnSync } from 'node:child_process';
import { RELEASE_ENVIRONMENT } from './releaseEnvironment';

/** Runs a program with the release settings and returns its stdout. Throws with its output when it fails. */
export function runProgram(directory: string, program: string, args: string[]): string {
  const { status, error, stdout, stderr } = spawnSync(program, args, {
    cwd: directory,
    env: { ...process.env, ...RELEASE_ENVIRONMENT },
    encoding: 'utf8',
  });
  if (error) throw error;
  if (status === 0) return stdout;
  throw new Error(`${program} ${args.join(' ')} exited with ${status}\n${stdout}${stderr}`);
}

export function runExpoCli(directory: string, args: string[]): string {
  return runProgram(directory, process.execPath, [require.resolve('expo/bin/cli'), ...args]);
}
