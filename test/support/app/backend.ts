import { getAdminClient } from '../../../dev/backend/adminClient';

export { readSignInCode, setFakeScript } from '../../../dev/backend/scratchFiles';

/** Admin access to the emulator project that the launched app uses. */
export const backend = getAdminClient();

afterAll(() => backend.firestore.terminate());
