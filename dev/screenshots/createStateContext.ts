import type { CouncilInput } from '@tercet/domain/councilInput';
import type { Page } from 'playwright-core';
import { getAdminClient } from '../backend/adminClient';
import { getFunctionUrl, LOOPBACK_HOST, PORTS } from '../backend/emulatorSettings';
import { PREVIEW_URL } from '../cli/runExpo';
import { storeBrowserSession } from './browserSession';
import type { StateContext } from './screenState';

const HIDE_DEV_OVERLAYS =
  '[data-testid="sample-answers-label"], #error-overlay, #error-toast { display: none !important }';

export function createStateContext(page: Page, input: CouncilInput): StateContext {
  const backend = getAdminClient();
  return {
    page,
    backend,
    input,
    openApp: async ({ user, path = '/' } = {}) => {
      if (user) await storeBrowserSession(page, backend, user.userId);
      await page.goto(PREVIEW_URL + path);
      await page.addStyleTag({ content: HIDE_DEV_OVERLAYS });
      await page.getByRole('heading').first().waitFor();
      if (user && path === '/') await page.getByLabel('Your question').waitFor();
    },
    press: (name) =>
      page.getByLabel(name, { exact: true }).filter({ visible: true }).last().click(),
    waitForText: (text) => page.getByText(text).filter({ visible: true }).last().waitFor(),
    blockRequests: async (target, mode) => {
      const url =
        target === 'firestore'
          ? `http://${LOOPBACK_HOST}:${PORTS.firestore}/**`
          : getFunctionUrl(LOOPBACK_HOST, target);
      await page.route(url, (route) => (mode === 'fail' ? route.abort() : undefined));
    },
    goOffline: async () => {
      await page.context().setOffline(true);
      // NetInfo listens to this event in Chromium, which the emulation does not send.
      await page.evaluate("navigator.connection.dispatchEvent(new Event('change'))");
    },
  };
}
