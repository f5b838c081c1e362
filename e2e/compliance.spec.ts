import { expect, test } from '@playwright/test';
import { createAdministrator } from './factories/accounts';
import { setUpChangedRate } from './factories/adjustments';
import { createPdf } from './factories/attachments';
import { createCostItem } from './factories/costs';
import { createProject } from './factories/projects';
import { getPeriodReportLink, getStatementLink } from './factories/reports';
import {
  fillField,
  getButton,
  getField,
  getText,
  openApp,
  pressButton,
  pressSheetButton,
} from './support/app';
import { attachFiles } from './support/files';

test('a rate that changed after the submission is claimed in the next period', async ({ page }) => {
  const { coordinator, project } = await setUpChangedRate();
  await openApp(page, { account: coordinator, link: getStatementLink(project, coordinator, 2) });
  await pressButton(page, 'Review');
  await pressButton(page, 'Accept proposal');
  await fillField(page, 'Explanation', 'Back pay for 2025.');
  await pressButton(page, 'Add evidence');
  await attachFiles(page, 'Files', [createPdf()]);
  await pressButton(page, 'Add to statement');
  await getText(page, 'Accepted').waitFor();
  await pressButton(page, 'Back');
  await expect(getButton(page, 'Adjustments, +€62.50')).toBeVisible();
});

test('a reopened period keeps its submitted version', async ({ page }) => {
  const { coordinator, project } = await setUpChangedRate();
  await openApp(page, { account: coordinator, link: getPeriodReportLink(project) });
  await pressButton(page, 'Reopen period');
  await fillField(page, 'Reason', 'The Commission sent it back.');
  await pressSheetButton(page, 'Reopen period');
  await getButton(page, 'Nordvik Energy, €1,937.50, Draft').waitFor();
  await pressButton(page, /^Version 1, /);
  await expect(getButton(page, 'Nordvik Energy, €1,875.00, Earlier version')).toBeVisible();
});

test('a check opens the record to fix', async ({ page }) => {
  const coordinator = await createAdministrator();
  const project = await createProject(coordinator);
  await createCostItem(coordinator, project);
  await openApp(page, { account: coordinator, link: getStatementLink(project, coordinator) });
  await pressButton(page, /^1 cost has no receipt/);
  await pressButton(page, /^Sensors/);
  await expect(getField(page, 'Description')).toHaveValue('Sensors');
});
