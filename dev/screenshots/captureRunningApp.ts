import { runCommand } from '../cli/runCommand';
import { captureStates } from './captureStates';

// Like `npm run screenshots`, but against the servers of a running `npm run dev`.
runCommand(captureStates);
