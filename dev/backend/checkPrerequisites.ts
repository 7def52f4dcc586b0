import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { LOOPBACK_HOST, PORTS } from './emulatorSettings';

/** A problem that the developer has to fix. Commands print its message as one line. */
export class SetupError extends Error {}

export function checkJava(): void {
  if (spawnSync('java', ['-version']).status !== 0) {
    throw new SetupError(
      'Java was not found on PATH. The Firestore emulator needs Java 17 or later.',
    );
  }
}

export async function checkPortsAreFree(serviceNames: (keyof typeof PORTS)[]): Promise<void> {
  for (const name of serviceNames) {
    const server = createServer().listen(PORTS[name], LOOPBACK_HOST);
    await once(server, 'listening').catch(() => {
      throw new SetupError(
        `Port ${PORTS[name]} (${name}) is in use. Stop the program that holds it.`,
      );
    });
    await once(server.close(), 'close');
  }
}
