import { spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import type { OnCleanup } from './runCommand';

/** Runs a package's command-line entry, and resolves with its exit code. */
export function runNodeProgram(
  onCleanup: OnCleanup,
  moduleName: string,
  args: string[],
  options: SpawnOptions = {},
): Promise<number> {
  const child = spawn(process.execPath, [require.resolve(moduleName), ...args], {
    stdio: 'inherit',
    ...options,
  });
  const exitCode = once(child, 'exit').then(() => child.exitCode ?? 1);
  onCleanup(() => {
    child.kill();
    return exitCode;
  });
  return exitCode;
}
