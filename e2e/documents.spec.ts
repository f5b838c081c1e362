import { expect, test, type Page } from '@playwright/test';
import { setUpClaim } from './factories/documents';
import { getPeriodReportLink, getStatementLink } from './factories/reports';
import { openApp, pressButton } from './support/app';
import { receiveSharedFile } from './support/files';

async function openStatementDocuments(page: Page) {
  const { coordinator, project } = await setUpClaim();
  await openApp(page, { account: coordinator, link: getStatementLink(project, coordinator) });
  await pressButton(page, /^Documents/);
}

test('an administrator opens the statement as a PDF and shares it', async ({ page }) => {
  await openStatementDocuments(page);
  await pressButton(page, /^PDF/);
  const content = await receiveSharedFile(
    page,
    'Share',
    'Financial statement GRIDX P1 Nordvik Energy.pdf',
  );
  expect(content.subarray(0, 5).toString()).toBe('%PDF-');
});

test('an administrator shares the audit archive, which holds the invoice', async ({ page }) => {
  await openStatementDocuments(page);
  const content = await receiveSharedFile(
    page,
    /^Audit archive/,
    'Audit archive GRIDX P1 Nordvik Energy.zip',
  );
  expect(content.includes('Evidence/C3-001 ')).toBe(true);
});

test('an administrator copies a figure for the portal', async ({ page, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await openStatementDocuments(page);
  await pressButton(page, 'Copy Subcontracting costs, €24,000.00');
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe('24000.00');
});

test('the coordinator shares the period report as a spreadsheet', async ({ page }) => {
  const { coordinator, project } = await setUpClaim();
  await openApp(page, { account: coordinator, link: getPeriodReportLink(project) });
  await pressButton(page, /^Documents/);
  const content = await receiveSharedFile(page, /^Spreadsheet/, 'Period report GRIDX P1.xlsx');
  expect(content.includes('xl/workbook.xml')).toBe(true);
});

test('a member of staff shares their time declaration', async ({ page }) => {
  const { member, project } = await setUpClaim();
  await openApp(page, { account: member, link: `timesheet?projectId=${project.id}&month=2025-03` });
  await pressButton(page, /^Time declaration 2025/);
  const content = await receiveSharedFile(
    page,
    'Share',
    'Time declaration GRIDX 2025 Jonas Weber.pdf',
  );
  expect(content.subarray(0, 5).toString()).toBe('%PDF-');
});
