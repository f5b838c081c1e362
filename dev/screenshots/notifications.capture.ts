import { getDemoAccount } from '../../e2e/factories/accounts';
import { setUpReturnedMonth } from '../../e2e/factories/notifications';
import { getButton, getText, openApp, pressButton } from '../../e2e/support/app';
import { captureState } from './capture';

captureState('notifications-settings', async (page) => {
  await openApp(page, { account: getDemoAccount('staff'), link: 'settings' });
  await getText(page, 'Weekly summary').waitFor();
  await getText(page, /^Sign-in codes/).scrollIntoViewIfNeeded();
});

captureState('notifications-late-staff', async (page) => {
  const { administrator, project } = await setUpReturnedMonth();
  const link = `timesheet-approvals?projectId=${project.id}`;
  await openApp(page, { account: administrator, link });
  await getButton(page, 'Remind').waitFor();
});

captureState('notifications-reminded', async (page) => {
  const { administrator, project } = await setUpReturnedMonth();
  const link = `timesheet-approvals?projectId=${project.id}`;
  await openApp(page, { account: administrator, link });
  await pressButton(page, 'Remind');
  await getText(page, '1 reminder sent').waitFor();
});

captureState('notifications-late-deliverables', async (page) => {
  const account = getDemoAccount('coordinator');
  const { items } = await account.sendApiRequest('get', '/projects', {});
  const projectId = items.find(({ acronym }) => acronym === 'GRIDX')?.id;
  await openApp(page, { account, link: `deliverables?projectId=${projectId}` });
  await getButton(page, 'Remind').waitFor();
});

captureState('notifications-late-statements', async (page) => {
  const account = getDemoAccount('coordinator');
  const { items } = await account.sendApiRequest('get', '/projects', {});
  const period = items.find(({ acronym }) => acronym === 'GRIDX')?.periods[0];
  const link = `period-report?projectId=${period?.projectId}&periodId=${period?.id}`;
  await openApp(page, { account, link });
  await getButton(page, 'Remind').waitFor();
});
