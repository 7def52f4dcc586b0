import type { Council } from '@tercet/domain/council';
import { screen, waitFor } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';
import { readCachedDetails } from '../../src/services/cache/verdictCache';
import { findUnnamedControls } from '../support/app/accessibility';
import { backend, readSignInCode } from '../support/app/backend';
import { launchApp } from '../support/app/launchApp';
import { press, requestCode, signIn, typeInto } from '../support/app/userActions';
import { buildCouncilDetails } from '../support/councilFixtures';
import { createTestUser, type TestUser } from '../support/createTestUser';
import { waitUntil } from '../support/waitUntil';
import { writeCouncils } from '../support/writeCouncils';
import { writeShareLink } from '../support/writeShareLink';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn().mockResolvedValue(true) }));
jest.mock('react-native-view-shot', () => ({
  captureRef: jest.fn().mockResolvedValue('/tmp/tercet-verdict.png'),
}));

const UNAVAILABLE_TEXT = 'This verdict is no longer available';

let user: TestUser;
let council: Council;

beforeEach(async () => {
  user = await createTestUser(backend);
  const details = buildCouncilDetails({ userId: user.userId });
  council = details.council;
  await writeCouncils(backend.firestore, [details]);
});

async function launchOnVerdict() {
  const app = await launchApp({ user });
  await press(/^I have an offer in Berlin/);
  await screen.findByLabelText('Ask follow-up');
  return app;
}

async function createLinkUrl() {
  return `tercet://s/${await writeShareLink(backend.firestore, council)}`;
}

async function readCouncilRecords(collection: 'shareLinks' | 'reports') {
  const query = backend.firestore.collection(collection).where('councilId', '==', council.id);
  return (await query.get()).docs.map((document) => document.data());
}

async function expectPrefilledHome() {
  expect(await screen.findByLabelText('Your question')).toHaveDisplayValue(council.question);
  council.options.forEach((option, optionIndex) => {
    expect(screen.getByLabelText(`Option ${optionIndex + 1}`)).toHaveDisplayValue(option);
  });
}

describe('Verdict', () => {
  it('prefills Home for a follow-up, with the missing facts as hints', async () => {
    await launchOnVerdict();
    expect(findUnnamedControls()).toEqual([]);

    await press('Ask follow-up');

    await expectPrefilledHome();
    expect(screen.getByText(/The advisors start fresh/)).toBeOnTheScreen();
    expect(screen.getByText(/What field your partner works in/)).toBeOnTheScreen();
  });

  it('deletes the council from the server and the device', async () => {
    await launchOnVerdict();
    await waitUntil(() => readCachedDetails(user.userId, council.id));

    await press('Delete');
    await press('Delete council');

    await screen.findByText(/No councils yet/);
    expect(await screen.findByText('Council deleted.')).toBeOnTheScreen();
    expect((await backend.firestore.doc(`councils/${council.id}`).get()).exists).toBe(false);
    await waitFor(async () => expect(await readCachedDetails(user.userId, council.id)).toBeNull());
  });

  it('keeps a report typed offline, and sends it once the connection returns', async () => {
    const app = await launchOnVerdict();
    await press('Report');
    await press('Wrong or misleading');
    await typeInto('Comment (optional)', 'The rent figure is out of date.');
    expect(findUnnamedControls()).toEqual([]);

    await app.setOffline(true);
    await press('Send report');
    await screen.findByText(/This needs a connection/);
    await app.setOffline(false);
    await waitFor(() =>
      expect(screen.queryByText(/^You’re offline/, { includeHiddenElements: true })).toBeNull(),
    );
    await press('Send report');

    await screen.findByText('Report sent. Thank you.');
    expect(await readCouncilRecords('reports')).toMatchObject([
      { reason: 'inaccurate', comment: 'The rent figure is out of date.' },
    ]);
  });

  it('previews a picture and shares it without creating a link', async () => {
    const app = await launchOnVerdict();
    await press('Share');
    await press('As a picture');
    expect(findUnnamedControls()).toEqual([]);

    await press('Share picture');

    await waitFor(() =>
      expect(app.shareSheet.shareFile).toHaveBeenCalledWith({
        uri: 'file:///tmp/tercet-verdict.png',
        mimeType: 'image/png',
        uti: 'public.png',
      }),
    );
    expect(await readCouncilRecords('shareLinks')).toEqual([]);
  });

  it('shares and copies one link, which stops opening once it is revoked', async () => {
    const app = await launchOnVerdict();
    await press('Share');
    expect(screen.getByText('Anyone with the link can read')).toBeOnTheScreen();
    expect(findUnnamedControls()).toEqual([]);

    await press('Share link');
    const [url] = await waitUntil(() => app.shareSheet.shareLink.mock.lastCall);
    await press('Copy link');
    await screen.findByText('Link copied.');
    expect(Clipboard.setStringAsync).toHaveBeenLastCalledWith(url);

    await press('Revoke link');
    await screen.findByText(/^Link revoked/);
    await press('Close');
    app.openUrl(url);
    expect(await screen.findByText(UNAVAILABLE_TEXT)).toBeOnTheScreen();
  });
});

describe('Shared verdict', () => {
  async function askMyOwnSignedOut() {
    const app = await launchApp({ initialUrl: await createLinkUrl() });
    await screen.findByText('2–1 · Split vote');
    expect(screen.getByText('Shared council')).toBeOnTheScreen();
    await press('Ask my own');
    return app;
  }

  it('acceptance 8: Ask my own prefills Home after sign-in', async () => {
    await askMyOwnSignedOut();

    await signIn(`recipient-${council.id}@example.com`);

    await expectPrefilledHome();
  });

  it('acceptance 8: the prefill survives a restart while waiting for the code', async () => {
    const email = `recipient-${council.id}@example.com`;
    const app = await askMyOwnSignedOut();
    await requestCode(email);

    await app.restart();
    await typeInto('6-digit code', readSignInCode(email));

    await expectPrefilledHome();
  });

  it('acceptance 9: a link is no longer available after Settings revokes all links', async () => {
    const url = await createLinkUrl();
    const app = await launchApp({ user });
    await press(/^Settings/);
    await screen.findByText('1 active');
    await press(/^Revoke all share links/);
    await press('Revoke all');
    await waitUntil(async () => (await readCouncilRecords('shareLinks'))[0]?.revoked);

    app.openUrl(url);

    expect(await screen.findByText(UNAVAILABLE_TEXT)).toBeOnTheScreen();
  });

  it('offers a retry after a network failure, on a cold start from a web link', async () => {
    const token = await writeShareLink(backend.firestore, council);
    const app = await launchApp({ user });
    const initialUrl = `${app.services.settings.publicBaseUrl}/s/${token}`;
    await app.restart({ initialUrl, isOffline: true });
    await screen.findByText('We couldn’t load this verdict');

    await app.setOffline(false);
    await press('Try again');

    await screen.findByText('2–1 · Split vote');
    expect(findUnnamedControls()).toEqual([]);
    await press('Close');
    expect(await screen.findByLabelText('Your question')).toBeOnTheScreen();
  });
});
