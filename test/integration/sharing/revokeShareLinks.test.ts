import { deleteCouncil } from '../../../functions/src/councils/deleteCouncil';
import { createShareLink } from '../../../functions/src/sharing/createShareLink';
import { getShared } from '../../../functions/src/sharing/getShared';
import { revokeShareLinks } from '../../../functions/src/sharing/revokeShareLinks';
import { createTestContext, type TestContext } from '../../support/createTestContext';
import { createTestUser } from '../../support/createTestUser';
import { interceptCommit } from '../../support/interceptCommit';
import { createTestCouncil } from './createTestCouncil';

interface TestLink {
  councilId: string;
  token: string;
}

let context: TestContext;
let userId: string;
let firstLink: TestLink;
let secondLink: TestLink;

async function createTestLink(ownerId: string): Promise<TestLink> {
  const councilId = await createTestCouncil(context, ownerId);
  const { token } = await createShareLink(context, ownerId, { councilId });
  return { councilId, token };
}

async function listActiveTokens(): Promise<string[]> {
  const links = await context.firestore
    .collection('shareLinks')
    .where('revoked', '==', false)
    .get();
  return links.docs.map((link) => link.id);
}

beforeEach(async () => {
  context = createTestContext();
  ({ userId } = await createTestUser(context));
  firstLink = await createTestLink(userId);
  secondLink = await createTestLink(userId);
});
afterEach(() => context.dispose());

it('revokes only the link of the given council', async () => {
  await revokeShareLinks(context, userId, { councilId: firstLink.councilId });

  expect(await listActiveTokens()).toEqual([secondLink.token]);
});

it.each([null, undefined])(
  "revokes all the user's links when councilId is %s",
  async (councilId) => {
    const otherUserLink = await createTestLink((await createTestUser(context)).userId);

    await revokeShareLinks(context, userId, { councilId });

    expect(await listActiveTokens()).toEqual([otherUserLink.token]);
  },
);

it('revokes more links than one round of batches holds', async () => {
  const batch = context.firestore.batch();
  for (let index = 0; index < 700; index += 1) {
    batch.create(context.firestore.collection('shareLinks').doc(), { userId, revoked: false });
  }
  await batch.commit();

  await revokeShareLinks(context, userId, {});

  expect(await listActiveTokens()).toEqual([]);
});

it('succeeds when no link is active', async () => {
  await revokeShareLinks(context, userId, {});

  await expect(revokeShareLinks(context, userId, {})).resolves.toBeUndefined();
});

it("returns council_not_found for another user's council", async () => {
  const otherUser = await createTestUser(context);

  const request = revokeShareLinks(context, otherUser.userId, { councilId: firstLink.councilId });

  await expect(request).rejects.toMatchObject({ reason: 'council_not_found' });
  expect(await listActiveTokens()).toHaveLength(2);
});

it('revokes the other links when a council is deleted concurrently', async () => {
  interceptCommit(() => deleteCouncil(context, userId, { councilId: firstLink.councilId }));

  await revokeShareLinks(context, userId, {});

  expect(await listActiveTokens()).toEqual([]);
});

it('keeps a revoked token unavailable after the council is shared again', async () => {
  const { councilId, token: revokedToken } = firstLink;
  await revokeShareLinks(context, userId, { councilId });

  const { token } = await createShareLink(context, userId, { councilId });

  await expect(getShared(context, { token })).resolves.toHaveProperty('verdict');
  await expect(getShared(context, { token: revokedToken })).rejects.toMatchObject({
    reason: 'share_unavailable',
  });
});
