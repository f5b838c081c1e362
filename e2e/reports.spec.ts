import { expect, test } from '@playwright/test';
import { createAdministrator } from './factories/accounts';
import { createCostItem } from './factories/costs';
import { createPartnerAdministrator } from './factories/people';
import { createProject } from './factories/projects';
import { getPeriodReportLink, getStatementLink, markStatementReady } from './factories/reports';
import {
  fillField,
  getButton,
  getText,
  openApp,
  pressButton,
  pressSheetButton,
} from './support/app';

/** The coordinator has 8,000.00 of goods: 10,000.00 with indirect costs. */
async function setUpProject() {
  const coordinator = await createAdministrator();
  const project = await createProject(coordinator);
  await createCostItem(coordinator, project, { amount: '8000.00' });
  return { coordinator, project };
}

test('acceptance check 7: direct costs of 10,000 with 2,000 of subcontracting give 2,000.00 indirect', async ({
  page,
}) => {
  const { coordinator, project } = await setUpProject();
  await createCostItem(coordinator, project, { category: 'subcontracting', amount: '2000.00' });
  await openApp(page, { account: coordinator, link: getStatementLink(project, coordinator) });
  await expect(
    page.getByLabel('Direct costs, €10,000.00, of which subcontracting, €2,000.00'),
  ).toBeVisible();
  await expect(getButton(page, 'Indirect, 25%, €2,000.00')).toBeVisible();
});

test('a statement that is marked ready is submitted with its period', async ({ page }) => {
  const { coordinator, project } = await setUpProject();
  await openApp(page, { account: coordinator, link: `reports?projectId=${project.id}` });
  await pressButton(page, /^Financial statement, .*Period 1$/);
  await pressButton(page, 'Mark ready');
  await pressSheetButton(page, 'Mark ready');
  await pressButton(page, 'Period report');
  await pressButton(page, 'Submit period report');
  await pressSheetButton(page, 'Submit and lock');
  await expect(getText(page, 'Period 1 is locked')).toBeVisible();
  await expect(getButton(page, /^Nordvik Energy, .*€10,000.00, Locked$/)).toBeVisible();
});

test('a partner reads the comment on a statement that the coordinator returned', async ({
  page,
}) => {
  const { coordinator, project } = await setUpProject();
  const partner = await createPartnerAdministrator(coordinator, project);
  await markStatementReady(partner, project);
  await openApp(page, { account: coordinator, link: getPeriodReportLink(project) });
  await pressButton(page, /^Brenholt/);
  await pressButton(page, 'Return statement');
  await fillField(page, 'Comment', 'The pilot’s travel costs are missing.');
  await pressSheetButton(page, 'Return statement');
  await getText(page, 'Returned by the coordinator').waitFor();

  await openApp(page, { account: partner, link: getStatementLink(project, partner) });
  await expect(getText(page, 'The pilot’s travel costs are missing.')).toBeVisible();
});

test('Mark ready is refused when the total changed after it was shown', async ({ page }) => {
  const { coordinator, project } = await setUpProject();
  await openApp(page, { account: coordinator, link: getStatementLink(project, coordinator) });
  await pressButton(page, 'Mark ready');
  await createCostItem(coordinator, project, { amount: '800.00' });
  await pressSheetButton(page, 'Mark ready');
  await expect(getText(page, /^The total has changed from €10,000.00 to €11,000.00/)).toBeVisible();
});
