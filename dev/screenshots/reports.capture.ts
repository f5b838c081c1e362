import type { Page } from '@playwright/test';
import { createAdministrator, type MemberAccount } from '../../e2e/factories/accounts';
import { createCostItem, setAnnualCost } from '../../e2e/factories/costs';
import { createPartnerAdministrator, createStaffMember } from '../../e2e/factories/people';
import { createDeliverable, createWorkPackage } from '../../e2e/factories/plan';
import { createProject } from '../../e2e/factories/projects';
import {
  getPeriodId,
  getPeriodReportLink,
  getStatementLink,
  markStatementReady,
  submitPeriod,
} from '../../e2e/factories/reports';
import {
  createApprovedTimesheet,
  createSubmittedTimesheet,
  createWeekdayEntries,
} from '../../e2e/factories/timesheets';
import { approveReport, createSubmittedReport, createTrip } from '../../e2e/factories/trips';
import { getText, openApp, pressButton } from '../../e2e/support/app';
import type { Schema } from '../../src/lib/apiContract';
import { captureState } from './capture';

/** The coordinator's draft, with costs on most lines and one timesheet that is not approved. */
async function setUpStatement({ hasRate = true } = {}) {
  const coordinator = await createAdministrator();
  const project = await createProject(coordinator);
  const workPackage = await createWorkPackage(coordinator, project);
  const member = await createStaffMember(coordinator, project);
  const getTimesheet = (month: string) => ({
    project,
    month,
    member,
    approver: coordinator,
    entries: createWeekdayEntries(workPackage, {
      startDate: `${month}-01`,
      endDate: `${month}-28`,
    }),
  });
  await setAnnualCost(coordinator, coordinator, { annualCostEur: '81200.00' });
  if (hasRate) {
    await setAnnualCost(coordinator, member);
  }
  await createApprovedTimesheet({ ...getTimesheet('2025-03'), member: coordinator });
  await createApprovedTimesheet(getTimesheet('2025-03'));
  await createSubmittedTimesheet(getTimesheet('2025-04'));
  const trip = await createTrip(member, project);
  await approveReport(coordinator, await createSubmittedReport(member, trip));

  const ticket = {
    category: 'travel',
    amount: '6500',
    currency: 'SEK',
    fxRate: '0.08765',
  } as const;
  const items: Partial<Schema<'CostItemInput'>>[] = [
    { category: 'subcontracting', description: 'Seabed survey', amount: '2400.00' },
    { ...ticket, description: 'Ferry charter', supplier: 'Skärgård Linjen' },
    { ...ticket, description: 'Coach to the pilot site' },
    { amount: '1431.82' },
  ];
  for (const item of items) {
    await createCostItem(coordinator, project, item);
  }
  return { coordinator, project };
}

/** A consortium with a draft, a returned and a ready statement. */
async function setUpConsortium() {
  const { coordinator, project } = await setUpStatement();
  async function createReadyPartner(shortName: string, amount: string) {
    const partner = await createPartnerAdministrator(coordinator, project, { shortName });
    await createCostItem(partner, project, { category: 'subcontracting', amount });
    await markStatementReady(partner, project);
    return partner;
  }
  const returnedPartner = await createReadyPartner('Maravel Islands', '96418.75');
  const readyPartner = await createReadyPartner('Brenholt Tech', '12345678.90');
  await coordinator.sendApiRequest('post', '/periods/{periodId}/statements/{orgId}/return', {
    path: { periodId: getPeriodId(project), orgId: returnedPartner.orgId },
    body: { comment: 'The ferry invoice belongs under travel, not subcontracting.' },
  });
  await createDeliverable(coordinator, project);
  return { coordinator, project, returnedPartner, readyPartner };
}

async function openStatement(
  page: Page,
  { coordinator, project }: Awaited<ReturnType<typeof setUpStatement>>,
  owner: MemberAccount = coordinator,
  account: MemberAccount = owner,
) {
  await openApp(page, { account, link: getStatementLink(project, owner) });
  await getText(page, 'Direct costs').waitFor();
}

