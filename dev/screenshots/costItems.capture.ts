import type { Page } from '@playwright/test';
import { createAdministrator } from '../../e2e/factories/accounts';
import { createCostItem } from '../../e2e/factories/costs';
import { createWorkPackage } from '../../e2e/factories/plan';
import { createProject } from '../../e2e/factories/projects';
import { getPeriodId, markStatementReady, submitPeriod } from '../../e2e/factories/reports';
import { fillField, getText, openApp, pressButton, selectOption } from '../../e2e/support/app';
import type { Schema } from '../../src/lib/apiContract';
import { captureState } from './capture';

const COST_ITEMS: Partial<Schema<'CostItemInput'>>[] = [
  {
    category: 'equipment',
    date: '2025-11-04',
    description: 'Power quality analyser',
    amount: '48250.00',
    currency: 'SEK',
    fxRate: '0.0875',
    supplier: 'Mätteknik Norr AB',
    accountingReference: 'V-2025-1184',
  },
  {
    category: 'subcontracting',
    date: '2025-09-30',
    description: 'Seabed survey and cable route study for the three island pilots',
    amount: '12345678.90',
  },
  { category: 'travel', date: '2025-06-12', description: 'Ferry charter', amount: '1840.00' },
  { category: 'equipment', date: '2025-02-17', amount: '6450.10', currency: 'CZK', fxRate: '0.05' },
];

async function openCosts(page: Page, { items = COST_ITEMS, isLocked = false } = {}) {
  const account = await createAdministrator();
  const project = await createProject(account);
  await createWorkPackage(account, project);
  await Promise.all(items.map((item) => createCostItem(account, project, item)));
  if (isLocked) {
    await markStatementReady(account, project);
    await submitPeriod(account, project);
  }
  const link = `cost-items?projectId=${project.id}&periodId=${getPeriodId(project)}`;
  await openApp(page, { account, link });
  await getText(page, 'GRIDX · Period 1').waitFor();
}

captureState('costs-list', openCosts);

captureState('costs-empty', (page) => openCosts(page, { items: [] }));

captureState('costs-add-invalid', async (page) => {
  await openCosts(page, { items: [] });
  await pressButton(page, 'Add cost');
  await pressButton(page, 'Save cost');
});

captureState('costs-add-suggested-rate', async (page) => {
  await openCosts(page);
  await pressButton(page, 'Add cost');
  await fillField(page, 'Amount', '1.250,00');
  await selectOption(page, 'Currency', /^SEK/);
  await getText(page, 'Supplier (optional)').scrollIntoViewIfNeeded();
});

captureState('costs-edit', async (page) => {
  await openCosts(page);
  await pressButton(page, /^Power quality/);
  await getText(page, 'Value in euros').scrollIntoViewIfNeeded();
});

captureState('costs-locked-list', (page) => openCosts(page, { isLocked: true }));

captureState('costs-locked-item', async (page) => {
  await openCosts(page, { isLocked: true });
  await pressButton(page, /^Power quality/);
  await getText(page, 'Exchange rate').waitFor();
});

captureState('costs-depreciation', async (page) => {
  const account = await createAdministrator();
  const project = await createProject(account);
  const { id } = await createCostItem(account, project, {
    category: 'equipment',
    amount: '300000.00',
    depreciation: { startDate: '2025-07-01', usefulLifeMonths: 36, usageShare: '0.5' },
  });
  const query = `projectId=${project.id}&periodId=${getPeriodId(project)}&costItemId=${id}`;
  await openApp(page, { account, link: `edit-cost-item?${query}` });
  await getText(page, 'Claimed in all').scrollIntoViewIfNeeded();
});
