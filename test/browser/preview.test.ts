import { randomUUID } from 'node:crypto';
import { readSignInCode, setFakeScript } from '../../dev/backend/scratchFiles';
import { PREVIEW_URL } from '../../dev/cli/runExpo';
import { startPreview } from '../../dev/cli/startPreview';
import { launchChromium } from '../support/launchChromium';

const BUNDLE_TIMEOUT_MS = 400_000;
const QUESTION = 'Should I take the job in Lisbon or stay where I am?';

const cleanups: (() => Promise<unknown>)[] = [];

beforeAll(() => startPreview((cleanUp) => cleanups.push(cleanUp)), BUNDLE_TIMEOUT_MS);
afterAll(() => Promise.all(cleanups.map((cleanUp) => cleanUp())));

it('takes a new user from sign-in to a verdict in the browser preview', async () => {
  const email = `preview-${randomUUID().slice(0, 8)}@example.com`;
  setFakeScript(QUESTION, {});
  const browser = await launchChromium();
  cleanups.push(() => browser.close());
  const page = await browser.newPage();
  page.setDefaultTimeout(90_000);

  await page.goto(PREVIEW_URL);
  await page.getByLabel('E-mail', { exact: true }).fill(email);
  await page.getByLabel('Send code').click();
  await page.getByLabel('6-digit code').waitFor();
  await page.getByLabel('6-digit code').fill(readSignInCode(email));
  await page.getByLabel('Your question').fill(QUESTION);
  await page.getByLabel('Submit').click();
  await page.getByLabel('Allow').click();
  await page.getByLabel('Ask follow-up').waitFor();

  expect(await page.locator('body').innerText()).toContain(
    'not professional financial, legal or medical advice',
  );
});
