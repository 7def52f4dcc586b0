import { randomUUID } from 'node:crypto';
import { ACTIVE_STATUSES, VERDICT_STATUSES } from '@tercet/domain/council';
import { deleteAccount } from '../../../functions/src/account/deleteAccount';
import { deleteCouncil } from '../../../functions/src/councils/deleteCouncil';
import { getUserRef } from '../../../functions/src/documentRefs';
import { createShareLink } from '../../../functions/src/sharing/createShareLink';
import type { TestContext } from '../../support/createTestContext';
import { interceptCommit } from '../../support/interceptCommit';
import { createContextWithCouncil, createTestCouncil } from './createTestCouncil';

let context: TestContext;
let userId: string;
let councilId: string;

beforeEach(async () => ({ context, userId, councilId } = await createContextWithCouncil()));
afterEach(() => context.dispose());

function shareCouncil(id = councilId): Promise<{ token: string; url: string }> {
  return createShareLink(context, userId, { councilId: id });
}

async function listLinks(): Promise<unknown[]> {
  const { docs } = await context.firestore.collection('shareLinks').get();
  return docs.map((link) => link.data());
}

it('returns a token of 22 base64url characters', async () => {
  expect((await shareCouncil()).token).toMatch(/^[A-Za-z0-9_-]{22}$/);
});

it('returns the URL of the public page', async () => {
  const { token, url } = await shareCouncil();

  expect(url).toBe(`https://tercet.example/s/${token}`);
});

it('stores an active link without views', async () => {
  const { token } = await shareCouncil();

  expect(await listLinks()).toEqual([
    { token, userId, councilId, revoked: false, viewCount: 0, createdAt: expect.anything() },
  ]);
});

it('reuses the active link', async () => {
  const firstLink = await shareCouncil();

  expect(await shareCouncil()).toEqual(firstLink);
});

it('gives another council its own link', async () => {
  const firstLink = await shareCouncil();

  const secondLink = await shareCouncil(await createTestCouncil(context, userId));

  expect(secondLink.token).not.toBe(firstLink.token);
});

it('creates one link for ten concurrent calls', async () => {
  const links = await Promise.all(Array.from({ length: 10 }, () => shareCouncil()));

  expect(new Set(links.map((link) => link.token)).size).toBe(1);
  expect(await listLinks()).toHaveLength(1);
});

it('does not log the token', async () => {
  const { token } = await shareCouncil();

  expect(context.logEntries).toMatchObject([{ event: 'share_link_created' }]);
  expect(JSON.stringify(context.logEntries)).not.toContain(token);
});

it.each(VERDICT_STATUSES)('shares a %s council', async (status) => {
  await shareCouncil(await createTestCouncil(context, userId, { status }));

  expect(await listLinks()).toHaveLength(1);
});

it.each([...ACTIVE_STATUSES, 'rejected', 'failed', 'cancelled'] as const)(
  'returns verdict_required for a %s council',
  async (status) => {
    const id = await createTestCouncil(context, userId, { status });

    await expect(shareCouncil(id)).rejects.toMatchObject({ reason: 'verdict_required' });
  },
);

it("returns council_not_found for another user's council", async () => {
  const id = await createTestCouncil(context, 'other-user');

  await expect(shareCouncil(id)).rejects.toMatchObject({ reason: 'council_not_found' });
});

it('returns council_not_found for an unknown council', async () => {
  await expect(shareCouncil(randomUUID())).rejects.toMatchObject({ reason: 'council_not_found' });
});

describe('no link remains when', () => {
  it('the council is deleted just before the link is written', async () => {
    interceptCommit(() => deleteCouncil(context, userId, { councilId }));

    await expect(shareCouncil()).rejects.toMatchObject({ reason: 'council_not_found' });
    expect(await listLinks()).toEqual([]);
  });

  it('the link is written just before the council is deleted', async () => {
    interceptCommit(() => shareCouncil());

    await deleteCouncil(context, userId, { councilId });

    expect(await listLinks()).toEqual([]);
  });

  it('an account deletion starts just before the link is written', async () => {
    interceptCommit(() => getUserRef(context.firestore, userId).delete());

    await expect(shareCouncil()).rejects.toMatchObject({ reason: 'signed_out' });
    expect(await listLinks()).toEqual([]);
  });

  it('the link is written just before an account deletion starts', async () => {
    interceptCommit(() => shareCouncil());

    await deleteAccount(context, userId);

    expect(await listLinks()).toEqual([]);
  });
});
