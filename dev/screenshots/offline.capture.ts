import type { Page } from '@playwright/test';
import { createAdministrator } from '../../e2e/factories/accounts';
import { createDraftTimesheet } from '../../e2e/factories/timesheets';
import { getButton, getText, openApp, pressButton } from '../../e2e/support/app';
import { enterHours, openMonth, submitMonth } from '../../e2e/support/timesheetEditor';
import { captureState } from './capture';
import { createFilledMonth } from './timesheetScenario';

async function submitOffline(page: Page) {
  const scenario = await createFilledMonth();
  await openMonth(page, scenario, scenario.month);
  await getButton(page, 'Fill weekdays').waitFor();
  await page.context().setOffline(true);
  await enterHours(page, 'Monday 1 September', '8');
  await submitMonth(page);
  await getText(page, 'Waiting to send').waitFor();
  return scenario;
}

async function createConflict(page: Page) {
  await createDraftTimesheet(await submitOffline(page));
  await page.context().setOffline(false);
  await getButton(page, 'Compare').waitFor();
}

captureState('offline-waiting', submitOffline);

captureState('offline-unloaded-month', async (page) => {
  await submitOffline(page);
  await pressButton(page, 'Next month');
});

captureState('offline-conflict', async (page) => {
  await createConflict(page);
  await pressButton(page, 'Compare');
  await getText(page, 'Differences').waitFor();
});

captureState('offline-queue', async (page) => {
  await createConflict(page);
  await page.context().setOffline(true);
  await pressButton(page, 'Next month');
  await enterHours(page, 'Wednesday 1 October', '6');
  await submitMonth(page);
  await pressButton(page, 'Offline – changes will sync');
  await getText(page, 'Unsent changes').waitFor();
});

captureState('offline-queue-empty', async (page) => {
  await openApp(page, { account: await createAdministrator(), link: 'offline-queue' });
  await getText(page, 'Everything is sent').waitFor();
});

captureState('offline-sign-out', async (page) => {
  await submitOffline(page);
  await pressButton(page, 'Back');
  await page.getByRole('tab', { name: 'Settings' }).click();
  await pressButton(page, 'Sign out');
});
