import type { Page } from 'playwright-core';
import { getUserRef } from '../../functions/src/documentRefs';
import { createTestUser } from '../support/createTestUser';
import { setUpBrowserFixture } from './browserFixture';

const { getSite, createPage } = setUpBrowserFixture();

async function submitForm(page: Page, buttonName: string): Promise<void> {
  await Promise.all([
    page.waitForEvent('load'),
    page.getByRole('button', { name: buttonName }).click(),
  ]);
}

async function openConfirmStep(email: string): Promise<Page> {
  const page = await createPage({ javaScriptEnabled: false });
  await page.goto(`${getSite().baseUrl}/delete-account`);
  await page.getByLabel('e-mail address').fill(email);
  await submitForm(page, 'Send code');
  return page;
}

function listSentCodes(email: string): string[] {
  const mails = getSite().context.sentMails.filter((mail) => mail.to === email);
  return mails.flatMap((mail) => mail.text.match(/\d{6}/) ?? []);
}

async function confirmDeletion(page: Page, code = '', confirmation = 'DELETE'): Promise<void> {
  await page.getByLabel('6-digit code').fill(code);
  await page.getByLabel('Type DELETE').fill(confirmation);
  await submitForm(page, 'Delete my account');
}

async function hasAccount(userId: string): Promise<boolean> {
  return (await getUserRef(getSite().context.firestore, userId).get()).exists;
}

describe('account deletion on the web, with JavaScript off', () => {
  it('deletes the account after the e-mail, the code and the confirmation', async () => {
    const { email, userId } = await getSite().shareCouncil();
    const page = await openConfirmStep(email.toUpperCase());

    await confirmDeletion(page, listSentCodes(email)[0]);

    expect(await page.innerText('h1')).toBe('Your account is deleted');
    expect(await hasAccount(userId)).toBe(false);
  });

  it('keeps the account after a wrong code, and says how many tries are left', async () => {
    const { email, userId } = await createTestUser(getSite().context);
    const page = await openConfirmStep(email);

    await confirmDeletion(page, listSentCodes(email).includes('000000') ? '111111' : '000000');

    expect(await page.getByRole('alert').innerText()).toBe('That code isn’t right. 4 tries left.');
    expect(await hasAccount(userId)).toBe(true);
  });

  it('keeps the account and the code until DELETE is typed', async () => {
    const { email, userId } = await createTestUser(getSite().context);
    const page = await openConfirmStep(email);
    const [code] = listSentCodes(email);

    await confirmDeletion(page, code, 'yes');
    expect(await hasAccount(userId)).toBe(true);

    await confirmDeletion(page, code);
    expect(await hasAccount(userId)).toBe(false);
  });

  it('gives the same answer for an address without an account, and creates none', async () => {
    const email = 'nobody@example.com';
    const page = await openConfirmStep(email);

    await confirmDeletion(page, listSentCodes(email)[0]);

    expect(await page.innerText('h1')).toBe('Your account is deleted');
    await expect(getSite().context.auth.getUserByEmail(email)).rejects.toMatchObject({
      code: 'auth/user-not-found',
    });
  });

  it('warns App Store subscribers before they confirm', async () => {
    const page = await openConfirmStep('subscriber@example.com');

    const href = await page.getByRole('link', { name: 'Cancel with Apple' }).getAttribute('href');

    expect(href).toBe('https://apps.apple.com/account/subscriptions');
  });

  it('sends another code with Send again', async () => {
    const email = 'resend@example.com';
    const page = await openConfirmStep(email);
    getSite().context.advanceClock(31_000);

    await submitForm(page, 'Send again');

    expect(listSentCodes(email)).toHaveLength(2);
  });
});
