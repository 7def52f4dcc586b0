import { startBackend } from '../backend/startBackend';
import { runCommand } from './runCommand';
import { runNodeProgram } from './runNodeProgram';

// Starts the backend once, then runs Jest with this command's arguments.
runCommand(async (onCleanup) => {
  await startBackend(onCleanup);
  return runNodeProgram(onCleanup, 'jest/bin/jest', process.argv.slice(2));
});
