import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createMember, deactivateMember } from '../../../test/factories/accounts';
import {
  createPartnerAdministrator,
  createStaffMember,
  lockPeriod,
  setUpProject,
} from '../../../test/factories/projects';
import {
  createApprovedReport,
  createDraftReport,
  createSubmittedReport,
  createTrip,
  sendTrip,
  sendTripUpdate,
  setUpTrip,
} from '../../../test/factories/trips';
import { pool } from '../../../test/testServer';

describe('creating a trip', () => {
  it('assigns a named colleague to the project', async () => {
    const { coordinator, project } = await setUpProject();
    const colleague = await createMember(coordinator);
    await createTrip(project, coordinator, { travellerIds: [colleague.id] });
    expect((await colleague.client.get(`/projects/${project.id}`)).body.role).toBe('staff');
  });

  it('requires a member of staff to be among the travellers', async () => {
    const { coordinator, project } = await setUpProject();
    const member = await createStaffMember(project, coordinator);
    const response = await sendTrip(project, member, { travellerIds: [coordinator.id] });
    expect(response.body.code).toBe('CREATOR_NOT_TRAVELLER');
  });

  it('refuses a traveller from another organisation', async () => {
    const { coordinator, project } = await setUpProject();
    const partner = await createPartnerAdministrator(project);
    const response = await sendTrip(project, coordinator, { travellerIds: [partner.id] });
    expect(response.body.fieldErrors.travellerIds).toMatch("your organisation's staff");
  });

  it.each([
    ['endDate', { startDate: '2026-10-08' }],
    ['endDate', { startDate: '2025-12-30', endDate: '2025-12-31' }],
    ['endDate', { startDate: '2029-01-01', endDate: '2029-01-02' }],
    ['travellerIds', { travellerIds: [] }],
    ['workPackageId', { workPackageId: randomUUID() }],
  ])('reports an error at %s for %j', async (fieldName, overrides) => {
    const { coordinator, project } = await setUpProject();
    const response = await sendTrip(project, coordinator, overrides);
    expect(Object.keys(response.body.fieldErrors)).toEqual([fieldName]);
  });

  it.each([
    ['2026-12-30', '2027-01-02', 2],
    ['2028-12-30', '2029-01-02', 3],
  ])('counts a trip from %s to %s in period %i', async (startDate, endDate, expectedIndex) => {
    const { trip } = await setUpTrip({ startDate, endDate });
    expect(trip.periodIndex).toBe(expectedIndex);
  });

  it("does not overwrite another organisation's trip with the same ID", async () => {
    const { project, trip } = await setUpTrip();
    const partner = await createPartnerAdministrator(project);
    expect((await sendTrip(project, partner, { id: trip.id })).body.code).toBe('ID_IN_USE');
  });
});

describe('reading trips', () => {
  it("shows a colleague each report's status but not its amount", async () => {
    const { coordinator, project, traveller, trip } = await setUpTrip();
    await createSubmittedReport(trip, traveller);
    const { client } = await createStaffMember(project, coordinator);
    expect((await client.get(`/trips/${trip.id}`)).body).toMatchObject({
      travellers: [{ reportStatus: 'submitted', report: null }],
      ownReport: null,
    });
  });

  it("leaves another organisation's trips out of the list", async () => {
    const { project } = await setUpTrip();
    const { client } = await createPartnerAdministrator(project);
    expect((await client.get(`/projects/${project.id}/trips`)).body.items).toEqual([]);
  });

  it.each(['get', 'put', 'delete'] as const)(
    'forbids %s to another organisation',
    async (method) => {
      const { project, trip } = await setUpTrip();
      const { client } = await createPartnerAdministrator(project);
      expect((await client[method](`/trips/${trip.id}`).send(trip)).status).toBe(403);
    },
  );
});

describe('changing a trip', () => {
  it('does not let a colleague add themselves', async () => {
    const { coordinator, project, traveller, trip } = await setUpTrip();
    const colleague = await createStaffMember(project, coordinator);
    const travellerIds = [traveller.id, colleague.id];
    expect((await sendTripUpdate(colleague, trip, { travellerIds })).status).toBe(403);
  });

  it('refuses a stale version', async () => {
    const { coordinator, trip } = await setUpTrip();
    await sendTripUpdate(coordinator, trip, { purpose: 'Review' }).expect(200);
    expect((await sendTripUpdate(coordinator, trip, { purpose: 'Workshop' })).status).toBe(409);
  });

  it('keeps a traveller who has left the organisation', async () => {
    const { coordinator, traveller, trip } = await setUpTrip();
    await deactivateMember(traveller);
    const response = await sendTripUpdate(coordinator, trip, { purpose: 'Review' });
    expect(response.body.travellerIds).toEqual([traveller.id]);
  });

  it('refuses to remove a traveller with a submitted report', async () => {
    const { coordinator, traveller, trip } = await setUpTrip();
    await createSubmittedReport(trip, traveller);
    const response = await sendTripUpdate(coordinator, trip, { travellerIds: [coordinator.id] });
    expect(response.body.code).toBe('TRAVELLER_HAS_REPORT');
  });

  it('does not let staff move approved costs to another period', async () => {
    const { coordinator, project, traveller } = await setUpTrip();
    const trip = await createTrip(project, traveller);
    await createApprovedReport(trip, traveller, coordinator);
    expect((await sendTripUpdate(traveller, trip, { endDate: '2027-01-02' })).status).toBe(403);
  });

  it('refuses to delete a trip that has a report', async () => {
    const { coordinator, traveller, trip } = await setUpTrip();
    await createDraftReport(trip, traveller);
    const response = await coordinator.client.delete(`/trips/${trip.id}`);
    expect(response.body.code).toBe('TRIP_HAS_REPORTS');
  });

  it('deletes a trip without reports', async () => {
    const { coordinator, trip } = await setUpTrip();
    await coordinator.client.delete(`/trips/${trip.id}`).expect(204);
    expect((await coordinator.client.get(`/trips/${trip.id}`)).status).toBe(404);
  });
});

describe('in a submitted period', () => {
  it('refuses a new trip', async () => {
    const { coordinator, project } = await setUpProject();
    await lockPeriod(project);
    expect((await sendTrip(project, coordinator)).body.code).toBe('PERIOD_LOCKED');
  });

  it.each([
    ['out of', '2026-12-31', '2027-01-01'],
    ['into', '2027-01-01', '2026-12-31'],
  ])('refuses to move a trip %s it', async (_direction, oldEndDate, endDate) => {
    const { coordinator, project, trip } = await setUpTrip({ endDate: oldEndDate });
    await lockPeriod(project);
    expect((await sendTripUpdate(coordinator, trip, { endDate })).body.code).toBe('PERIOD_LOCKED');
  });

  it.each([
    'DELETE FROM trips WHERE id = $1',
    'DELETE FROM trip_travellers WHERE trip_id = $1',
    'UPDATE expense_reports SET total_eur = 1 WHERE trip_id = $1',
    'DELETE FROM expense_items USING expense_reports WHERE id = report_id AND trip_id = $1',
  ])('the database refuses: %s', async (sql) => {
    const { project, traveller, trip } = await setUpTrip();
    await createDraftReport(trip, traveller);
    await lockPeriod(project);
    await expect(pool.query(sql, [trip.id])).rejects.toThrow('Reporting period is locked');
  });
});
