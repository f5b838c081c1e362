import type { Page } from '@playwright/test';
import { setUpClaim } from '../../e2e/factories/documents';
import {
  getPeriodReportLink,
  getStatementLink,
  markStatementReady,
  submitPeriod,
} from '../../e2e/factories/reports';
import { getButton, getText, openApp, pressButton } from '../../e2e/support/app';
import { captureState, failRequests, stallRequests, waitForPdf } from './capture';

async function openStatementDocuments(page: Page) {
  const { coordinator, project } = await setUpClaim();
  await openApp(page, { account: coordinator, link: getStatementLink(project, coordinator) });
  await pressButton(page, /^Documents/);
  await getButton(page, /^PDF/).waitFor();
}

captureState('documents-statement', openStatementDocuments);

captureState('documents-portal-figures', async (page) => {
  await openStatementDocuments(page);
  await getButton(page, /^Copy Seabed survey/).scrollIntoViewIfNeeded();
});

captureState('documents-download-states', async (page) => {
  await openStatementDocuments(page);
  await failRequests(page, /document$/);
  await stallRequests(page, /audit-archive$/);
  await pressButton(page, /^Spreadsheet/);
  await pressButton(page, /^Audit archive/);
  await getText(page, 'Preparing…').waitFor();
});

captureState('documents-viewer', async (page) => {
  await openStatementDocuments(page);
  await pressButton(page, /^PDF/);
  await waitForPdf(page);
});

captureState('documents-period-report', async (page) => {
  const { coordinator, project } = await setUpClaim();
  await markStatementReady(coordinator, project);
  await submitPeriod(coordinator, project);
  await openApp(page, { account: coordinator, link: getPeriodReportLink(project) });
  await pressButton(page, /^Documents/);
  await getButton(page, /^PDF/).waitFor();
});

captureState('documents-declaration-link', async (page) => {
  const { member, project } = await setUpClaim();
  await openApp(page, { account: member, link: `timesheet?projectId=${project.id}&month=2025-03` });
  await getText(page, '€6,000.00').waitFor();
  await getButton(page, /^Time declaration 2025/).evaluate((row) => row.scrollIntoView());
});
