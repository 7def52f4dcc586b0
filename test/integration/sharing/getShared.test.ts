import { deleteCouncil } from '../../../functions/src/councils/deleteCouncil';
import { getCouncilRef, getUserRef, getVerdictRef } from '../../../functions/src/documentRefs';
import { createShareLink } from '../../../functions/src/sharing/createShareLink';
import { getShared } from '../../../functions/src/sharing/getShared';
import { revokeShareLinks } from '../../../functions/src/sharing/revokeShareLinks';
import { getShareLinkRef } from '../../../functions/src/sharing/shareLinks';
import { buildCouncil, buildVerdict } from '../../support/councilFixtures';
import type { TestContext } from '../../support/createTestContext';
import { interceptCommit } from '../../support/interceptCommit';
import { waitUntil } from '../../support/waitUntil';
import { createContextWithCouncil, createTestCouncil } from './createTestCouncil';

const { question, options } = buildCouncil();
const EXPECTED_RESPONSE = { question, options, verdict: buildVerdict() };

const UNAVAILABLE_ERROR = {
  code: 'not-found',
  details: { reason: 'share_unavailable' },
  message: 'token does not identify an active share link',
};

let context: TestContext;
let userId: string;
let councilId: string;
let token: string;

beforeEach(async () => {
  ({ context, userId, councilId } = await createContextWithCouncil());
  ({ token } = await createShareLink(context, userId, { councilId }));
});
afterEach(() => context.dispose());

async function readViewCount(): Promise<number> {
  return (await getShareLinkRef(context.firestore, token).get()).get('viewCount');
}

it('returns exactly the question, the options and the verdict', async () => {
  expect(await getShared(context, { token })).toStrictEqual(EXPECTED_RESPONSE);
});

it('omits the decision record', async () => {
  await getCouncilRef(context.firestore, councilId).update({
    decisionRecord: { chosenOption: 'Stay', decidedAt: new Date(), outcomeNote: 'Private' },
  });

  expect(await getShared(context, { token })).toStrictEqual(EXPECTED_RESPONSE);
});

it('omits stored verdict fields that are not on the allowlist, at any depth', async () => {
  const shortlist = buildVerdict().shortlist.map((entry) => ({ ...entry, userId }));
  await getVerdictRef(getCouncilRef(context.firestore, councilId)).update({ userId, shortlist });

  expect(await getShared(context, { token })).toStrictEqual(EXPECTED_RESPONSE);
});

it('returns markup, right-to-left text and emoji unchanged', async () => {
  const untrustedText = '<script>alert("x")</script> & هل أنتقل؟ 🙂';
  await getCouncilRef(context.firestore, councilId).update({ question: untrustedText });

  expect((await getShared(context, { token })).question).toBe(untrustedText);
});

it('counts each view', async () => {
  await Promise.all([getShared(context, { token }), getShared(context, { token })]);

  await waitUntil(async () => (await readViewCount()) >= 2);
  expect(await readViewCount()).toBe(2);
});

it('returns the verdict when the viewCount update never ends', async () => {
  interceptCommit(() => new Promise(() => undefined));

  expect(await getShared(context, { token })).toStrictEqual(EXPECTED_RESPONSE);
});

it('returns the verdict when the viewCount update fails', async () => {
  interceptCommit(() => Promise.reject(new Error('write failed')));

  expect(await getShared(context, { token })).toStrictEqual(EXPECTED_RESPONSE);
  expect(context.logEntries.at(-1)).toMatchObject({ event: 'share_view_count_failed' });
});

it('does not re-create a link that is deleted during a view', async () => {
  const linkRef = getShareLinkRef(context.firestore, token);
  interceptCommit(() => linkRef.delete());

  await getShared(context, { token });

  expect((await linkRef.get()).exists).toBe(false);
});

describe('returns the same error for', () => {
  it.each([
    ['an unknown token', 'A'.repeat(22)],
    ['an empty token', ''],
    ['a token that is too long', 'A'.repeat(2000)],
    ['a token with a path', 'AAAAAAAAAA/../AAAAAAAA'],
    ['a reserved document id', `__${'A'.repeat(18)}__`],
  ])('%s', async (_, otherToken) => {
    await expect(getShared(context, { token: otherToken })).rejects.toMatchObject(
      UNAVAILABLE_ERROR,
    );
  });

  it.each([
    ['a revoked link', () => revokeShareLinks(context, userId, {})],
    ['a deleted council', () => deleteCouncil(context, userId, { councilId })],
    ['a link without its council', () => getCouncilRef(context.firestore, councilId).delete()],
    ['an account whose deletion has started', () => getUserRef(context.firestore, userId).delete()],
    [
      'a council id that another user has reused',
      () => createTestCouncil(context, 'other-user', { id: councilId }),
    ],
  ])('%s, also after a successful view', async (_, endAccess) => {
    await getShared(context, { token });

    await endAccess();

    await expect(getShared(context, { token })).rejects.toMatchObject(UNAVAILABLE_ERROR);
  });
});
