import { screen } from '@testing-library/react-native';
import { fakeServer } from '../../../dev/fakeServer/fakeServer';
import { saveStatement } from '../../../dev/fakeServer/handlers/reports';
import { createAdministrator } from '../../../test/factories/accounts';
import { createProject } from '../../../test/factories/projects';
import { createStatement, PARTNER_ORGANISATION } from '../../../test/factories/reports';
import { fillField, pressButton, pressSheetButton } from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';

const PERSONNEL_ROW = {
  userId: 'user-2',
  displayName: 'Jonas Weber',
  year: 2026,
  hours: '16',
  dayEquivalents: '2',
  dailyRateEur: '300.00',
  amountEur: '600.00',
  calculation: null,
  uncoveredReason: null,
};

const UNAPPROVED_ITEMS = {
  timesheets: { count: 2, hours: '40', valueEur: '1500.00', hoursWithoutRate: '0' },
  expenseReports: { count: 1, valueEur: '148.20' },
};

const RECEIPT_CHECK = {
  code: 'missingReceipts',
  severity: 'warning',
  title: '1 cost has no receipt',
  summary: '€148.20 without evidence',
  findings: [{ title: 'Ferry', detail: '€148.20', target: { type: 'timesheets' } }],
};

function setUpPeriod({ periodIndex = 1, ...projectOverrides } = {}) {
  const user = createAdministrator();
  const project = createProject(user, projectOverrides);
  const period = project.periods[periodIndex - 1];
  const query = `projectId=${project.id}&periodId=${period.id}`;
  return {
    period,
    openReports: () => renderApp({ user, link: `reports?projectId=${project.id}` }),
    openStatement: ({ orgId }) => renderApp({ user, link: `statement?${query}&orgId=${orgId}` }),
    openReport: () => renderApp({ user, link: `period-report?${query}` }),
  };
}

async function openNewStatement(options = {}, breakdown = {}) {
  const { period, openStatement } = setUpPeriod();
  const draft = createStatement(period, options);
  await openStatement(saveStatement({ ...draft, breakdown: { ...draft.breakdown, ...breakdown } }));
  return period;
}

/** The coordinator is ready at 750.00, and the partner has a draft of 750.00. */
async function openReportWithLatePartner(options = {}) {
  const { period, openReport } = setUpPeriod(options);
  createStatement(period, { status: 'ready' });
  createStatement(period, { organisation: PARTNER_ORGANISATION, unapproved: UNAPPROVED_ITEMS });
  await openReport();
}

describe('Reports', () => {
  it("leads to the organisation's statement", async () => {
    const { period, openReports } = setUpPeriod();
    createStatement(period);
    await openReports();
    await pressButton(/^Financial statement, .*Period 1$/);
    expect(await screen.findByLabelText('Personnel, €600.00')).toBeOnTheScreen();
  });

  it('does not offer the period report to a partner', async () => {
    await setUpPeriod({ role: 'partnerAdmin' }).openReports();
    await screen.findAllByText('Financial statement');
    expect(screen.queryByText('Period report')).toBeNull();
  });
});

describe('Financial statement', () => {
  it('shows subcontracting under the direct costs', async () => {
    await openNewStatement({ amounts: { personnel: ['8000'], subcontracting: ['2000'] } });
    expect(
      await screen.findByLabelText('Direct costs, €10,000.00, of which subcontracting, €2,000.00'),
    ).toBeOnTheScreen();
  });

  it('combines equipment and goods as other direct costs', async () => {
    await openNewStatement({ amounts: { equipment: ['300'], otherGoods: ['200'] } });
    expect(await screen.findByLabelText('Other direct costs, €500.00')).toBeOnTheScreen();
  });

  it('shows line D when it has costs', async () => {
    await openNewStatement({ amounts: { otherCategory: ['70'] } });
    expect(await screen.findByLabelText('Other categories, €70.00')).toBeOnTheScreen();
  });

  it('shows the value of unapproved timesheets', async () => {
    await openNewStatement({ unapproved: UNAPPROVED_ITEMS });
    expect(await screen.findByLabelText('2 timesheets, 40 h, €1,500.00')).toBeOnTheScreen();
  });

  it('is ready after the confirmation', async () => {
    await openNewStatement();
    await pressButton('Mark ready');
    await pressSheetButton('Mark ready');
    expect(await screen.findByText('Marked ready by Marta Lind on 12 Oct 2026')).toBeOnTheScreen();
  });

  it('shows the new total in the confirmation when it has changed', async () => {
    const period = await openNewStatement();
    await pressButton('Mark ready');
    createStatement(period, { amounts: { personnel: ['800'] } });
    await pressSheetButton('Mark ready');
    expect(await screen.findByText(/^You confirm total costs of €1,000.00/)).toBeOnTheScreen();
  });

  it('disables Mark ready while a check blocks it', async () => {
    await openNewStatement({ checkCounts: { blocking: 1, warning: 0, note: 0 } });
    expect(await screen.findByRole('button', { name: 'Mark ready' })).toBeDisabled();
  });

  it("shows the coordinator's comment when it is returned", async () => {
    await openNewStatement({ status: 'returned', comment: 'Check the travel costs.' });
    expect(await screen.findByText('Check the travel costs.')).toBeOnTheScreen();
  });

  it('says why it is a draft again', async () => {
    await openNewStatement({ invalidationReason: 'A cost was added.' });
    expect(await screen.findByText(/^A cost was added\./)).toBeOnTheScreen();
  });

  it('has no actions once the period is submitted', async () => {
    await openNewStatement({ status: 'ready', isLocked: true });
    await screen.findByText('Period 1 has been submitted');
    expect(screen.queryByRole('button', { name: /Add cost|Mark ready/ })).toBeNull();
  });

  it('is returned by the coordinator with a comment', async () => {
    await openNewStatement({ organisation: PARTNER_ORGANISATION, status: 'ready' });
    await pressButton('Return statement');
    await fillField('Comment', 'Check the travel costs.');
    await pressSheetButton('Return statement');
    expect(await screen.findByText('Returned by the coordinator')).toBeOnTheScreen();
  });
});

