import type { Page } from '@playwright/test';
import { fillField, getButton, getText, pressButton } from '../support/app';
import { enterHours, submitMonth } from '../support/timesheetEditor';

/** Enters hours in the open month, submits it and waits until the server has accepted it. */
export async function submitHours(page: Page, hoursByDay: Record<string, string>): Promise<void> {
  for (const [dayName, hours] of Object.entries(hoursByDay)) {
    await enterHours(page, dayName, hours);
  }
  await submitMonth(page);
  await getText(page, /^Sent for approval on /).waitFor();
}

export async function returnTimesheet(page: Page, rowName: RegExp, comment: string): Promise<void> {
  await pressButton(page, /^Team timesheets, /);
  await pressButton(page, rowName);
  await pressButton(page, 'Return');
  await fillField(page, 'What needs to change', comment);
  await pressButton(page, 'Return timesheet');
  await getText(page, 'Timesheet returned').waitFor();
}

export async function approveTimesheets(page: Page, timesheetCount: number): Promise<void> {
  await pressButton(page, new RegExp(`^Review ${timesheetCount} timesheets, `));
  await pressButton(page, 'Select all');
  await pressButton(page, `Approve ${timesheetCount}`);
  await pressButton(page, 'Approve and sign');
  await getText(page, 'Nothing to approve').waitFor();
}

export async function enterMissingRate(page: Page, displayName: string, annualCostEur: string) {
  await pressButton(page, /^Enter 1 personnel rate for 2025/);
  await pressButton(page, new RegExp(`^${displayName}, `));
  await fillField(page, 'Annual personnel costs', annualCostEur);
  await pressButton(page, 'Save rate');
  await getButton(page, new RegExp(`^${displayName}, .* a day$`)).waitFor();
}
