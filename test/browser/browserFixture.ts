import type { Browser, BrowserContextOptions, Page } from 'playwright-core';
import { launchChromium } from '../support/launchChromium';
import { startPublicSite, type PublicSite } from '../support/startPublicSite';

interface BrowserFixture {
  getSite: () => PublicSite;
  /** A phone-sized page, closed after the test. */
  createPage: (options?: BrowserContextOptions) => Promise<Page>;
}

/** Registers the hooks that run the site and Chromium for one test file. */
export function setUpBrowserFixture(): BrowserFixture {
  let site: PublicSite;
  let browser: Browser;

  beforeAll(async () => {
    [site, browser] = await Promise.all([startPublicSite(), launchChromium()]);
  });
  afterEach(() => Promise.all(browser.contexts().map((context) => context.close())));
  afterAll(() => Promise.all([site?.stop(), browser?.close()]));

  return {
    getSite: () => site,
    createPage: (options) => browser.newPage({ viewport: { width: 390, height: 844 }, ...options }),
  };
}
