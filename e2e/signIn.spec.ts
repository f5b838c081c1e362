import { expect, test } from '@playwright/test';
import { readSignInCode } from '../dev/stack/smtpSink';
import { createEmailAddress } from './factories/accounts';
import {
  fillField,
  getButton,
  getField,
  getText,
  openApp,
  pressButton,
  selectOption,
} from './support/app';
import { getTestEnvironment } from './support/environment';

test('acceptance check 1: a fresh install leads to the empty Projects list', async ({ page }) => {
  const email = createEmailAddress();
  await openApp(page);
  await fillField(page, 'Work email', email);
  await pressButton(page, 'Sign in');
  await getField(page, 'Sign-in code').waitFor();
  const code = await readSignInCode(getTestEnvironment().backend.mailboxPath, email);
  await fillField(page, 'Sign-in code', code);
  await pressButton(page, 'Continue');

  await fillField(page, 'Your name', 'Marta Lind');
  await pressButton(page, 'Continue');
  await pressButton(page, 'Create organisation');
  await fillField(page, 'Legal name', 'Nordvik Energy AB');
  await fillField(page, 'Short name', 'Nordvik');
  await selectOption(page, 'Country', 'Austria');
  await pressButton(page, 'Continue');

  await expect(getText(page, 'No projects yet')).toBeVisible();
  await expect(getButton(page, 'Create project')).toBeVisible();
});
