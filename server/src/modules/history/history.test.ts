import { describe, expect, it } from 'vitest';
import { createAdministrator, type TestMember } from '../../../test/factories/accounts';
import { createCostItem, setAnnualCost } from '../../../test/factories/costs';
import { getHistory, sendHistoryRequest } from '../../../test/factories/history';
import { HALF_TIME, setEmployments } from '../../../test/factories/personnel';
import {
  createPartnerAdministrator,
  createStaffMember,
  setUpProject,
} from '../../../test/factories/projects';
import {
  createDraftTimesheet,
  createEntries,
  createSubmittedTimesheet,
  sendTimesheet,
  sendTimesheetAction,
  setUpTimesheet,
} from '../../../test/factories/timesheets';
import { createDraftReport, createExpenseItem, setUpTrip } from '../../../test/factories/trips';
import { pool, setTime } from '../../../test/testServer';
import type { HistoryQuery } from './schemas';

async function setUpTimesheetHistory() {
  const scenario = await setUpTimesheet();
  const recordId = `${scenario.project.id}/${scenario.member.id}/2026-03`;
  const query: HistoryQuery = { recordType: 'timesheet', recordId };
  return { ...scenario, query };
}

function insertTimesheetEvents(member: TestMember, recordId: string, count: number, values = {}) {
  return pool.query(
    `INSERT INTO audit_events (occurred_at, actor_id, entity_type, entity_id, action, org_id, new_values)
     SELECT now(), $1, 'timesheet', $2, 'submitted', $3, $5 FROM generate_series(1, $4)`,
    [member.id, recordId, member.orgId, count, values],
  );
}

describe('a timesheet', () => {
  it('lists who did what and when, the newest first', async () => {
    const scenario = await setUpTimesheetHistory();
    const submitted = await createSubmittedTimesheet(scenario);
    setTime('2026-10-13T10:00:00.000Z');
    await sendTimesheetAction(scenario.approver, submitted, 'return').expect(200);
    expect((await getHistory(scenario.member, scenario.query)).items).toMatchObject([
      {
        title: 'Returned',
        actorName: 'Marta Lind',
        occurredAt: '2026-10-13T10:00:00.000Z',
        comment: 'Check the first week.',
        changes: [{ label: 'Status', oldValue: 'Submitted', newValue: 'Returned' }],
      },
      { title: 'Submitted', actorName: 'Jonas Weber', comment: null },
      { title: 'Hours entered', actorName: 'Jonas Weber' },
    ]);
  });

  it('shows only the total and the days that changed', async () => {
    const scenario = await setUpTimesheetHistory();
    await createDraftTimesheet(scenario);
    setTime('2026-10-13T10:00:00.000Z');
    const entries = createEntries(scenario.workPackage, '2026-03-16', 12.5);
    await sendTimesheet({ ...scenario, entries }, 1).expect(200);
    expect((await getHistory(scenario.member, scenario.query)).items[0]?.changes).toEqual([
      { label: 'Total', oldValue: '16 h', newValue: '12.5 h' },
      { label: 'Tue 17 Mar · WP1', oldValue: '8 h', newValue: '4.5 h' },
    ]);
  });

  it('combines consecutive saves of one day into their net change', async () => {
    const scenario = await setUpTimesheetHistory();
    await createDraftTimesheet(scenario);
    await sendTimesheet({ ...scenario, entries: scenario.entries.slice(0, 1) }, 1).expect(200);
    expect((await getHistory(scenario.member, scenario.query)).items).toMatchObject([
      {
        saveCount: 2,
        changes: [
          { label: 'Total', oldValue: null, newValue: '8 h' },
          { label: 'Mon 16 Mar · WP1', oldValue: null, newValue: '8 h' },
        ],
      },
    ]);
  });

  it('continues on the next page after 50 events', async () => {
    const { member, query } = await setUpTimesheetHistory();
    await insertTimesheetEvents(member, query.recordId, 52);
    const { nextCursor } = await getHistory(member, query);
    const lastPage = await getHistory(member, { ...query, cursor: String(nextCursor) });
    expect([lastPage.items.length, lastPage.nextCursor]).toEqual([2, null]);
  });

  it('shows a supervisor no stored value outside the allowlist', async () => {
    const { project, member, query } = await setUpTimesheetHistory();
    const supervisor = await createStaffMember(project, member, { canApprove: true });
    await insertTimesheetEvents(member, query.recordId, 1, { dailyRateEur: '300.00' });
    expect((await getHistory(supervisor, query)).items).toMatchObject([{ changes: [] }]);
  });

  it("refuses a colleague and another partner's administrator", async () => {
    const { project, member, query } = await setUpTimesheetHistory();
    await sendHistoryRequest(await createStaffMember(project, member), query).expect(403);
    await sendHistoryRequest(await createPartnerAdministrator(project), query).expect(403);
  });
});

