import { formatCount } from '@consorta/domain/numberFormat';
import { getToday, getYear } from '../../../calendar';
import { listGroups } from '../../../groupBy';
import type { RequestContext } from '../../../http/context';
import { requireAdministrator } from '../../access/service';
import { selectMembers } from '../../members/queries';
import { lockPersonnelRecords } from '../../personnel/changes';
import { replaceCostEntries } from '../../personnel/costEntryService';
import { pickRecord, selectPersonnelRecords } from '../../personnel/records';
import { flatMapInBatches } from '../batches';
import type { Importer } from '../importer';
import { planYear, type YearPlan } from './plan';
import { PAYROLL_LAYOUT, readPayrollRows } from './rows';

function describeLostCoverage(yearPlans: readonly YearPlan[]): string | undefined {
  const userIds = new Set(
    yearPlans.filter((plan) => plan.losesCoverage).map((plan) => plan.userId),
  );
  return userIds.size > 0
    ? `For ${formatCount(userIds.size, 'person', 'people')}, months replace a figure that covers a longer time. The rest of that time has no cost until you add it.`
    : undefined;
}

export function createPayrollImporter(requestContext: RequestContext, orgId: string): Importer {
  requireAdministrator(requestContext, orgId);
  return {
    layout: PAYROLL_LAYOUT,
    dateField: 'month',

    async createTemplate({ database, now }) {
      const members = await selectMembers(database, orgId);
      return {
        title: 'Payroll',
        headers: ['Name', 'Email', 'Year', 'Month', 'Cost (EUR)'],
        rows: members
          .filter((member) => member.isActive)
          .map(({ displayName, email }) => [displayName, email, getYear(getToday(now)), '', '']),
      };
    },

    async createPlan(context, table, { dateOrder, shouldLock }) {
      const members = await selectMembers(context.database, orgId);
      const rows = await readPayrollRows(table, members, dateOrder);
      const userIds = [...new Set(rows.map(({ person }) => person.userId))];
      const records = shouldLock
        ? await lockPersonnelRecords(context, orgId, userIds)
        : await selectPersonnelRecords(context.database, orgId, userIds);
      const personYears = listGroups(
        rows,
        ({ person, entry }) => `${person.userId}/${getYear(entry.startDate)}`,
      );
      const yearPlans = await flatMapInBatches(personYears, (yearRows) =>
        planYear(table, pickRecord(records, yearRows[0].person.userId), yearRows),
      );
      return {
        changes: yearPlans.flatMap((plan) => plan.changes),
        warning: describeLostCoverage(yearPlans),
        applyChanges: () => replaceCostEntries(context, orgId, yearPlans),
      };
    },
  };
}
