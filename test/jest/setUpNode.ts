import fc from 'fast-check';
import { applyEmulatorEnvironment } from '../../dev/backend/emulatorEnvironment';

applyEmulatorEnvironment();
fc.configureGlobal({ seed: 20270110, numRuns: 200 });
