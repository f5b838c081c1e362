import type {
  AdjustmentInput,
  AdjustmentList,
  AdjustmentProposal,
  CostAdjustment,
} from '../../src/modules/adjustments/schemas';
import type { Project } from '../../src/modules/projects/schemas';
import type { TestMember } from './accounts';
import { setAnnualCost } from './costs';
import { getPeriodPath, markStatementReady, submitPeriod } from './reports';
import { createApprovedTimesheet, setUpTimesheet } from './timesheets';

/** Period 1 is submitted with 16 hours of `member` at 300.00 a day: 750.00 in total. */
export async function setUpSubmittedPeriod() {
  const setup = await setUpTimesheet();
  const { project, coordinator, member } = setup;
  await setAnnualCost(coordinator, member);
  await createApprovedTimesheet(setup);
  await markStatementReady(project, coordinator);
  await submitPeriod(project, coordinator);
  return setup;
}

export function getAdjustmentsPath(project: Project, periodIndex = 2): string {
  return `${getPeriodPath(project, periodIndex)}/adjustments`;
}

/** Sends the request without asserting its status. By default 100.00 of travel for period 1. */
export function sendAdjustment(
  project: Project,
  actor: TestMember,
  overrides: Partial<AdjustmentInput> = {},
  periodIndex = 2,
) {
  return actor.client.post(getAdjustmentsPath(project, periodIndex)).send({
    adjustedPeriodId: project.periods[0]?.id,
    amounts: { travel: '100' },
    explanation: 'The ferry invoice arrived late.',
    ...overrides,
  });
}

export async function createAdjustment(...parameters: Parameters<typeof sendAdjustment>) {
  const response = await sendAdjustment(...parameters).expect(201);
  return response.body as CostAdjustment;
}

export async function listAdjustments(project: Project, { client }: TestMember, periodIndex = 2) {
  const response = await client.get(getAdjustmentsPath(project, periodIndex)).expect(200);
  return response.body as AdjustmentList;
}

/** Sends the request without asserting its status. */
export function sendAcceptance(
  project: Project,
  { client }: TestMember,
  { adjustedPeriodId, figures }: AdjustmentProposal,
  periodIndex = 2,
) {
  return client
    .post(`${getAdjustmentsPath(project, periodIndex)}/accept-proposal`)
    .send({ adjustedPeriodId, expectedTotalEur: figures.totalEur, explanation: 'Back pay.' });
}

export async function acceptProposals(
  project: Project,
  administrator: TestMember,
  periodIndex = 2,
) {
  const adjustments: CostAdjustment[] = [];
  for (const proposal of (await listAdjustments(project, administrator, periodIndex)).proposals) {
    const response = await sendAcceptance(project, administrator, proposal, periodIndex).expect(
      201,
    );
    adjustments.push(response.body as CostAdjustment);
  }
  return adjustments;
}
