import { createAdministrator, getDemoAccount } from '../../e2e/factories/accounts';
import { fillField, getButton, getText, openApp, pressButton } from '../../e2e/support/app';
import { captureState, failRequests, stallRequests } from './capture';

captureState('projects-list', async (page) => {
  await openApp(page, { account: getDemoAccount('coordinator') });
  await getText(page, 'GRIDX').waitFor();
});

captureState('projects-empty', async (page) => {
  await openApp(page, { account: await createAdministrator() });
  await getText(page, 'No projects yet').waitFor();
});

captureState('projects-loading', async (page) => {
  await stallRequests(page, /^\/projects$/);
  await openApp(page, { account: getDemoAccount('coordinator') });
  await page.getByLabel('Loading').waitFor();
});

captureState('projects-error', async (page) => {
  await failRequests(page, /^\/projects$/);
  await openApp(page, { account: getDemoAccount('coordinator') });
  await getButton(page, 'Retry').waitFor();
});

captureState('projects-create-invalid', async (page) => {
  await openApp(page, { account: getDemoAccount('coordinator'), link: 'create-project' });
  await fillField(page, 'Acronym', 'GRIDX');
  await fillField(page, 'Grant number', '12345678');
  await fillField(page, 'Duration', '36');
  await pressButton(page, 'Save project');
});

captureState('projects-create-discard', async (page) => {
  await openApp(page, { account: getDemoAccount('coordinator'), link: 'create-project' });
  await fillField(page, 'Acronym', 'GRIDX');
  await pressButton(page, 'Back');
  await getText(page, 'Discard your changes?').waitFor();
});

captureState('projects-home', async (page) => {
  await openApp(page, { account: getDemoAccount('coordinator') });
  await pressButton(page, /^GRIDX/);
  await getText(page, 'Periods').waitFor();
});
