import { describe, expect, it } from 'vitest';
import {
  createPartnerAdministrator,
  createStaffMember,
  lockPeriod,
} from '../../../test/factories/projects';
import { getStatement, markStatementReady } from '../../../test/factories/reports';
import {
  createApprovedReport,
  createDraftReport,
  createExpenseItem,
  createSubmittedReport,
  createTrip,
  sendReport,
  sendReportAction,
  sendTripUpdate,
  setUpTrip,
} from '../../../test/factories/trips';
import { pool } from '../../../test/testServer';

async function setUpRemovedTraveller() {
  const { coordinator, traveller, trip } = await setUpTrip();
  const report = await createDraftReport(trip, traveller);
  await sendTripUpdate(coordinator, trip, { travellerIds: [coordinator.id] }).expect(200);
  return { traveller, report, path: `/expense-reports/${report.id}` };
}

describe('the traveller rule', () => {
  it('refuses an administrator who did not travel', async () => {
    const { coordinator, trip } = await setUpTrip();
    const response = await sendReport(trip, coordinator);
    expect([response.status, response.body.code]).toEqual([403, 'NOT_TRAVELLER']);
  });

  it('holds in the database for a new row', async () => {
    const { coordinator, trip } = await setUpTrip();
    const sql = 'INSERT INTO expense_reports (trip_id, filed_by) VALUES ($1, $2)';
    await expect(pool.query(sql, [trip.id, coordinator.id])).rejects.toThrow('not a traveller');
  });

  it.each([
    "UPDATE expense_reports SET status = 'submitted' WHERE id = $1",
    'UPDATE expense_items SET amount = 1 WHERE report_id = $1',
  ])("holds in the database for a removed traveller's draft: %s", async (sql) => {
    const { report } = await setUpRemovedTraveller();
    await expect(pool.query(sql, [report.id])).rejects.toThrow('not a traveller');
  });

  it('keeps a traveller with a submitted report on the trip in the database', async () => {
    const { traveller, trip } = await setUpTrip();
    await createSubmittedReport(trip, traveller);
    const deletion = pool.query('DELETE FROM trip_travellers WHERE trip_id = $1', [trip.id]);
    await expect(deletion).rejects.toThrow('Traveller has a filed report');
  });

  it("keeps a removed traveller's draft and marks it as blocked", async () => {
    const { traveller, path } = await setUpRemovedTraveller();
    expect((await traveller.client.get(path)).body.isBlocked).toBe(true);
  });

  it('refuses to submit a blocked draft', async () => {
    const { traveller, report } = await setUpRemovedTraveller();
    expect((await sendReportAction(traveller, report, 'submit')).status).toBe(403);
  });

  it('lets a removed traveller delete their draft', async () => {
    const { traveller, path } = await setUpRemovedTraveller();
    expect((await traveller.client.delete(path)).status).toBe(204);
  });

  it('lets only one of a concurrent removal and submission succeed', async () => {
    const { coordinator, traveller, trip } = await setUpTrip();
    const report = await createDraftReport(trip, traveller);
    const responses = await Promise.all([
      sendTripUpdate(coordinator, trip, { travellerIds: [coordinator.id] }),
      sendReportAction(traveller, report, 'submit'),
    ]);
    expect([
      [200, 403],
      [422, 200],
    ]).toContainEqual(responses.map((response) => response.status));
  });
});

