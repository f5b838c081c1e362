import { getYear } from '../../src/lib/calendar';
import type { DemoPeople, DemoPerson } from './organisations';
import { getNumberedItem, type DemoProject, type DemoProjects } from './projects';

const STATEMENT_PATH = '/periods/{periodId}/statements/{orgId}';

function getFirstPeriodId(project: DemoProject): string {
  return getNumberedItem(project.periods, 1).id;
}

async function markStatementReady(project: DemoProject, { orgId, sendApiRequest }: DemoPerson) {
  const path = { periodId: getFirstPeriodId(project), orgId };
  const { totalEur } = await sendApiRequest('get', STATEMENT_PATH, { path });
  const body = { expectedTotalEur: totalEur };
  await sendApiRequest('post', `${STATEMENT_PATH}/mark-ready`, { path, body });
}

async function submitFirstPeriod(project: DemoProject): Promise<void> {
  const { sendApiRequest } = project.coordinator;
  const path = { periodId: getFirstPeriodId(project) };
  const { totalEur } = await sendApiRequest('get', '/periods/{periodId}/report', { path });
  await sendApiRequest('post', '/periods/{periodId}/submit', {
    path,
    body: { expectedTotalEur: totalEur },
  });
}

/** Back pay for a year of the submitted period, which makes the app propose an adjustment. */
function raiseAnnualCost(project: DemoProject, administrator: DemoPerson, person: DemoPerson) {
  return administrator.sendApiRequest(
    'put',
    '/organisations/{orgId}/personnel-rates/{userId}/{year}',
    {
      path: { orgId: person.orgId, userId: person.id, year: getYear(project.startDate) },
      body: { annualCostEur: '72420.00' },
    },
  );
}

/** Runs last: a later change to any cost would put a ready statement back to draft. */
export async function createReports(people: DemoPeople, { gridx, heatloop }: DemoProjects) {
  const { marta, elin, tiago, piet, tereza, eleni } = people;
  for (const administrator of [piet, tereza, eleni]) {
    await markStatementReady(gridx, administrator);
  }
  await markStatementReady(gridx, tiago);
  await marta.sendApiRequest('post', `${STATEMENT_PATH}/return`, {
    path: { periodId: getFirstPeriodId(gridx), orgId: tiago.orgId },
    body: { comment: 'Please claim only the depreciation of the equipment, not its full price.' },
  });

  await markStatementReady(heatloop, piet);
  await markStatementReady(heatloop, marta);
  await submitFirstPeriod(heatloop);
  await raiseAnnualCost(heatloop, marta, elin);
}