async function openPeriodReport(
  page: Page,
  { coordinator, project }: Awaited<ReturnType<typeof setUpStatement>>,
) {
  await openApp(page, { account: coordinator, link: getPeriodReportLink(project) });
  await getText(page, 'Partners').waitFor();
}

captureState('reports-periods', async (page) => {
  const coordinator = await createAdministrator();
  const project = await createProject(coordinator);
  await submitPeriod(coordinator, project);
  await openApp(page, { account: coordinator, link: `reports?projectId=${project.id}` });
  await getText(page, 'Period 1').waitFor();
});

captureState('reports-statement', async (page) => openStatement(page, await setUpStatement()));

captureState('reports-statement-unapproved', async (page) => {
  await openStatement(page, await setUpStatement());
  await page.setViewportSize({ width: 320, height: 568 });
  await getText(page, 'Cost items').scrollIntoViewIfNeeded();
});

captureState('reports-statement-blocked', async (page) => {
  await openStatement(page, await setUpStatement({ hasRate: false }));
  await getText(page, 'Not yet approved').scrollIntoViewIfNeeded();
});

captureState('reports-checks', async (page) => {
  await openStatement(page, await setUpStatement({ hasRate: false }));
  await pressButton(page, /^Checks, /);
});

captureState('reports-check', async (page) => {
  await openStatement(page, await setUpStatement());
  await pressButton(page, /no receipt, Warning/);
});

captureState('reports-contribution', async (page) => {
  await openStatement(page, await setUpStatement());
  await pressButton(page, /^EU contribution, /);
});

captureState('reports-rules', async (page) => {
  await openApp(page, { account: await createAdministrator(), link: 'rules' });
  await getText(page, 'Daily rate').waitFor();
});

captureState('reports-statement-confirm', async (page) => {
  await openStatement(page, await setUpStatement());
  await pressButton(page, 'Mark ready');
});

captureState('reports-statement-returned', async (page) => {
  const setup = await setUpConsortium();
  await openStatement(page, setup, setup.returnedPartner);
});

captureState('reports-statement-coordinator', async (page) => {
  const setup = await setUpConsortium();
  await openStatement(page, setup, setup.readyPartner, setup.coordinator);
});

captureState('reports-statement-locked', async (page) => {
  const setup = await setUpStatement();
  await markStatementReady(setup.coordinator, setup.project);
  await submitPeriod(setup.coordinator, setup.project);
  await openStatement(page, setup);
});

for (const title of ['Personnel', 'Travel', 'Other', 'Indirect']) {
  captureState(`reports-breakdown-${title.toLowerCase()}`, async (page) => {
    await openStatement(page, await setUpStatement());
    await pressButton(page, new RegExp(`^${title}`));
    await getText(page, /^Line /).waitFor();
  });
}

captureState('reports-breakdown-empty', async (page) => {
  const setup = await setUpConsortium();
  await openStatement(page, setup, setup.returnedPartner);
  await pressButton(page, /^Other direct costs, /);
  await getText(page, 'No costs on this line').waitFor();
});

captureState('reports-statement-left-out', async (page) => {
  const setup = await setUpStatement();
  await submitPeriod(setup.coordinator, setup.project);
  await openStatement(page, setup);
});

captureState('reports-period-details', async (page) => {
  await openPeriodReport(page, await setUpConsortium());
  await getText(page, 'Deliverables').evaluate((heading) => heading.scrollIntoView());
});

captureState('reports-period', async (page) => openPeriodReport(page, await setUpConsortium()));

captureState('reports-period-confirm', async (page) => {
  await openPeriodReport(page, await setUpConsortium());
  await pressButton(page, 'Submit period report');
});

captureState('reports-period-submitted', async (page) => {
  const setup = await setUpConsortium();
  await submitPeriod(setup.coordinator, setup.project);
  await openPeriodReport(page, setup);
});
