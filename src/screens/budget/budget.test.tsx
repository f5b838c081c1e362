import type { PlannedCosts } from '@consorta/domain/budgetFigures';
import { screen } from '@testing-library/react-native';
import { fakeServer } from '../../../dev/fakeServer/fakeServer';
import { createAdministrator, createStaffMember } from '../../../test/factories/accounts';
import { buildBudgetPlan, buildPartnerBudget } from '../../../test/factories/budgets';
import { createWorkPackage } from '../../../test/factories/plan';
import { createProject } from '../../../test/factories/projects';
import { fillField, pressButton } from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';
import { formatAmountTick, listAmountTicks, listSpendPoints } from './spendChartData';

const BUDGET_PATH = '/projects/{projectId}/budget/{orgId}';
const PLAN_PATH = '/projects/{projectId}/budget-plans/{orgId}';

/** Today, 9.4 of the project's 36 months have passed. */
async function openPartnerBudget(planned: Partial<PlannedCosts>, actual: Partial<PlannedCosts>) {
  const user = createAdministrator();
  const project = createProject(user, { role: 'partnerAdmin' });
  fakeServer.setResponse('get', BUDGET_PATH, buildPartnerBudget(project, planned, actual));
  await renderApp({ user, link: `budget?projectId=${project.id}` });
}

async function openBudgetForm() {
  const user = createAdministrator();
  const project = createProject(user);
  const workPackage = createWorkPackage(project);
  fakeServer.setResponse('get', PLAN_PATH, buildBudgetPlan(project, { version: 3 }));
  fakeServer.setResponse('put', PLAN_PATH, buildBudgetPlan(project, { version: 4 }));
  await renderApp({ user, link: `edit-budget?projectId=${project.id}&orgId=${user.orgId}` });
  return { workPackage };
}

describe('Budget', () => {
  it('projects the total at the current pace', async () => {
    await openPartnerBudget({ subcontracting: '30000' }, { subcontracting: '9400' });
    expect(
      await screen.findByLabelText('Projected total, €36,000, 120% of budget'),
    ).toBeOnTheScreen();
  });

  it('describes the chart in words', async () => {
    await openPartnerBudget({ subcontracting: '36000' }, { subcontracting: '5000' });
    const text = '€5,000 spent so far. Spread evenly, the budget allows €9,400 by today.';
    expect(await screen.findByText(text)).toBeOnTheScreen();
  });

  it('marks a category that is over budget', async () => {
    await openPartnerBudget({ personnel: '90000', travel: '1000' }, { travel: '1200' });
    expect(await screen.findByLabelText('Travel, €1,200 of €1,000, over budget')).toBeOnTheScreen();
  });

  it('shows costs and asks for a budget when none was entered', async () => {
    await openPartnerBudget({}, { travel: '1200' });
    expect(await screen.findByRole('button', { name: 'Enter budget' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Travel, €1,200 not planned')).toBeOnTheScreen();
  });

  it("leads from the consortium to a partner's budget", async () => {
    const user = createAdministrator();
    const project = createProject(user);
    const budget = buildPartnerBudget(project, { subcontracting: '1000' }, {});
    const partners = [{ ...budget, plannedEur: '1000.00', actualEur: '0.00' }];
    fakeServer.setResponse('get', BUDGET_PATH, budget);
    fakeServer.setResponse('get', '/projects/{projectId}/budget', {
      ...budget,
      scope: 'consortium',
      partners,
    });
    await renderApp({ user, link: `budget?projectId=${project.id}` });
    await pressButton('Nordvik, €0 of €1,000, Below plan');
    expect(await screen.findByRole('button', { name: 'Edit budget' })).toBeOnTheScreen();
  });

  it('is not offered to staff on Project home', async () => {
    const user = createStaffMember();
    await renderApp({ user, link: `project-home?projectId=${createProject(user).id}` });
    await screen.findByRole('button', { name: /^Timeline/ });
    expect(screen.queryByRole('button', { name: /^Budget/ })).toBeNull();
  });
});

describe('Edit budget', () => {
  it('adds indirect costs to the total as the user types', async () => {
    await openBudgetForm();
    await fillField('A Personnel', '8.000');
    await fillField('B Subcontracting', '2000');
    expect(screen.getByText('€12,000.00')).toBeOnTheScreen();
  });

  it('sends canonical decimals, with zero for an empty field', async () => {
    const { workPackage } = await openBudgetForm();
    await fillField('A Personnel', '64.500,50');
    await fillField('WP1 Management', '7,5');
    await pressButton('Save budget');
    expect(fakeServer.listRequests('put', PLAN_PATH)[0]?.body).toMatchObject({
      costsEur: { personnel: '64500.50', travel: '0' },
      workPackages: [{ workPackageId: workPackage.id, personMonths: '7.5' }],
      version: 3,
    });
  });

  it('rejects a negative cost at its field, and keeps it', async () => {
    await openBudgetForm();
    await fillField('C.1 Travel', '-5');
    await pressButton('Save budget');
    expect(screen.getByText('Enter a number with at most 2 decimals.')).toBeOnTheScreen();
    expect(screen.getByLabelText('C.1 Travel')).toHaveDisplayValue('-5');
  });
});

describe('the spend chart', () => {
  it('has a point for each ended period, and one for today', () => {
    const project = createProject(createAdministrator());
    const budget = buildPartnerBudget(project, {}, { subcontracting: '500' });
    expect(listSpendPoints(project, budget, '2027-06-30').points).toEqual([
      { position: 0, amountEur: 0 },
      { position: 0.333333, amountEur: 500 },
      { position: 0.5, amountEur: 500 },
    ]);
  });

  it.each([
    [820_000, ['€0', '€400k', '€800k']],
    [1_343_750, ['€0', '€600k', '€1.2M']],
    [100, ['€0', '€50', '€100']],
  ])('labels an axis up to %d with round amounts', (maxAmountEur, expectedLabels) => {
    expect(listAmountTicks(maxAmountEur).map(formatAmountTick)).toEqual(expectedLabels);
  });
});
