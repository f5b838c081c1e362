import type { Page } from '@playwright/test';
import { createAdministrator } from '../../e2e/factories/accounts';
import { createWorkPackage } from '../../e2e/factories/plan';
import { createProject } from '../../e2e/factories/projects';
import { markStatementReady, submitPeriod } from '../../e2e/factories/reports';
import {
  createApprovedTimesheet,
  createDraftTimesheet,
  createReturnedTimesheet,
  createSubmittedTimesheet,
} from '../../e2e/factories/timesheets';
import { fillField, getButton, getText, pressButton } from '../../e2e/support/app';
import { openMonth } from '../../e2e/support/timesheetEditor';
import { captureState } from './capture';
import { createFilledMonth } from './timesheetScenario';

async function openDraft(page: Page, month = '2025-09') {
  const scenario = await createFilledMonth();
  await createDraftTimesheet(scenario);
  await openMonth(page, scenario, month);
  await getButton(page, 'Fill weekdays').waitFor();
}

captureState('timesheet-draft', (page) => openDraft(page));

captureState('timesheet-day', async (page) => {
  await openDraft(page);
  await pressButton(page, /^Thursday 4 September,/);
});

captureState('timesheet-day-limit', async (page) => {
  await openDraft(page);
  await pressButton(page, /^Thursday 4 September,/);
  await fillField(page, 'Hours on WP1', '22,5');
  await getText(page, 'Not sent').waitFor();
});

captureState('timesheet-fill', async (page) => {
  await openDraft(page, '2025-10');
  await getButton(page, 'Copy last month').waitFor();
  await pressButton(page, 'Fill weekdays');
  await pressButton(page, 'Leave out days off');
  await page.getByRole('checkbox', { name: 'Friday 3 October' }).click();
});

captureState('timesheet-submit', async (page) => {
  await openDraft(page);
  await pressButton(page, 'Submit month');
});

captureState('timesheet-submitted', async (page) => {
  const scenario = await createFilledMonth();
  await createSubmittedTimesheet(scenario);
  await openMonth(page, scenario, scenario.month);
  await getButton(page, 'Review and approve').waitFor();
});

captureState('timesheet-month-picker', async (page) => {
  const member = await createAdministrator();
  const calendar = { startDate: '2025-03-01', durationMonths: 48, periodEndMonths: [18, 36, 48] };
  const project = await createProject(member, calendar);
  const workPackage = await createWorkPackage(member, project);
  const createOptions = (month: string) => ({
    project,
    member,
    approver: member,
    month,
    entries: [{ date: `${month}-10`, wpId: workPackage.id, hours: '8' }],
  });
  await createApprovedTimesheet(createOptions('2025-05'));
  await createApprovedTimesheet(createOptions('2025-06'));
  await createReturnedTimesheet({ ...createOptions('2025-07'), comment: 'You were on leave.' });
  await createSubmittedTimesheet(createOptions('2025-08'));
  await createDraftTimesheet(createOptions('2025-09'));
  await openMonth(page, { member, project }, '2025-09');
  await pressButton(page, /choose another month$/);
  await getText(page, 'Choose a month').waitFor();
});

captureState('timesheet-returned', async (page) => {
  const scenario = await createFilledMonth();
  await createReturnedTimesheet({ ...scenario, comment: 'You were on leave on 12 September.' });
  await openMonth(page, scenario, scenario.month);
  await getText(page, 'Returned').waitFor();
});

captureState('timesheet-locked', async (page) => {
  const scenario = await createFilledMonth();
  await createApprovedTimesheet(scenario);
  await markStatementReady(scenario.member, scenario.project);
  await submitPeriod(scenario.member, scenario.project);
  await openMonth(page, scenario, scenario.month);
  await getText(page, 'Locked by period 1').waitFor();
});

captureState('timesheet-mid-month', async (page) => {
  const member = await createAdministrator();
  const project = await createProject(member, { startDate: '2025-03-15' });
  await createWorkPackage(member, project);
  await openMonth(page, { member, project }, '2025-12');
  await getButton(page, 'Fill weekdays').waitFor();
});

captureState('timesheet-no-work-package', async (page) => {
  const member = await createAdministrator();
  await openMonth(page, { member, project: await createProject(member) }, '2025-09');
  await getText(page, 'No work packages yet').waitFor();
});
