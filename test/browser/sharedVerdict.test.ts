import type { CouncilDetails } from '@tercet/domain/council';
import type { BrowserContextOptions, Page } from 'playwright-core';
import { revokeShareLinks } from '../../functions/src/sharing/revokeShareLinks';
import { buildRepeatedTextCouncil, VERDICT_VARIANTS } from '../support/verdictVariants';
import { setUpBrowserFixture } from './browserFixture';

const HOSTILE_TEXT = `</style><script>x()</script><img src=x onerror="x()"> &amp; 'a' [b](c) שלום 🙂.`;

const { getSite, createPage } = setUpBrowserFixture();

async function openSharedCouncil(
  details: CouncilDetails,
  options?: BrowserContextOptions,
): Promise<Page> {
  const { url } = await getSite().shareCouncil(details);
  const page = await createPage(options);
  await page.goto(url);
  return page;
}

describe('the shared verdict page', () => {
  it('shows the whole verdict with JavaScript off', async () => {
    const { council, verdict } = VERDICT_VARIANTS.split;
    const page = await openSharedCouncil(VERDICT_VARIANTS.split, { javaScriptEnabled: false });

    const pageText = await page.innerText('body');

    const expectedTexts = [
      'Shared council',
      council.question,
      ...council.options,
      '61%',
      '2–1 · Split vote',
      verdict?.rationale,
      verdict?.agreed[0],
      verdict?.disagreements[0]?.point,
      verdict?.firstAction,
      verdict?.missingFacts[0],
      'not professional financial, legal or medical advice',
    ];
    for (const expectedText of expectedTexts) expect(pageText).toContain(expectedText);
  });

  it.each([
    ['partial', 'Based on 2 of 3 advisors'],
    ['partial', 'Gemini –'],
    ['tie', 'Too close to call'],
    ['noMajorityWithoutOptions', 'No option won a majority'],
  ] as const)('shows for the %s verdict: %s', async (variant, expectedText) => {
    const page = await openSharedCouncil(VERDICT_VARIANTS[variant]);

    expect(await page.innerText('main')).toContain(expectedText);
  });

  it('shows HTML, quotes, right-to-left text and emoji as plain text', async () => {
    const details = buildRepeatedTextCouncil(HOSTILE_TEXT);
    const page = await openSharedCouncil(details);

    const texts = await page.locator('[dir=auto]').allTextContents();

    expect(texts).toEqual(
      expect.arrayContaining([details.council.question, ...details.council.options]),
    );
    expect(texts.filter((text) => !text.startsWith(HOSTILE_TEXT))).toEqual([]);
    expect(await page.locator('script, img, main a').count()).toBe(0);
  });

  it('lays out Arabic text from right to left', async () => {
    const page = await openSharedCouncil(VERDICT_VARIANTS.rightToLeft);

    expect(await page.locator('h1:dir(rtl), h2:dir(rtl)').count()).toBe(2);
  });

  it('fits the longest text in a width of 320 pixels', async () => {
    const viewport = { width: 320, height: 568 };
    const page = await openSharedCouncil(VERDICT_VARIANTS.longText, { viewport });

    expect(await page.evaluate('document.documentElement.scrollWidth')).toBe(320);
  });

  it('expands a long question with Show more', async () => {
    const page = await openSharedCouncil(VERDICT_VARIANTS.longText);
    const isClamped = () =>
      page.$eval('h1', (heading) => heading.scrollHeight > heading.clientHeight);
    expect(await isClamped()).toBe(true);

    await page.getByText('Show more').click();

    expect(await isClamped()).toBe(false);
  });

  it('offers the app and both stores under Ask my own', async () => {
    const { url, token } = await getSite().shareCouncil();
    const page = await createPage({ javaScriptEnabled: false });
    await page.goto(url);

    await page.getByText('Ask my own').click();

    const getHref = (name: string) => page.getByRole('link', { name }).getAttribute('href');
    expect(await getHref('Open in Tercet')).toBe(`tercet://s/${token}`);
    expect(await getHref('App Store')).toBe('https://apps.apple.com/app/id1234567890');
    expect(await getHref('Google Play')).toBe(
      'https://play.google.com/store/apps/details?id=app.tercet',
    );
  });

  it('stops showing the verdict on the next load after the link is revoked', async () => {
    const { url, userId } = await getSite().shareCouncil();
    const page = await createPage();
    await page.goto(url);
    expect(await page.innerText('body')).toContain('Berlin');

    await revokeShareLinks(getSite().context, userId, {});
    await page.goto(url);

    expect(await page.innerText('h1')).toBe('This verdict is no longer available');
    expect(await page.content()).not.toContain('Berlin');
  });
});
