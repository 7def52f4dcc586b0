import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';
import { checkPortsAreFree, SetupError } from '../backend/checkPrerequisites';
import { LOOPBACK_HOST } from '../backend/emulatorSettings';
import { readModelSettings } from '../backend/modelSettings';
import { TEST_LOGIN_EMAIL } from '../backend/seedDatabase';
import { startBackend } from '../backend/startBackend';
import { LOG_FILE_NAME } from '../backend/startEmulators';
import { runCommand } from './runCommand';
import { PREVIEW_URL, runExpo } from './runExpo';

function findLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  const lanAddress = addresses.find((address) => address?.family === 'IPv4' && !address.internal);
  if (!lanAddress) throw new SetupError('--lan needs a network interface with an IPv4 address.');
  return lanAddress.address;
}

runCommand(async (onCleanup) => {
  const { values } = parseArgs({
    options: { lan: { type: 'boolean' }, 'backend-only': { type: 'boolean' } },
  });
  const host = values.lan ? findLanAddress() : LOOPBACK_HOST;
  const modelSettings = readModelSettings();
  if (!values['backend-only']) await checkPortsAreFree(['metro']);

  console.log(
    `Starting the backend with ${modelSettings ? 'the real models' : 'sample answers'}. Its log is ${LOG_FILE_NAME}.`,
  );
  await startBackend(onCleanup, { host, modelSettings, isInteractive: true });
  console.log('Backend ready');
  console.log('Sign in with any e-mail address. The code is printed here.');
  if (!modelSettings) console.log(`${TEST_LOGIN_EMAIL} has a sample history.`);

  // The backend runs until the command is interrupted.
  if (values['backend-only']) return new Promise<never>(() => undefined);

  console.log(`Browser preview: ${PREVIEW_URL}`);
  return runExpo(onCleanup, { host, hasSampleAnswers: modelSettings === null });
});
