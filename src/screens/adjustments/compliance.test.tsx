import { screen } from '@testing-library/react-native';
import { fakeServer } from '../../../dev/fakeServer/fakeServer';
import { savePeriod } from '../../../dev/fakeServer/handlers/reports';
import { createAdministrator } from '../../../test/factories/accounts';
import { buildAdjustment, buildProposal } from '../../../test/factories/adjustments';
import { createProject } from '../../../test/factories/projects';
import { createStatement, PARTNER_ORGANISATION } from '../../../test/factories/reports';
import {
  fillField,
  pressButton,
  pressControl,
  pressSheetButton,
  selectOption,
} from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';

const ADJUSTMENTS_PATH = '/periods/{periodId}/adjustments';

const RECEIPT_CHECK = {
  code: 'missingReceipts',
  severity: 'warning',
  title: '1 cost has no receipt',
  summary: '€148.20 without evidence',
  findings: [{ title: 'Ferry', detail: '€148.20', target: { type: 'timesheets' } }],
};

/** Period 1 is submitted, and period 2 is open. */
function setUpPeriods(statementOptions = {}) {
  const user = createAdministrator();
  const project = createProject(user);
  const [firstPeriod, period] = project.periods;
  savePeriod({ ...firstPeriod, status: 'submitted', submittedAt: '2026-10-01T09:00:00.000Z' });
  const { orgId } = createStatement(period, statementOptions);
  const openScreen = (name, periodId = period.id) =>
    renderApp({
      user,
      link: `${name}?projectId=${project.id}&periodId=${periodId}&orgId=${orgId}`,
    });
  return { firstPeriod, period, openScreen };
}

function openWithAdjustments(screenName, { hasProposal = false, adjustmentOverrides } = {}) {
  const { firstPeriod, period, openScreen } = setUpPeriods();
  const adjustment = buildAdjustment(period, firstPeriod, adjustmentOverrides);
  fakeServer.setResponse('get', ADJUSTMENTS_PATH, {
    items: adjustmentOverrides ? [adjustment] : [],
    proposals: hasProposal ? [buildProposal(firstPeriod)] : [],
  });
  fakeServer.setResponse('post', ADJUSTMENTS_PATH, adjustment);
  fakeServer.setResponse('post', `${ADJUSTMENTS_PATH}/accept-proposal`, adjustment);
  fakeServer.setResponse('put', '/adjustments/{adjustmentId}', adjustment);
  return openScreen(screenName);
}

describe('Checks', () => {
  const checkCounts = { blocking: 0, warning: 1, note: 0 };

  it('show the rule of a failed check', async () => {
    await setUpPeriods({ checks: [RECEIPT_CHECK], checkCounts }).openScreen('statement');
    await pressButton(/^1 cost has no receipt, Warning/);
    expect(await screen.findByText('Articles 6.1 and 20.1')).toBeOnTheScreen();
  });

  it('link a passed check to its rule', async () => {
    await setUpPeriods({ checks: [RECEIPT_CHECK], checkCounts }).openScreen('statement');
    await pressButton('Checks, 12 passed');
    await pressButton('Nobody is above their annual cap');
    expect(await screen.findByText('Limit on days')).toBeOnTheScreen();
  });

  it("give the coordinator another partner's counts", async () => {
    await setUpPeriods({ organisation: PARTNER_ORGANISATION, checkCounts }).openScreen('statement');
    expect(await screen.findByText('1 warning')).toBeOnTheScreen();
  });
});

describe('Adjustments', () => {
  it('are proposed on the statement', async () => {
    await openWithAdjustments('statement', { hasProposal: true });
    expect(await screen.findByText('+€25.00 proposed as an adjustment')).toBeOnTheScreen();
  });

  it('accept a proposal with the total that was shown', async () => {
    await openWithAdjustments('adjustments', { hasProposal: true });
    await pressButton('Accept proposal');
    await fillField('Explanation', 'Back pay.');
    await pressButton('Add to statement');
    expect(fakeServer.listRequests('post', `${ADJUSTMENTS_PATH}/accept-proposal`)).toMatchObject([
      { body: { expectedTotalEur: '25.00', explanation: 'Back pay.' } },
    ]);
  });

  it('send "Claim less" as a negative amount', async () => {
    await openWithAdjustments('edit-adjustment');
    await selectOption('Statement line', 'C.1 Travel');
    await pressControl('radio', 'Claim less');
    await fillField('Amount', '1.200,50');
    await fillField('Explanation', 'A refund.');
    await pressButton('Add to statement');
    expect(fakeServer.listRequests('post', ADJUSTMENTS_PATH)).toMatchObject([
      { body: { amounts: { travel: '-1200.50' } } },
    ]);
  });

  it('keep the sign of an amount through an edit', async () => {
    await openWithAdjustments('adjustments', { adjustmentOverrides: {} });
    await pressButton('Edit');
    await pressButton('Save adjustment');
    expect(fakeServer.listRequests('put', '/adjustments/{adjustmentId}')).toMatchObject([
      { body: { amounts: { travel: '-100.00' }, version: 1 } },
    ]);
  });

  it('cannot be edited once void', async () => {
    await openWithAdjustments('adjustments', { adjustmentOverrides: { isVoid: true } });
    await screen.findByText('An earlier period was reopened, so this is not claimed');
    expect(screen.queryByRole('button', { name: 'Edit' })).toBeNull();
  });
});

it('reopens a submitted period with a reason', async () => {
  const { firstPeriod, openScreen } = setUpPeriods();
  await openScreen('period-report', firstPeriod.id);
  await pressButton('Reopen period');
  await fillField('Reason', 'The Commission rejected a cost.');
  await pressSheetButton('Reopen period');
  expect(await screen.findByRole('button', { name: 'Submit period report' })).toBeOnTheScreen();
});
