import { createAccount, createEmailAddress } from '../../e2e/factories/accounts';
import { fillField, getField, getText, openApp, pressButton } from '../../e2e/support/app';
import { captureState } from './capture';

captureState('auth-sign-in', async (page) => {
  await openApp(page);
  await getField(page, 'Work email').waitFor();
});

captureState('auth-code-refused', async (page) => {
  await openApp(page);
  await fillField(page, 'Work email', createEmailAddress());
  await pressButton(page, 'Sign in');
  await fillField(page, 'Sign-in code', '12345678');
  await pressButton(page, 'Continue');
  await getText(page, /This code is not right/).waitFor();
});

captureState('auth-onboarding-country', async (page) => {
  await openApp(page, { account: await createAccount() });
  await pressButton(page, /^Country/);
  await getField(page, 'Search').waitFor();
});
