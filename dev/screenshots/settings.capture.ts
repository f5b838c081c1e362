import type { Page } from '@playwright/test';
import { getDemoAccount } from '../../e2e/factories/accounts';
import { getText, openApp, pressButton } from '../../e2e/support/app';
import { captureState } from './capture';

async function openSettings(page: Page) {
  await openApp(page, { account: getDemoAccount('coordinator'), link: 'settings' });
  await getText(page, 'Appearance').waitFor();
}

captureState('settings', openSettings);

captureState('settings-name', async (page) => {
  await openSettings(page);
  await pressButton(page, /^Marta Lind/);
  await getText(page, 'Your profile').waitFor();
});

captureState('settings-sign-out', async (page) => {
  await openSettings(page);
  await pressButton(page, 'Sign out');
  await getText(page, 'Sign out?').waitFor();
});

captureState('settings-organisation', async (page) => {
  await openApp(page, { account: getDemoAccount('coordinator'), link: 'edit-organisation' });
  await getText(page, 'Legal name').waitFor();
});
