import { expect, test } from '@playwright/test';
import { setAnnualCost } from './factories/costs';
import { createWorkPackage } from './factories/plan';
import { markStatementReady, submitPeriod } from './factories/reports';
import { createDraftTimesheet, createWeekdayEntries } from './factories/timesheets';
import { getButton, getText, openApp, pressButton, pressSheetButton } from './support/app';
import {
  createTimesheetScenario,
  enterHours,
  openMonth,
  readServerCopy,
  submitMonth,
} from './support/timesheetEditor';

test('acceptance check 4: 16 hours at 64,500.00 a year cost 600.00', async ({ page }) => {
  const scenario = await createTimesheetScenario();
  await setAnnualCost(scenario.member, scenario.member, { annualCostEur: '64500.00' });
  await openMonth(page, scenario, '2025-09');
  await enterHours(page, 'Monday 1 September', '8');
  await enterHours(page, 'Tuesday 2 September', '8');
  await expect(getText(page, 'Cost at €300.00 a day')).toBeVisible();
  await expect(getText(page, '€600.00')).toBeVisible();
});

test('acceptance check 5: at 214 days, 16 more hours exceed the 215-day cap', async ({ page }) => {
  const scenario = await createTimesheetScenario();
  const { project, workPackage } = scenario;
  const entries = createWeekdayEntries(workPackage, project).slice(0, 214);
  for (const { key: month } of project.months.slice(0, 10)) {
    const monthEntries = entries.filter(({ date }) => date.startsWith(month));
    await createDraftTimesheet({ ...scenario, month, entries: monthEntries });
  }
  await openMonth(page, scenario, '2025-12');
  await expect(getText(page, '214 of 215 days')).toBeVisible();

  await enterHours(page, 'Monday 1 December', '16');

  await expect(getText(page, /^The 215-day cap for 2025 is exceeded/)).toBeVisible();
  await expect(getText(page, 'Not sent')).toBeVisible();
  expect((await readServerCopy(scenario, '2025-12')).entries).toEqual([]);
});

test('acceptance check 12: a timesheet in a submitted period cannot be edited', async ({
  page,
}) => {
  const scenario = await createTimesheetScenario();
  const { member, project, workPackage } = scenario;
  const entries = [{ date: '2025-09-01', wpId: workPackage.id, hours: '8' }];
  await createDraftTimesheet({ ...scenario, month: '2025-09', entries });
  await markStatementReady(member, project);
  await submitPeriod(member, project);

  await openMonth(page, scenario, '2025-09');

  await expect(getText(page, 'Locked by period 1')).toBeVisible();
  await expect(getButton(page, 'Submit month')).toBeHidden();
  await pressButton(page, /^Monday 1 September,/);
  await expect(page.getByRole('dialog').getByText('8 h', { exact: true })).toBeVisible();
  await expect(page.getByRole('textbox')).toHaveCount(0);
});

test('a regular month takes six taps from Project home to submitted', async ({ page }) => {
  const { member, project } = await createTimesheetScenario();
  await createWorkPackage(member, project, { number: 2, title: 'Grid models' });
  await openApp(page, { account: member, link: `project-home?projectId=${project.id}` });
  await pressButton(page, 'Timesheets');
  await pressButton(page, 'Fill weekdays');
  await page.getByLabel('WP2 presets').getByRole('radio', { name: '8 h' }).click();
  await pressSheetButton(page, /^Fill \d+ days/);
  await submitMonth(page);
  await expect(getText(page, 'Submitted')).toBeVisible();
});

test('a day is 44 points wide on a 320-point screen', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openMonth(page, await createTimesheetScenario(), '2025-09');
  const dayBox = await getButton(page, /^Monday 1 September,/).boundingBox();
  expect(dayBox?.width).toBeGreaterThanOrEqual(44);
});