describe('an expense report', () => {
  it('shows the items that changed', async () => {
    const { trip, traveller } = await setUpTrip();
    const meal = createExpenseItem({ category: 'subsistence' });
    const { id, version } = await createDraftReport(trip, traveller, [createExpenseItem(), meal]);
    setTime('2026-10-13T10:00:00.000Z');
    const items = [{ ...meal, currency: 'SEK', fxRate: '0.09' }];
    await traveller.client.put(`/expense-reports/${id}`).send({ items, version }).expect(200);
    const history = await getHistory(traveller, { recordType: 'expenseReport', recordId: id });
    expect(history.items[0]?.changes).toEqual([
      {
        label: 'Subsistence · 5 Oct 2026',
        oldValue: '€100.00, no receipt',
        newValue: '€9.00 (SEK 100.00 × 0.09), no receipt',
      },
      { label: 'Transport · 5 Oct 2026', oldValue: '€100.00, no receipt', newValue: null },
    ]);
  });

  it('refuses a colleague', async () => {
    const { project, trip, traveller } = await setUpTrip();
    const { id } = await createDraftReport(trip, traveller);
    const colleague = await createStaffMember(project, traveller);
    await sendHistoryRequest(colleague, { recordType: 'expenseReport', recordId: id }).expect(403);
  });

  it('omits a deleted report that had the same ID', async () => {
    const first = await setUpTrip();
    const { id } = await createDraftReport(first.trip, first.traveller);
    await first.traveller.client.delete(`/expense-reports/${id}`).expect(204);
    const { trip, traveller } = await setUpTrip();
    const path = `/trips/${trip.id}/expense-reports`;
    await traveller.client.post(path).send({ id, items: [] }).expect(201);
    const history = await getHistory(traveller, { recordType: 'expenseReport', recordId: id });
    expect(history.items).toMatchObject([{ title: 'Report started', changes: [] }]);
  });
});

describe('pay', () => {
  async function setUpPay() {
    const { project, coordinator, member } = await setUpTimesheet();
    await setAnnualCost(coordinator, member);
    const query: HistoryQuery = { recordType: 'pay', recordId: `${member.orgId}/${member.id}` };
    return { project, coordinator, member, query };
  }

  it('shows the person their old and new costs', async () => {
    const { coordinator, member, query } = await setUpPay();
    await setAnnualCost(coordinator, member, { annualCostEur: '70000' });
    expect((await getHistory(member, query)).items[0]?.changes).toMatchObject([
      { oldValue: '€64,500.00', newValue: '€70,000.00' },
    ]);
  });

  it('describes a new contract', async () => {
    const { coordinator, member, query } = await setUpPay();
    await setEmployments(coordinator, member, { items: [HALF_TIME] });
    expect((await getHistory(member, query)).items[0]?.changes).toEqual([
      {
        label: 'Contract from 1 Jan 2020',
        oldValue: null,
        newValue: '50%, 8 h a day, no end date',
      },
    ]);
  });

  it("refuses a supervisor and another organisation's administrator", async () => {
    const { project, member, query } = await setUpPay();
    const supervisor = await createStaffMember(project, member, { canApprove: true });
    await sendHistoryRequest(supervisor, query).expect(403);
    await sendHistoryRequest(await createAdministrator(), query).expect(403);
  });
});

describe('a cost item', () => {
  it('shows the fields that changed', async () => {
    const { project, coordinator } = await setUpProject();
    const item = await createCostItem(coordinator, project);
    const body = { ...item, amount: '900', supplier: 'Voltix' };
    await coordinator.client.put(`/cost-items/${item.id}`).send(body).expect(200);
    const history = await getHistory(coordinator, { recordType: 'costItem', recordId: item.id });
    expect(history.items[0]?.changes).toEqual([
      { label: 'Amount', oldValue: '€1,000.00', newValue: '€900.00' },
      { label: 'Supplier', oldValue: null, newValue: 'Voltix' },
    ]);
  });

  it('is shown to its own administrators only', async () => {
    const { project, coordinator } = await setUpProject();
    const partner = await createPartnerAdministrator(project);
    const { id } = await createCostItem(partner, project);
    await sendHistoryRequest(partner, { recordType: 'costItem', recordId: id }).expect(200);
    await sendHistoryRequest(coordinator, { recordType: 'costItem', recordId: id }).expect(403);
  });
});

it('answers 404 for a malformed record ID', async () => {
  const query: HistoryQuery = { recordType: 'statement', recordId: 'undefined' };
  await sendHistoryRequest(await createAdministrator(), query).expect(404);
});
