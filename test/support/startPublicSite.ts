import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import type { CouncilDetails } from '@tercet/domain/council';
import express from 'express';
import { createShareLink } from '../../functions/src/sharing/createShareLink';
import { servePublicPage } from '../../functions/src/web/servePublicPage';
import { buildCouncilDetails } from './councilFixtures';
import { createTestContext, TEST_SITE_CONFIG, type TestContext } from './createTestContext';
import { createTestUser, type TestUser } from './createTestUser';
import { writeCouncils } from './writeCouncils';

export interface SharedCouncil extends TestUser {
  councilId: string;
  token: string;
  url: string;
}

export interface PublicSite {
  context: TestContext;
  baseUrl: string;
  /** Stores the council for a new user, and shares it. */
  shareCouncil: (details?: CouncilDetails) => Promise<SharedCouncil>;
  stop: () => Promise<void>;
}

/** Serves `servePublicPage` on loopback. The default path prefix is like the Functions emulator's. */
export async function startPublicSite(pathPrefix = '/region/servePublicPage'): Promise<PublicSite> {
  const app = express();
  const server = app.listen(0, '127.0.0.1');
  await once(server, 'listening');
  const baseUrl = `http://127.0.0.1:${(server.address() as AddressInfo).port}${pathPrefix}`;
  const context = createTestContext({
    getSiteConfig: () => ({ ...TEST_SITE_CONFIG, publicBaseUrl: baseUrl }),
  });
  app.use(pathPrefix || '/', express.urlencoded(), (request, response) =>
    servePublicPage(context, request, response),
  );

  async function shareCouncil(details = buildCouncilDetails()): Promise<SharedCouncil> {
    const user = await createTestUser(context);
    const council = { ...details.council, userId: user.userId };
    await writeCouncils(context.firestore, [{ ...details, council }]);
    const link = await createShareLink(context, user.userId, { councilId: council.id });
    return { ...user, ...link, councilId: council.id };
  }

  async function stop(): Promise<void> {
    server.close().closeAllConnections();
    await context.dispose();
  }

  return { context, baseUrl, shareCouncil, stop };
}
