import { randomUUID } from 'node:crypto';
import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { findUnnamedControls } from '../support/app/accessibility';
import { readSignInCode } from '../support/app/backend';
import { launchApp } from '../support/app/launchApp';
import { press, requestCode, signIn, typeInto } from '../support/app/userActions';

function createEmail() {
  return `sam-${randomUUID().slice(0, 8)}@example.com`;
}

it('signs a new user in with a pasted code, for an address typed with capitals and a space', async () => {
  const email = createEmail();
  await launchApp();

  await requestCode(`${email.toUpperCase()} `);
  await typeInto('6-digit code', ` ${readSignInCode(email).replace(/^.../, '$&-')}`);

  expect(await screen.findByText('3 free questions left')).toBeOnTheScreen();
});

it('keeps the session across a restart', async () => {
  const app = await launchApp();
  await signIn(createEmail());

  await app.restart();

  expect(await screen.findByText('No councils yet. Ask your first question.')).toBeOnTheScreen();
});

it('reopens the code step after the system ends the app', async () => {
  const email = createEmail();
  const app = await launchApp();
  await requestCode(email);

  await app.restart();
  await typeInto('6-digit code', readSignInCode(email));

  expect(await screen.findByLabelText('Your question')).toBeOnTheScreen();
});

it('returns from the code step to the typed address', async () => {
  const email = createEmail();
  await launchApp();
  await requestCode(email);

  await press('Change e-mail');

  expect(await screen.findByLabelText('E-mail')).toHaveDisplayValue(email);
});

it('shows the remaining tries after a wrong code', async () => {
  const email = createEmail();
  await launchApp();
  await requestCode(email);

  await typeInto('6-digit code', readSignInCode(email) === '000000' ? '000001' : '000000');

  expect(await screen.findByText('That code isn’t right. 4 tries left.')).toBeOnTheScreen();
});

it('names the problem with an incomplete address', async () => {
  await launchApp();

  await typeInto('E-mail', 'sam@example');
  await press('Send code');

  expect(await screen.findByText(/Enter a full e-mail address/)).toBeOnTheScreen();
});

it('asks for a retry and keeps the address when the server is unreachable', async () => {
  await launchApp();
  globalThis.fetch = () => Promise.reject(new TypeError('Network request failed'));

  await typeInto('E-mail', 'sam@example.com');
  await press('Send code');

  expect(await screen.findByText(/Check your connection and try again/)).toBeOnTheScreen();
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('sam@example.com');
});

it('links to the privacy policy', async () => {
  const app = await launchApp();

  await press('Privacy Policy');

  expect(Linking.openURL).toHaveBeenCalledWith(`${app.services.settings.publicBaseUrl}/privacy`);
});

it('gives every control of both steps a role and a name', async () => {
  await launchApp();
  const emailStepControls = findUnnamedControls();
  await requestCode(createEmail());

  expect([...emailStepControls, ...findUnnamedControls()]).toEqual([]);
});
