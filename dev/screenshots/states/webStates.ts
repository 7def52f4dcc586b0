import { SHARE_PATH_PREFIX } from '@tercet/domain/appLinks';
import { buildVotedCouncil, SCORES } from '../../../test/support/buildVotedCouncil';
import { createTestUser } from '../../../test/support/createTestUser';
import { writeCouncils } from '../../../test/support/writeCouncils';
import { writeShareLink } from '../../../test/support/writeShareLink';
import { getFunctionUrl, LOOPBACK_HOST } from '../../backend/emulatorSettings';
import type { ScreenState, StateContext } from '../screenState';

async function openPublicPage({ page }: StateContext, path: string): Promise<void> {
  await page.goto(getFunctionUrl(LOOPBACK_HOST, 'servePublicPage') + path);
}

export const WEB_STATES: ScreenState[] = [
  {
    name: 'web-shared',
    prepare: async (context) => {
      const { backend, input } = context;
      const { userId } = await createTestUser(backend);
      const details = buildVotedCouncil(SCORES.split, { userId, ...input });
      await writeCouncils(backend.firestore, [details]);
      await openPublicPage(
        context,
        SHARE_PATH_PREFIX + (await writeShareLink(backend.firestore, details.council)),
      );
    },
  },
  {
    name: 'web-unavailable',
    prepare: (context) => openPublicPage(context, `${SHARE_PATH_PREFIX}unknown`),
  },
  { name: 'web-delete-account', prepare: (context) => openPublicPage(context, '/delete-account') },
  {
    name: 'web-privacy',
    isFullPage: true,
    prepare: (context) => openPublicPage(context, '/privacy'),
  },
];
