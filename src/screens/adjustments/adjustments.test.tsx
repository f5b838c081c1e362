import { screen } from '@testing-library/react-native';
import { fakeServer } from '../../../dev/fakeServer/fakeServer';
import { savePeriod } from '../../../dev/fakeServer/handlers/reports';
import { createAdministrator } from '../../../test/factories/accounts';
import { buildAdjustment, buildProposal } from '../../../test/factories/adjustments';
import { createProject } from '../../../test/factories/projects';
import { createStatement } from '../../../test/factories/reports';
import {
  fillField,
  pressButton,
  pressControl,
  pressSheetButton,
  selectOption,
} from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';

const ADJUSTMENTS_PATH = '/periods/{periodId}/adjustments';

/** Period 1 is submitted, and period 2 is open. */
function setUpPeriods() {
  const user = createAdministrator();
  const project = createProject(user);
  const [firstPeriod, period] = project.periods;
  savePeriod({ ...firstPeriod, status: 'submitted', submittedAt: '2026-10-01T09:00:00.000Z' });
  const { orgId } = createStatement(period);
  const openScreen = (name, periodId = period.id) =>
    renderApp({
      user,
      link: `${name}?projectId=${project.id}&periodId=${periodId}&orgId=${orgId}`,
    });
  return { firstPeriod, period, openScreen };
}

function openWithAdjustments(screenName, { proposalOverrides, adjustmentOverrides } = {}) {
  const { firstPeriod, period, openScreen } = setUpPeriods();
  const adjustment = buildAdjustment(period, firstPeriod, adjustmentOverrides);
  fakeServer.setResponse('get', ADJUSTMENTS_PATH, {
    items: adjustmentOverrides ? [adjustment] : [],
    proposals: proposalOverrides ? [{ ...buildProposal(firstPeriod), ...proposalOverrides }] : [],
  });
  fakeServer.setResponse('post', ADJUSTMENTS_PATH, adjustment);
  fakeServer.setResponse('post', `${ADJUSTMENTS_PATH}/accept-proposal`, adjustment);
  fakeServer.setResponse('put', '/adjustments/{adjustmentId}', adjustment);
  return openScreen(screenName);
}

describe('Adjustments', () => {
  it('are proposed on the statement', async () => {
    await openWithAdjustments('statement', { proposalOverrides: {} });
    expect(await screen.findByText('+€25.00 proposed as an adjustment')).toBeOnTheScreen();
  });

  it('accept a proposal with the total that was shown', async () => {
    await openWithAdjustments('adjustments', { proposalOverrides: {} });
    await pressButton('Accept proposal');
    await fillField('Explanation', 'Back pay.');
    await pressButton('Add to statement');
    expect(fakeServer.listRequests('post', `${ADJUSTMENTS_PATH}/accept-proposal`)).toMatchObject([
      { body: { expectedTotalEur: '25.00', explanation: 'Back pay.' } },
    ]);
  });

  it('name the check that blocks a proposal, instead of offering it', async () => {
    const blockingCheck = {
      code: 'annualCapExceeded',
      severity: 'blocking',
      title: '1 person is above their annual cap',
      summary: 'Jonas Weber, 1 day too many',
      findings: [],
    };
    await openWithAdjustments('adjustments', { proposalOverrides: { blockingCheck } });
    await screen.findByText('1 person is above their annual cap');
    expect(screen.queryByRole('button', { name: 'Accept proposal' })).toBeNull();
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
