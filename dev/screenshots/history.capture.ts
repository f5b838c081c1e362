import type { Page } from '@playwright/test';
import { createAdministrator, getDemoAccount } from '../../e2e/factories/accounts';
import { setAnnualCost } from '../../e2e/factories/costs';
import { setUpReturnedMonth } from '../../e2e/factories/notifications';
import { createProject } from '../../e2e/factories/projects';
import { createWeekdayEntries } from '../../e2e/factories/timesheets';
import { createDraftReport, createTrip } from '../../e2e/factories/trips';
import { getText, openApp, pressButton } from '../../e2e/support/app';
import type { ApiAccount } from '../stack/apiAccount';
import { captureState } from './capture';

function openHistory(page: Page, account: ApiAccount, recordType: string, recordId: string) {
  return openApp(page, { account, link: `history?recordType=${recordType}&recordId=${recordId}` });
}

captureState('history-timesheet', async (page) => {
  const { member, project, timesheet } = await setUpReturnedMonth();
  const workPackage = { id: timesheet.entries[0]?.wpId ?? '' };
  const range = { startDate: '2025-03-05', endDate: '2025-03-21' };
  await member.sendApiRequest('put', '/projects/{projectId}/timesheets/{userId}/{month}', {
    path: { projectId: project.id, userId: member.id, month: '2025-03' },
    body: { entries: createWeekdayEntries(workPackage, range, '7.5'), version: timesheet.version },
  });
  await openApp(page, { account: member, link: `timesheet?projectId=${project.id}&month=2025-03` });
  await pressButton(page, /^History/);
  await getText(page, 'Hours changed').waitFor();
});

captureState('history-expense-report', async (page) => {
  const account = await createAdministrator();
  const trip = await createTrip(account, await createProject(account));
  const item = { date: trip.startDate, amount: '12345678.90', currency: 'CZK', fxRate: '0.0397' };
  const report = await createDraftReport(account, trip, [
    { ...item, category: 'accommodation', description: 'Two nights at the conference hotel' },
    { category: 'transport', date: trip.startDate, amount: '84.50', currency: 'EUR' },
  ]);
  await openHistory(page, account, 'expenseReport', report.id);
  await getText(page, 'Report started').waitFor();
});

captureState('history-pay', async (page) => {
  const account = await createAdministrator();
  await setAnnualCost(account, account);
  await setAnnualCost(account, account, { annualCostEur: '66250.00' });
  await openHistory(page, account, 'pay', `${account.orgId}/${account.id}`);
  await getText(page, 'Personnel costs changed').waitFor();
});

captureState('history-period', async (page) => {
  const account = getDemoAccount('coordinator');
  const { items } = await account.sendApiRequest('get', '/projects', {});
  const periodId = items.find(({ acronym }) => acronym === 'GRIDX')?.periods[0]?.id ?? '';
  await openHistory(page, account, 'period', periodId);
  await getText(page, 'Period 1 report').waitFor();
});

captureState('history-empty', async (page) => {
  const account = await createAdministrator();
  await openHistory(page, account, 'pay', `${account.orgId}/${account.id}`);
  await getText(page, 'Nothing has happened yet').waitFor();
});
