import { expect, test } from '@playwright/test';
import { setUpHundredDays } from './factories/personnel';
import { getPeriodId } from './factories/reports';
import { fillField, getText, openApp, pressButton } from './support/app';

test('a half-time contract raises the cost of 100 days to 27,906.98', async ({ page }) => {
  const { account, project } = await setUpHundredDays();
  const query = `projectId=${project.id}&periodId=${getPeriodId(project)}&orgId=${account.orgId}`;
  await openApp(page, { account, link: `statement-breakdown?${query}&line=personnel` });
  await pressButton(page, /^Jonas Weber/);
  await pressButton(page, 'Contracts and costs');
  await pressButton(page, 'Add contract');
  await fillField(page, 'Working time', '50');
  await pressButton(page, 'Save contract');
  await expect(getText(page, '100 of 107.5 days')).toBeVisible();
  await pressButton(page, 'Back');
  await expect(getText(page, /so the cost is €27,906\.98\.$/)).toBeVisible();
});
