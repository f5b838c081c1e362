import type { Page } from '@playwright/test';
import { createAdjustment, reopenPeriod, setUpChangedRate } from '../../e2e/factories/adjustments';
import { createAttachment, createPdf } from '../../e2e/factories/attachments';
import { getPeriodReportLink, getStatementLink } from '../../e2e/factories/reports';
import { fillField, getText, openApp, pressButton, selectOption } from '../../e2e/support/app';
import { captureState } from './capture';

/** Period 2's statement, with a proposal and a manual adjustment. */
async function openStatement(page: Page) {
  const { coordinator, project } = await setUpChangedRate();
  await createAdjustment(coordinator, project, {
    amounts: { travel: '-412.80', subcontracting: '12345678.90' },
    explanation: 'The airline refunded a ticket, and the survey was invoiced after the report.',
    attachmentIds: [await createAttachment(coordinator, createPdf())],
  });
  await openApp(page, { account: coordinator, link: getStatementLink(project, coordinator, 2) });
  await getText(page, 'Review').waitFor();
}

async function openReopenedReport(page: Page) {
  const { coordinator, project } = await setUpChangedRate();
  await reopenPeriod(coordinator, project);
  await openApp(page, { account: coordinator, link: getPeriodReportLink(project) });
  await getText(page, 'Partners').waitFor();
}

captureState('adjustments-statement', openStatement);

captureState('adjustments-list', async (page) => {
  await openStatement(page);
  await pressButton(page, 'Review');
  await getText(page, 'Proposed').waitFor();
});

captureState('adjustments-accept', async (page) => {
  await openStatement(page);
  await pressButton(page, 'Review');
  await pressButton(page, 'Accept proposal');
});

captureState('adjustments-form', async (page) => {
  await openStatement(page);
  await pressButton(page, 'Review');
  await pressButton(page, 'Add adjustment');
  await selectOption(page, 'Statement line', 'C.1 Travel');
  await fillField(page, 'Amount', '1.200,50');
});

captureState('adjustments-reopened-report', openReopenedReport);

captureState('adjustments-earlier-statement', async (page) => {
  await openReopenedReport(page);
  await pressButton(page, /^Version 1, /);
  await pressButton(page, /Earlier version$/);
  await getText(page, 'Direct costs').waitFor();
});

captureState('adjustments-earlier-documents', async (page) => {
  await openReopenedReport(page);
  await pressButton(page, /^Version 1, /);
  await pressButton(page, 'Documents, Export this version');
  await getText(page, 'Exports are marked as superseded').waitFor();
});

captureState('adjustments-blocked', async (page) => {
  const { coordinator, project, member } = await setUpChangedRate();
  await coordinator.sendApiRequest(
    'put',
    '/organisations/{orgId}/personnel-years/{userId}/{year}/outside-days',
    {
      path: { orgId: coordinator.orgId, userId: member.id, year: 2025 },
      body: { days: '214' },
    },
  );
  await openApp(page, { account: coordinator, link: getStatementLink(project, coordinator, 2) });
  await pressButton(page, 'Review');
  await getText(page, 'Fix').waitFor();
});

captureState('adjustments-empty', async (page) => {
  const { coordinator, project } = await setUpChangedRate();
  await openApp(page, { account: coordinator, link: getStatementLink(project, coordinator, 3) });
  await pressButton(page, /^Adjustments, /);
  await getText(page, 'No adjustments').waitFor();
});
