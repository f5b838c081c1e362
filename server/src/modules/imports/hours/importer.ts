import { randomUUID } from 'node:crypto';
import { listProjectMonths } from '../../../calendar';
import { acquireLocks } from '../../../database/locks';
import type { Queryable } from '../../../database/query';
import { listGroups } from '../../../groupBy';
import type { RequestContext } from '../../../http/context';
import { NotFoundError } from '../../../http/errors';
import type { ProjectMembership } from '../../access/queries';
import { requireProjectRole } from '../../access/service';
import { appendAuditEvents } from '../../audit/auditLog';
import { selectTeam } from '../../partners/teamQueries';
import { findProjectCalendar } from '../../projects/queries';
import { selectTimesheets, upsertTimesheets } from '../../timesheets/queries';
import { createAuditEvent, findRecord } from '../../timesheets/records';
import { selectWorkPackages } from '../../workPackages/queries';
import { flatMapInBatches } from '../batches';
import type { Importer } from '../importer';
import { createPersonReader, hasPersonColumn, type Person } from '../reading/people';
import type { Table } from '../reading/table';
import type { HoursParams } from '../schemas';
import { checkMonthPlans } from './checks';
import { listChanges, planMonth, type MonthPlan } from './plan';
import { OWN_HOURS_LAYOUT, readHoursRows, TEAM_HOURS_LAYOUT, type HoursRow } from './rows';

const HOURS_HEADERS = ['Date', 'Work package', 'Hours'];

function createHoursPersonReader(table: Table, people: readonly Person[], isTeam: boolean) {
  if (!isTeam && !hasPersonColumn(table)) {
    return () => people[0];
  }
  return createPersonReader(table, people, (text) =>
    isTeam
      ? `${text} is not on your team in this project. Add them to it, correct the row or delete it.`
      : `${text} is not your name or address in Consorta. Delete other people’s rows or, if all the hours are yours, the name and email columns.`,
  );
}

async function planMonths(database: Queryable, actor: ProjectMembership, rows: HoursRow[]) {
  const months = listGroups(rows, ({ person, month }) => `${person.userId}/${month.key}`).map(
    (monthRows) => ({
      userId: monthRows[0].person.userId,
      month: monthRows[0].month.key,
      monthRows,
    }),
  );
  const timesheets = await selectTimesheets(database, actor, months);
  return flatMapInBatches(months, (month) =>
    planMonth(findRecord(timesheets, month), month.monthRows),
  );
}

/** Only drafts and returned months change. They count in no statement, so none is invalidated. */
async function writeMonths(context: RequestContext, actor: ProjectMembership, plans: MonthPlan[]) {
  await upsertTimesheets(
    context.database,
    actor,
    plans.map(({ record, entries }) => ({
      ...record,
      id: record.id ?? randomUUID(),
      version: record.version + 1,
      entries,
    })),
  );
  await appendAuditEvents(
    context,
    plans.map(({ record, entries }) =>
      createAuditEvent(actor, record, {
        action: record.id === null ? 'created' : 'updated',
        oldValues: { entries: record.entries },
        newValues: { entries, isImported: true },
      }),
    ),
  );
}

export async function createHoursImporter(
  requestContext: RequestContext,
  { projectId, scope }: HoursParams,
): Promise<Importer> {
  const isTeam = scope === 'team';
  const actor = await requireProjectRole(
    requestContext,
    projectId,
    isTeam ? 'partnerAdmin' : 'staff',
  );
  const selectPeople = async (database: Queryable) =>
    (await selectTeam(database, projectId, actor.orgId)).filter(
      ({ userId }) => isTeam || userId === actor.userId,
    );

  return {
    layout: isTeam ? TEAM_HOURS_LAYOUT : OWN_HOURS_LAYOUT,
    dateField: 'date',

    async createTemplate({ database }) {
      const workPackages = await selectWorkPackages(database, projectId);
      const rows = workPackages.map(({ number, title }) => ['', `WP${number} ${title}`, '']);
      if (!isTeam) {
        return { title: 'Hours', headers: HOURS_HEADERS, rows };
      }
      return {
        title: 'Team hours',
        headers: ['Name', 'Email', ...HOURS_HEADERS],
        rows: (await selectPeople(database)).flatMap(({ displayName, email }) =>
          rows.map((cells) => [displayName, email, ...cells]),
        ),
      };
    },

    async createPlan(context, table, { dateOrder, shouldLock }) {
      const { database } = context;
      const people = await selectPeople(database);
      if (shouldLock) {
        const userIds = people.map(({ userId }) => userId);
        await acquireLocks(database, { sharedProjectIds: [projectId], userIds });
      }
      const project = await findProjectCalendar(database, projectId);
      if (!project) {
        throw new NotFoundError('project');
      }
      const rows = await readHoursRows(table, {
        project: { ...project, workPackages: await selectWorkPackages(database, projectId) },
        months: listProjectMonths(project.startDate, project.durationMonths),
        dateOrder,
        readPerson: createHoursPersonReader(table, people, isTeam),
      });
      const plans = await planMonths(database, actor, rows);
      const changedPlans = plans.filter(({ days }) => days.some((day) => day.isChanged));
      await checkMonthPlans(database, actor.orgId, table, changedPlans);
      return {
        changes: await flatMapInBatches(plans, listChanges),
        applyChanges: () => writeMonths(context, actor, changedPlans),
      };
    },
  };
}
