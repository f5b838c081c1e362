import { getDemoAccount } from '../../e2e/factories/accounts';
import { getText, openApp } from '../../e2e/support/app';
import { captureState } from './capture';

captureState('settings', async (page) => {
  await openApp(page, { account: getDemoAccount('coordinator'), link: 'settings' });
  await getText(page, 'Appearance').waitFor();
});

captureState('settings-organisation', async (page) => {
  await openApp(page, { account: getDemoAccount('coordinator'), link: 'edit-organisation' });
  await getText(page, 'Legal name').waitFor();
});
