import { expect, test } from '@playwright/test';
import { createAdministrator } from './factories/accounts';
import { createCostItem } from './factories/costs';
import { createProject } from './factories/projects';
import { getPeriodId } from './factories/reports';
import {
  fillField,
  getButton,
  getText,
  openApp,
  pressButton,
  pressSheetButton,
  selectDate,
  selectOption,
} from './support/app';

async function setUpCosts() {
  const account = await createAdministrator();
  const project = await createProject(account);
  const link = `cost-items?projectId=${project.id}&periodId=${getPeriodId(project)}`;
  return { account, project, link };
}

test('acceptance check 4: annual costs of 64,500.00 show a rate of 300.00', async ({ page }) => {
  await openApp(page, { account: await createAdministrator(), link: 'personnel-rates' });
  await pressButton(page, /^Marta Lind/);
  await fillField(page, 'Annual personnel costs', '64,500.00');
  await pressButton(page, 'Save rate');
  await expect(getButton(page, 'Marta Lind, €64,500.00 a year, €300.00 a day')).toBeVisible();
});

test("a cost entered at a bank's rate is listed with its value in euros", async ({ page }) => {
  await openApp(page, await setUpCosts());
  await pressButton(page, 'Add cost');
  await page.getByRole('radio', { name: 'Equipment' }).click();
  await fillField(page, 'Description', 'Oscilloscope');
  await selectDate(page, 'Date', '2025-03-10');
  await fillField(page, 'Amount', '22.865,00');
  await selectOption(page, 'Currency', /^SEK/);
  await pressButton(page, 'Flip to 1 EUR = … SEK');
  await fillField(page, '1 EUR = … SEK', '11,4325');
  await pressButton(page, 'Save cost');
  await expect(
    getButton(page, 'Oscilloscope, Equipment · 10 Mar 2025, €2,000.00, SEK 22,865.00'),
  ).toBeVisible();
});

test('an edited cost shows its new value in the list', async ({ page }) => {
  const { account, project, link } = await setUpCosts();
  await createCostItem(account, project);
  await openApp(page, { account, link });
  await pressButton(page, /^Sensors/);
  await fillField(page, 'Amount', '7,5');
  await pressButton(page, 'Save cost');
  await expect(getButton(page, /^Sensors.*€7.50$/)).toBeVisible();
});

test('a deleted cost leaves the list', async ({ page }) => {
  const { account, project, link } = await setUpCosts();
  await createCostItem(account, project);
  await openApp(page, { account, link });
  await pressButton(page, /^Sensors/);
  await pressButton(page, 'Delete cost');
  await pressSheetButton(page, 'Delete cost');
  await expect(getText(page, 'No costs in this period')).toBeVisible();
});
