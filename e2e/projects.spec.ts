import { expect, test, type Page } from '@playwright/test';
import { createAdministrator } from './factories/accounts';
import { fillField, getButton, getText, openApp, pressButton } from './support/app';

async function saveProject(page: Page, grantNumber: string) {
  await openApp(page, { account: await createAdministrator() });
  await pressButton(page, 'Create project');
  await fillField(page, 'Acronym', 'GRIDX');
  await fillField(page, 'Grant number', grantNumber);
  await fillField(page, 'Duration', '36');
  await pressButton(page, 'Save project');
}

test('acceptance check 2: a new project shows period 1 as open', async ({ page }) => {
  await saveProject(page, '101234567');
  await expect(getText(page, 'Grant 101234567 · Coordinator')).toBeVisible();
  await expect(getText(page, 'Open')).toBeVisible();
});

test('acceptance check 3: an 8-digit grant number blocks saving', async ({ page }) => {
  await saveProject(page, '12345678');
  await expect(getText(page, 'The grant number must have exactly 9 digits.')).toBeVisible();
  await expect(getButton(page, 'Save project')).toBeVisible();
});