describe('drafting', () => {
  it('rounds the total once', async () => {
    const { traveller, trip } = await setUpTrip();
    const item = createExpenseItem({ amount: '10', currency: 'SEK', fxRate: '0.0875' });
    expect((await createDraftReport(trip, traveller, [item, item])).totalEur).toBe('1.75');
  });

  it.each([undefined, '0'])('refuses the rate %s for another currency', async (fxRate) => {
    const { traveller, trip } = await setUpTrip();
    const items = [createExpenseItem({ currency: 'SEK', fxRate })];
    const response = await sendReport(trip, traveller, items);
    expect(Object.keys(response.body.fieldErrors)).toEqual(['items.0.fxRate']);
  });

  it('allows one report per traveller and trip', async () => {
    const { traveller, trip } = await setUpTrip();
    await createDraftReport(trip, traveller);
    expect((await sendReport(trip, traveller)).status).toBe(409);
  });

  it('refuses a stale version', async () => {
    const { traveller, trip } = await setUpTrip();
    const { id } = await createDraftReport(trip, traveller);
    const request = traveller.client.put(`/expense-reports/${id}`).send({ items: [], version: 0 });
    expect((await request).status).toBe(409);
  });

  it('refuses to submit a report without items', async () => {
    const { traveller, trip } = await setUpTrip();
    const response = await sendReportAction(
      traveller,
      await createDraftReport(trip, traveller, []),
      'submit',
    );
    expect(response.body.code).toBe('EXPENSE_REPORT_EMPTY');
  });

  it.each(['put', 'delete'] as const)('refuses %s once it is submitted', async (method) => {
    const { traveller, trip } = await setUpTrip();
    const report = await createSubmittedReport(trip, traveller);
    const response = await traveller.client[method](`/expense-reports/${report.id}`).send(report);
    expect(response.body.code).toBe('INVALID_STATUS');
  });

  it("does not let an administrator change a traveller's draft", async () => {
    const { coordinator, traveller, trip } = await setUpTrip();
    const report = await createDraftReport(trip, traveller);
    const response = await coordinator.client.put(`/expense-reports/${report.id}`).send(report);
    expect(response.status).toBe(403);
  });
});

describe('reviewing', () => {
  it('lets a returned report be edited and submitted again', async () => {
    const { coordinator, traveller, trip } = await setUpTrip();
    const report = await createSubmittedReport(trip, traveller);
    const { body: returned } = await sendReportAction(coordinator, report, 'return');
    const { body: edited } = await traveller.client
      .put(`/expense-reports/${report.id}`)
      .send({ items: [createExpenseItem({ amount: '80' })], version: returned.version });
    const response = await sendReportAction(traveller, edited, 'submit');
    expect(response.body).toMatchObject({ status: 'submitted', totalEur: '80.00', comment: '' });
  });

  it('records the approval of a sole approver as self-approved', async () => {
    const { coordinator, project } = await setUpTrip();
    const trip = await createTrip(project, coordinator);
    expect((await createApprovedReport(trip, coordinator, coordinator)).isSelfApproved).toBe(true);
  });

  it('refuses self-approval while there is another approver', async () => {
    const { coordinator, project } = await setUpTrip();
    await createStaffMember(project, coordinator, { canApprove: true });
    const report = await createSubmittedReport(await createTrip(project, coordinator), coordinator);
    const response = await sendReportAction(coordinator, report, 'approve');
    expect(response.body.code).toBe('SELF_APPROVAL');
  });

  it('puts a ready statement back to draft with the approved amount in line C.1', async () => {
    const { coordinator, project, traveller, trip } = await setUpTrip();
    await markStatementReady(project, coordinator);
    await createApprovedReport(trip, traveller, coordinator);
    expect(await getStatement(project, coordinator)).toMatchObject({
      status: 'draft',
      travelEur: '100.00',
    });
  });

  it('refuses approval in a submitted period', async () => {
    const { coordinator, project, traveller, trip } = await setUpTrip();
    const report = await createSubmittedReport(trip, traveller);
    await lockPeriod(project);
    const response = await sendReportAction(coordinator, report, 'approve');
    expect(response.body.code).toBe('PERIOD_LOCKED');
  });

  it("lists only the organisation's own submitted reports as pending", async () => {
    const { coordinator, project, traveller, trip } = await setUpTrip();
    const partner = await createPartnerAdministrator(project);
    await createSubmittedReport(await createTrip(project, partner), partner);
    await createDraftReport(await createTrip(project, traveller), traveller);
    const { id } = await createSubmittedReport(trip, traveller);
    const response = await coordinator.client.get(
      `/projects/${project.id}/pending-expense-reports`,
    );
    expect(response.body.items).toMatchObject([{ id, filerName: 'Jonas Weber' }]);
  });

  it("keeps a partner's report from the coordinator", async () => {
    const { coordinator, project } = await setUpTrip();
    const partner = await createPartnerAdministrator(project);
    const report = await createSubmittedReport(await createTrip(project, partner), partner);
    await coordinator.client.get(`/expense-reports/${report.id}`).expect(403);
  });

  it('keeps a report from a colleague who does not approve', async () => {
    const { coordinator, project, traveller, trip } = await setUpTrip();
    const report = await createSubmittedReport(trip, traveller);
    const colleague = await createStaffMember(project, coordinator);
    await colleague.client.get(`/expense-reports/${report.id}`).expect(403);
  });
});
