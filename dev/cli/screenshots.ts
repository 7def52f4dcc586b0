import { checkPortsAreFree } from '../backend/checkPrerequisites';
import { startBackend } from '../backend/startBackend';
import { captureStates } from '../screenshots/captureStates';
import { runCommand } from './runCommand';
import { startPreview } from './startPreview';

runCommand(async (onCleanup) => {
  await checkPortsAreFree(['metro']);
  await Promise.all([startBackend(onCleanup), startPreview(onCleanup)]);
  return captureStates();
});
