import type { Page } from '@playwright/test';
import { createAdministrator } from '../../e2e/factories/accounts';
import { createPdf } from '../../e2e/factories/attachments';
import { createCostItem } from '../../e2e/factories/costs';
import { createWorkPackage } from '../../e2e/factories/plan';
import { createProject } from '../../e2e/factories/projects';
import { getPeriodId, markStatementReady, submitPeriod } from '../../e2e/factories/reports';
import {
  fillField,
  getText,
  openApp,
  pressButton,
  selectDate,
  selectOption,
} from '../../e2e/support/app';
import { attachFiles } from '../../e2e/support/files';
import type { Schema } from '../../src/lib/apiContract';
import { captureState, failRequests } from './capture';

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

const EQUIPMENT: Partial<Schema<'CostItemInput'>> = {
  category: 'equipment',
  description: 'Battery test bench',
  amount: '300000.00',
  depreciation: { startDate: '2025-07-01', usefulLifeMonths: 36, usageShare: '0.5' },
};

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

async function attachInvoice(page: Page) {
  await openCosts(page);
  await pressButton(page, /^Power quality/);
  await pressButton(page, 'Add invoice');
  await attachFiles(page, 'Files', [createPdf({ merchant: 'Norr AB' })]);
  await getText(page, 'norr-ab.pdf').waitFor();
}

captureState('costs-invoice', async (page) => {
  await attachInvoice(page);
  await getText(page, 'norr-ab.pdf').scrollIntoViewIfNeeded();
});

captureState('costs-invoice-upload-failed', async (page) => {
  await attachInvoice(page);
  await failRequests(page, /^\/attachments$/);
  await pressButton(page, 'Save cost');
  await getText(page, 'Upload failed').scrollIntoViewIfNeeded();
});

async function openEquipment(page: Page, isLocked: boolean) {
  await openCosts(page, { items: [EQUIPMENT], isLocked });
  await pressButton(page, /^Battery test bench/);
  await getText(page, 'Claimed in all').waitFor();
}

async function enterEndOfUse(page: Page) {
  await page.getByRole('radio', { name: 'Use ends early' }).click();
  await selectDate(page, 'Last day of use', '2027-03-31');
}

captureState('costs-depreciation', async (page) => {
  await openEquipment(page, false);
  await enterEndOfUse(page);
  await getText(page, 'Claimed in all').scrollIntoViewIfNeeded();
});

captureState('costs-locked-equipment', (page) => openEquipment(page, true));

captureState('costs-end-of-use', async (page) => {
  await openEquipment(page, true);
  await pressButton(page, /^End of use/);
  await enterEndOfUse(page);
});