describe('Checks', () => {
  const checkCounts = { blocking: 0, warning: 1, note: 0 };

  it('show the rule of a failed check', async () => {
    await openNewStatement({ checks: [RECEIPT_CHECK], checkCounts });
    await pressButton(/^1 cost has no receipt, Warning/);
    expect(await screen.findByText('Articles 6.1 and 20')).toBeOnTheScreen();
  });

  it('link a passed check to its rule', async () => {
    await openNewStatement({ checks: [RECEIPT_CHECK], checkCounts });
    await pressButton('Checks, 12 passed');
    await pressButton('Nobody is above their annual cap');
    expect(await screen.findByText('Limit on days')).toBeOnTheScreen();
  });

  it("give the coordinator another partner's counts", async () => {
    await openNewStatement({ organisation: PARTNER_ORGANISATION, checkCounts });
    expect(await screen.findByText('1 warning')).toBeOnTheScreen();
  });
});

describe('Breakdown', () => {
  it("shows each person's days and daily rate", async () => {
    await openNewStatement({}, { personnel: [PERSONNEL_ROW] });
    await pressButton('Personnel, €600.00');
    expect(await screen.findByText(/2 days × €300.00/)).toBeOnTheScreen();
  });

  it('splits other direct costs into their two lines', async () => {
    const item = {
      id: 'cost-1',
      category: 'equipment',
      date: '2026-03-10',
      description: 'Probe',
      currency: 'EUR',
      amountEur: '300.00',
    };
    await openNewStatement({ amounts: { equipment: ['300'] } }, { costItems: [item] });
    await pressButton('Other direct costs, €300.00');
    expect(await screen.findByLabelText('Equipment, €300.00')).toBeOnTheScreen();
  });

  it('shows a rounding row when the rows differ from the total', async () => {
    const amounts = { personnel: ['300.004', '300.004'] };
    await openNewStatement({ amounts }, { personnel: [PERSONNEL_ROW] });
    await pressButton('Personnel, €600.01');
    expect(await screen.findByLabelText('Rounding, €0.01')).toBeOnTheScreen();
  });
});

describe('Period report', () => {
  it('shows the ready total and the expected total', async () => {
    await openReportWithLatePartner();
    expect(await screen.findByLabelText('Ready total, €750.00')).toBeOnTheScreen();
    expect(screen.getByLabelText('Expected total, €1,500.00')).toBeOnTheScreen();
  });

  it('counts the days left after the period has ended', async () => {
    await openReportWithLatePartner({ startDate: '2025-09-01' });
    expect(await screen.findByText('18 days left')).toBeOnTheScreen();
  });

  it.each([
    'The period runs until 31 Dec 2026',
    'Not ready, and counted as zero: Brenholt.',
    '2 timesheets and 1 expense report will not be in the report.',
  ])('names a consequence before submitting: %s', async (expectedText) => {
    await openReportWithLatePartner();
    await pressButton('Submit period report');
    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('sends the ready total and the partners left out', async () => {
    await openReportWithLatePartner();
    await pressButton('Submit period report');
    await pressSheetButton('Submit and lock');
    await screen.findByText('Period 1 is locked');
    expect(fakeServer.listRequests('post', '/periods/{periodId}/submit')).toMatchObject([
      { body: { expectedTotalEur: '750.00', excludedOrgIds: ['organisation-2'] } },
    ]);
  });

  it('cannot be submitted before the earlier period', async () => {
    await openReportWithLatePartner({ periodIndex: 2 });
    expect(await screen.findByRole('button', { name: 'Submit period report' })).toBeDisabled();
  });
});
