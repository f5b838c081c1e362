import { expect, test } from '@playwright/test';
import { createDraftTimesheet } from './factories/timesheets';
import { getButton, getText, pressButton, pressSheetButton } from './support/app';
import {
  createTimesheetScenario,
  enterHours,
  openMonth,
  readServerCopy,
  submitMonth,
} from './support/timesheetEditor';

test('acceptance check 11: an offline submit waits, and shows Submitted after reconnecting', async ({
  page,
  context,
}) => {
  await openMonth(page, await createTimesheetScenario(), '2025-09');
  await getButton(page, 'Fill weekdays').waitFor();
  await context.setOffline(true);
  await enterHours(page, 'Monday 1 September', '8');
  await submitMonth(page);
  await expect(getText(page, 'Offline – changes will sync')).toBeVisible();
  await expect(getText(page, 'Waiting to send')).toBeVisible();

  await context.setOffline(false);

  await expect(getText(page, 'Submitted')).toBeVisible();
});

test('a save whose response was lost is applied once after a restart', async ({ page }) => {
  const scenario = await createTimesheetScenario();
  await openMonth(page, scenario, '2025-09');
  await page.route('**/timesheets/*/2025-09', async (route) => {
    if (route.request().method() !== 'PUT') {
      return route.continue();
    }
    await route.fetch();
    return route.abort();
  });
  const lostResponse = page.waitForEvent('requestfailed');
  await enterHours(page, 'Monday 1 September', '8');
  await lostResponse;
  await submitMonth(page);

  await page.unrouteAll({ behavior: 'wait' });
  await page.reload();

  await expect(getText(page, 'Submitted')).toBeVisible();
  // The lost save, then the submission's own save and submit.
  expect(await readServerCopy(scenario, '2025-09')).toMatchObject({ totalHours: '8', version: 3 });
});

test("a month edited on two devices keeps the user's choice", async ({ page, context }) => {
  const scenario = await createTimesheetScenario();
  await openMonth(page, scenario, '2025-09');
  await getButton(page, 'Fill weekdays').waitFor();
  await context.setOffline(true);
  await enterHours(page, 'Monday 1 September', '8');
  await submitMonth(page);
  const entries = [{ date: '2025-09-01', wpId: scenario.workPackage.id, hours: '3' }];
  await createDraftTimesheet({ ...scenario, month: '2025-09', entries });
  await context.setOffline(false);

  await pressButton(page, 'Compare');
  await pressButton(page, 'Keep this phone’s');
  await pressSheetButton(page, 'Keep this version');

  await expect(getText(page, 'Submitted')).toBeVisible();
  expect((await readServerCopy(scenario, '2025-09')).totalHours).toBe('8');
});
