import { SetupError } from '../backend/checkPrerequisites';

/** Registers work for when the command ends, fails or is interrupted. The last registered runs first. */
export type OnCleanup = (cleanUp: () => Promise<unknown>) => void;

const INTERRUPTED_EXIT_CODE = 130;

/** Runs a command and exits with the code that it returns, leaving no child process behind. */
export function runCommand(command: (onCleanup: OnCleanup) => Promise<number>): void {
  const cleanups: (() => Promise<unknown>)[] = [];
  let isExiting = false;

  async function exitProcess(exitCode: number): Promise<void> {
    if (isExiting) return;
    isExiting = true;
    for (const cleanUp of cleanups.reverse()) await cleanUp();
    process.exit(exitCode);
  }

  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => void exitProcess(INTERRUPTED_EXIT_CODE));
  }

  command((cleanUp) => cleanups.push(cleanUp)).then(exitProcess, (error: unknown) => {
    if (!isExiting) console.error(error instanceof SetupError ? error.message : error);
    return exitProcess(1);
  });
}
