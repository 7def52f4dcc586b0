import axe from 'axe-core';
import type { Page } from 'playwright-core';
import { VERDICT_VARIANTS } from '../support/verdictVariants';
import { setUpBrowserFixture } from './browserFixture';

type OpenPage = (page: Page) => Promise<unknown>;

const { getSite, createPage } = setUpBrowserFixture();

function createPathOpener(path: string): OpenPage {
  return (page) => page.goto(`${getSite().baseUrl}${path}`);
}

function createVerdictOpener(variant: keyof typeof VERDICT_VARIANTS): OpenPage {
  return async (page) => {
    await page.goto((await getSite().shareCouncil(VERDICT_VARIANTS[variant])).url);
    await page.getByText('Ask my own').click();
  };
}

async function openDeletionError(page: Page): Promise<void> {
  await page.goto(`${getSite().baseUrl}/delete-account`);
  await page.getByLabel('e-mail address').fill('sam@example.com');
  await page.getByRole('button', { name: 'Send code' }).click();
  await page.getByLabel('6-digit code').fill('1');
  await page.getByLabel('Type DELETE').fill('DELETE');
  await page.getByRole('button', { name: 'Delete my account' }).click();
  await page.getByRole('alert').waitFor();
}

async function findSevereViolations(page: Page): Promise<string[]> {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate<axe.AxeResults>('axe.run()');
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}`));
}

describe.each<[string, OpenPage]>([
  ['landing', createPathOpener('/')],
  ['privacy', createPathOpener('/privacy')],
  ['terms', createPathOpener('/terms')],
  ['unavailable', createPathOpener('/s/unknown')],
  ['deletion e-mail', createPathOpener('/delete-account')],
  ['deletion error', openDeletionError],
  ['partial verdict', createVerdictOpener('partial')],
  ['tied verdict', createVerdictOpener('tie')],
  ['long verdict', createVerdictOpener('longText')],
])('the %s page', (_name, openPage) => {
  it('has no serious or critical axe finding in either theme', async () => {
    const page = await createPage({ colorScheme: 'light' });
    await openPage(page);

    const light = await findSevereViolations(page);
    await page.emulateMedia({ colorScheme: 'dark' });
    const dark = await findSevereViolations(page);

    expect({ light, dark }).toEqual({ light: [], dark: [] });
  });

  it('loads everything from its own site, within its content security policy', async () => {
    const page = await createPage();
    const requestUrls: string[] = [];
    const consoleTexts: string[] = [];
    page.on('request', (request) => requestUrls.push(request.url()));
    page.on('console', (message) => consoleTexts.push(message.text()));

    await openPage(page);
    await page.evaluate('document.fonts.load("16px Inter")');

    const { baseUrl } = getSite();
    expect(requestUrls).toContain(`${baseUrl}/inter.woff2`);
    expect(requestUrls.filter((url) => !url.startsWith(baseUrl))).toEqual([]);
    expect(consoleTexts.filter((text) => text.includes('Content Security Policy'))).toEqual([]);
  });
});
