import { describe, expect, it, onTestFinished } from 'vitest';
import { countQueries } from '../../../test/countQueries';
import { createCostItem, setAnnualCost } from '../../../test/factories/costs';
import { setOutsideDays } from '../../../test/factories/personnel';
import { setUpProject } from '../../../test/factories/projects';
import { getPeriodReport } from '../../../test/factories/reports';
import { createApprovedTimesheet, createEntries } from '../../../test/factories/timesheets';
import { createDraftReport, setUpTrip } from '../../../test/factories/trips';
import { dependencies, pool } from '../../../test/testServer';
import { runInTransaction } from '../../database/transaction';
import { calculateStatementSummaries } from '../statements/loadStatements';
import { invalidateAllSummaries, mergeInputChanges, selectStoredStates } from './queries';
import { refreshSummariesJob } from './refreshSummariesJob';

/** A report of 750.00 that has been read once, so that its summary is stored. */
async function setUpStoredSummary() {
  const { project, coordinator, workPackage } = await setUpProject();
  await setAnnualCost(coordinator, coordinator);
  const entries = createEntries(workPackage, '2026-03-02', 16);
  await createApprovedTimesheet({ project, member: coordinator, approver: coordinator, entries });
  const getReport = () => getPeriodReport(project, coordinator);
  await getReport();
  return { project, coordinator, getReport };
}

async function getStoredTotal(project) {
  const [state] = await selectStoredStates(pool, project.periods[0].id);
  return state.summary?.claim.totalEur;
}

describe('a stored summary', () => {
  it('replaces the queries of the calculation', async () => {
    const { getReport } = await setUpStoredSummary();
    expect(await countQueries(getReport)).toBe(7);
  });

  it('gives the same report as the calculation', async () => {
    const { project, coordinator } = await setUpProject();
    await createCostItem(coordinator, project);
    const calculatedReport = await getPeriodReport(project, coordinator);
    expect(await getPeriodReport(project, coordinator)).toEqual(calculatedReport);
  });

  it('is not used after a rate changes', async () => {
    const { coordinator, getReport } = await setUpStoredSummary();
    await setAnnualCost(coordinator, coordinator, { annualCostEur: '86000.00' });
    expect((await getReport()).totalEur).toBe('1000.00');
  });

  it('is not used after a change that affects only a check', async () => {
    const { coordinator, getReport } = await setUpStoredSummary();
    await setOutsideDays(coordinator, coordinator, '215');
    expect((await getReport()).statements[0].checkCounts.blocking).toBe(1);
  });

  it('is not used after an expense report is drafted', async () => {
    const { project, coordinator, trip, traveller } = await setUpTrip();
    await getPeriodReport(project, coordinator);
    await createDraftReport(trip, traveller);
    const { statements } = await getPeriodReport(project, coordinator);
    expect(statements[0].unapprovedExpenseReportCount).toBe(1);
  });

  it('is not used after a transaction that was open during its calculation commits', async () => {
    const { project, coordinator, getReport } = await setUpStoredSummary();
    const writer = await pool.connect();
    onTestFinished(() => writer.release(true));
    await writer.query('BEGIN');
    await writer.query('UPDATE personnel_cost_entries SET cost_eur = 86000 WHERE org_id = $1', [
      coordinator.orgId,
    ]);
    await createCostItem(coordinator, project);
    await getReport();
    await writer.query('COMMIT');
    expect((await getReport()).totalEur).toBe('2250.00');
  });

  it('stays current when the change counts are merged', async () => {
    const { project } = await setUpStoredSummary();
    await mergeInputChanges(pool);
    expect(await getStoredTotal(project)).toBe('750.00');
  });

  it('is recalculated by the scheduled job after a change', async () => {
    const { project, coordinator } = await setUpStoredSummary();
    await createCostItem(coordinator, project);
    await refreshSummariesJob.run(dependencies);
    expect(await getStoredTotal(project)).toBe('2000.00');
  });

  it('is not used after a process starts', async () => {
    const { project } = await setUpStoredSummary();
    await invalidateAllSummaries(pool);
    expect(await getStoredTotal(project)).toBeUndefined();
  });
});

it('counts changes to every table that the calculation reads, with known exceptions', async () => {
  const { project } = await setUpStoredSummary();
  const { rows } = await runInTransaction(pool, async (database) => {
    await calculateStatementSummaries(database, project.periods[0]);
    return database.query(
      `SELECT relname FROM pg_locks JOIN pg_class ON pg_class.oid = relation
       WHERE pid = pg_backend_pid() AND relkind = 'r' AND relnamespace = 'public'::regnamespace
         AND NOT EXISTS (
           SELECT FROM pg_trigger WHERE tgrelid = relation AND tgname = 'count_input_change'
         )`,
    );
  });
  expect(new Set(rows.map((row) => row.relname))).toEqual(
    new Set([
      // Written only together with a row of timesheets, expense_reports or budget_plans.
      'timesheet_entries',
      'timesheet_totals',
      'expense_items',
      'planned_person_months',
      // Count only once their row of reporting_periods is marked submitted.
      'period_submissions',
      'period_submission_statements',
      'statement_snapshots',
      // Names, files and statuses, which no stored summary contains.
      'attachments',
      'cost_adjustment_attachments',
      'financial_statements',
      'organisation_members',
      'organisations',
      'users',
    ]),
  );
});
