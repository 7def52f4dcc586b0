import { fireEvent, screen } from '@testing-library/react-native';
import { readFakeScript, readSignInCode, setFakeScript } from '../../../dev/backend/scratchFiles';

/** Waits for the control with this accessible name and presses it. The last match is the topmost. */
export async function press(name: string | RegExp) {
  const controls = await screen.findAllByLabelText(name);
  fireEvent.press(controls[controls.length - 1]);
}

export async function typeInto(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function requestCode(email: string) {
  await typeInto('E-mail', email);
  await press('Send code');
  await screen.findByText('Check your inbox');
}

/** Signs in through both screens, and waits for Home. */
export async function signIn(email: string) {
  await requestCode(email);
  await typeInto('6-digit code', readSignInCode(email));
  await screen.findByLabelText('Your question');
}

export async function typeDraft(question: string, options: string[] = []) {
  await typeInto('Your question', question);
  if (options.length > 0) await press('Add options');
  for (const [optionIndex, option] of options.entries()) {
    if (optionIndex >= 2) await press('Add another');
    await typeInto(`Option ${optionIndex + 1}`, option);
  }
}

/** Types and submits a question. The fake advisors answer at once unless the question has a script. */
export async function askQuestion(question: string, options: string[] = []) {
  setFakeScript(question, readFakeScript(question) ?? {});
  await typeDraft(question, options);
  await press('Submit');
}
