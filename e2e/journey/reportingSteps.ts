import { expect, type Page } from '@playwright/test';
import { fillField, getText, pressButton, pressSheetButton, selectDate } from '../support/app';
import { openProject, type Administrator } from './setUpSteps';

interface CostInput {
  category: 'Equipment' | 'Subcontracting';
  description: string;
  date: string;
  amountEur: string;
}

export async function openStatement(page: Page, administrator: Administrator, periodIndex: number) {
  await openProject(page, administrator);
  await pressButton(page, 'Reports');
  await pressButton(page, new RegExp(`^Financial statement, .*Period ${periodIndex}$`));
}

export async function openPeriodReport(
  page: Page,
  coordinator: Administrator,
  periodIndex: number,
) {
  await openProject(page, coordinator);
  await pressButton(page, 'Reports');
  await pressButton(page, new RegExp(`^Period report, .*Period ${periodIndex}$`));
}

export async function addCost(page: Page, cost: CostInput): Promise<void> {
  await pressButton(page, 'Add cost');
  await page.getByRole('radio', { name: cost.category }).click();
  await fillField(page, 'Description', cost.description);
  await selectDate(page, 'Date', cost.date);
  await fillField(page, 'Amount', cost.amountEur);
  await pressButton(page, 'Save cost');
  await page.getByRole('heading', { name: 'Financial statement' }).waitFor();
}

export async function markStatementReady(page: Page, expectedTotal: string): Promise<void> {
  await pressButton(page, 'Mark ready');
  await expect(page.getByRole('dialog')).toContainText(`total costs of ${expectedTotal} `);
  await pressSheetButton(page, 'Mark ready');
  await getText(page, /^Marked ready by /).waitFor();
}

export async function returnStatement(page: Page, orgName: string, comment: string): Promise<void> {
  await pressButton(page, new RegExp(`^${orgName}, `));
  await pressButton(page, 'Return statement');
  await fillField(page, 'Comment', comment);
  await pressSheetButton(page, 'Return statement');
  await getText(page, 'Returned by the coordinator').waitFor();
}

export async function acceptProposal(page: Page, explanation: string): Promise<void> {
  await pressButton(page, 'Review');
  await pressButton(page, 'Accept proposal');
  await fillField(page, 'Explanation', explanation);
  await pressButton(page, 'Add to statement');
  await getText(page, 'Accepted').waitFor();
  await pressButton(page, 'Back');
}

export async function submitPeriod(page: Page, periodIndex: number): Promise<void> {
  await pressButton(page, 'Submit period report');
  await pressSheetButton(page, 'Submit and lock');
  await getText(page, `Period ${periodIndex} is locked`).waitFor();
}
