import { expect, it } from 'vitest';
import { createAdjustment } from '../../../test/factories/adjustments';
import { createCostItem } from '../../../test/factories/costs';
import { getHistory, sendHistoryRequest } from '../../../test/factories/history';
import { createPartnerAdministrator, setUpProject } from '../../../test/factories/projects';
import {
  getStatementPath,
  markStatementReady,
  submitPeriod,
} from '../../../test/factories/reports';
import type { HistoryQuery } from './schemas';

async function setUpReadyStatement() {
  const { project, coordinator } = await setUpProject();
  const partner = await createPartnerAdministrator(project);
  await createCostItem(partner, project);
  const { periodId } = await markStatementReady(project, partner);
  const query: HistoryQuery = {
    recordType: 'statement',
    recordId: `${periodId}/${partner.orgId}`,
  };
  const periodQuery: HistoryQuery = { recordType: 'period', recordId: periodId };
  return { project, coordinator, partner, periodId, query, periodQuery };
}

it('tells a partner why its statement became a draft', async () => {
  const { project, partner, query } = await setUpReadyStatement();
  await createCostItem(partner, project);
  expect((await getHistory(partner, query)).items[0]).toMatchObject({
    actorName: 'Piet Smit',
    comment: 'A cost was added.',
  });
});

it("shows the coordinator neither a partner's people nor its reasons", async () => {
  const { project, coordinator, partner, query } = await setUpReadyStatement();
  await createCostItem(partner, project);
  expect((await getHistory(coordinator, query)).items).toMatchObject([
    { actorName: 'Brenholt', comment: null },
    { actorName: 'Brenholt', title: 'Statement marked ready' },
  ]);
});

it("shows a partner the coordinator's comment", async () => {
  const { project, coordinator, partner, query } = await setUpReadyStatement();
  const path = `${getStatementPath(project, partner.orgId)}/return`;
  await coordinator.client.post(path).send({ comment: 'Check it.' }).expect(200);
  expect((await getHistory(partner, query)).items[0]).toMatchObject({
    actorName: 'The coordinator',
    comment: 'Check it.',
  });
});

it("lists a period's submission after its statements", async () => {
  const { project, coordinator, periodQuery } = await setUpReadyStatement();
  await submitPeriod(project, coordinator);
  expect((await getHistory(coordinator, periodQuery)).items).toMatchObject([
    {
      changes: [
        { label: 'Status', oldValue: 'In review', newValue: 'Submitted' },
        { label: 'Total costs', newValue: '€1,250.00' },
        { label: 'Version', newValue: '1' },
        { label: 'Left out', newValue: 'Nordvik' },
      ],
    },
    { title: 'Statement marked ready' },
  ]);
});

it('gives the reason for a reopening', async () => {
  const { project, coordinator, periodId, periodQuery } = await setUpReadyStatement();
  await submitPeriod(project, coordinator);
  const reason = 'The Commission sent it back.';
  await coordinator.client.post(`/periods/${periodId}/reopen`).send({ reason }).expect(200);
  expect((await getHistory(coordinator, periodQuery)).items[0]).toMatchObject({
    title: 'Period reopened',
    comment: 'The Commission sent it back.',
    changes: [{ label: 'Status', oldValue: 'Submitted' }],
  });
});

async function setUpAdjustment() {
  const { project, coordinator, partner } = await setUpReadyStatement();
  await submitPeriod(project, coordinator);
  await createAdjustment(project, partner, {
    amounts: { travel: '-100' },
    explanation: 'A refund.',
  });
  const recordId = `${project.periods[1]?.id}/${partner.orgId}`;
  const query: HistoryQuery = { recordType: 'statement', recordId };
  return { coordinator, partner, query };
}

it('shows a partner its adjustment', async () => {
  const { partner, query } = await setUpAdjustment();
  expect((await getHistory(partner, query)).items[0]?.changes).toMatchObject([
    { label: 'For period', newValue: '1' },
    { label: 'Travel', newValue: '-€100.00' },
    { label: 'Indirect costs', newValue: '-€25.00' },
    { label: 'Total', newValue: '-€125.00' },
    { label: 'Explanation', newValue: 'A refund.' },
  ]);
});

it("hides a partner's adjustment from the coordinator", async () => {
  const { coordinator, query } = await setUpAdjustment();
  expect((await getHistory(coordinator, query)).items).toEqual([]);
});

it("refuses a partner the period and another partner's statement", async () => {
  const { project, query, periodQuery } = await setUpReadyStatement();
  const otherPartner = await createPartnerAdministrator(project, 'Tatra');
  await sendHistoryRequest(otherPartner, query).expect(403);
  await sendHistoryRequest(otherPartner, periodQuery).expect(403);
});
