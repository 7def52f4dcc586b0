import { SHARE_PATH_PREFIX } from '@tercet/domain/appLinks';
import { buildVotedCouncil, SCORES } from '../../../test/support/buildVotedCouncil';
import { createTestUser } from '../../../test/support/createTestUser';
import { writeCouncils } from '../../../test/support/writeCouncils';
import { writeShareLink } from '../../../test/support/writeShareLink';
import type { ScreenState } from '../screenState';

const UNKNOWN_LINK = { path: `${SHARE_PATH_PREFIX}${'A'.repeat(22)}` };

export const SHARED_STATES: ScreenState[] = [
  {
    name: 'shared-loading',
    prepare: async ({ blockRequests, openApp }) => {
      await blockRequests('getShared', 'hang');
      await openApp(UNKNOWN_LINK);
    },
  },
  {
    name: 'shared-verdict',
    prepare: async ({ backend, input, openApp, waitForText }) => {
      const { userId } = await createTestUser(backend);
      const details = buildVotedCouncil(SCORES.split, { userId, ...input });
      await writeCouncils(backend.firestore, [details]);
      const token = await writeShareLink(backend.firestore, details.council);
      await openApp({ path: SHARE_PATH_PREFIX + token });
      await waitForText('Split vote');
    },
  },
  {
    name: 'shared-unavailable',
    prepare: async ({ openApp, waitForText }) => {
      await openApp(UNKNOWN_LINK);
      await waitForText('no longer available');
    },
  },
  {
    name: 'shared-network-error',
    prepare: async ({ blockRequests, openApp, waitForText }) => {
      await blockRequests('getShared', 'fail');
      await openApp(UNKNOWN_LINK);
      await waitForText('Try again');
    },
  },
];
