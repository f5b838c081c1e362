import { getDefaultPeriodEndMonths, validatePeriodEndMonths } from '@consorta/domain/projectRules';
import { getMonthKey, getProjectMonth, getToday, listProjectMonths } from '../../calendar';
import { acquireLocks } from '../../database/locks';
import type { Queryable } from '../../database/query';
import type { RequestContext } from '../../http/context';
import { NotFoundError, RuleError } from '../../http/errors';
import { requireAdministrator, requireProjectRole } from '../access/service';
import { appendAuditEvent } from '../audit/auditLog';
import * as queries from './queries';
import type { Project, ProjectInput, ProjectPlan, ReportingPeriod } from './schemas';

function toProject(row: queries.ProjectRow, allPeriods: readonly ReportingPeriod[]): Project {
  const periods = allPeriods.filter((period) => period.projectId === row.id);
  return {
    ...row,
    endDate: getProjectMonth(row.startDate, row.durationMonths).endDate,
    periodEndMonths: periods.map((period) => period.endMonth),
    periods,
    months: listProjectMonths(row.startDate, row.durationMonths),
  };
}

export function toProjectPlan(input: ProjectInput, now: Date): ProjectPlan {
  const {
    title = '',
    startDate = `${getMonthKey(getToday(now))}-01`,
    periodEndMonths = getDefaultPeriodEndMonths(input.durationMonths),
  } = input;
  const message = validatePeriodEndMonths(periodEndMonths, input.durationMonths);
  if (message) {
    throw new RuleError('INVALID_INPUT', message, 'periodEndMonths');
  }
  return { ...input, title, startDate, periodEndMonths };
}

export async function listProjects({
  database,
  user,
}: {
  database: Queryable;
  user: { id: string };
}): Promise<Project[]> {
  const rows = await queries.selectProjectsOfUser(database, user.id);
  const periods = await queries.selectPeriods(
    database,
    rows.map((row) => row.id),
  );
  return rows.map((row) => toProject(row, periods));
}

export async function listPeriods(
  context: RequestContext,
  projectId: string,
): Promise<ReportingPeriod[]> {
  await requireProjectRole(context, projectId, 'staff');
  return queries.selectPeriods(context.database, [projectId]);
}

export async function getProject(context: RequestContext, projectId: string): Promise<Project> {
  const periods = await listPeriods(context, projectId);
  const [row] = await queries.selectProjectsOfUser(context.database, context.user.id, projectId);
  if (!row) {
    throw new NotFoundError('project');
  }
  return toProject(row, periods);
}

export async function createProject(
  context: RequestContext,
  input: ProjectInput,
): Promise<Project> {
  const { database, user, now } = context;
  const orgId = requireAdministrator(context);
  const plan = toProjectPlan(input, now);
  await acquireLocks(database, { orgIds: [orgId] });

  const { id: projectId } = await queries.insertProject(database, plan, orgId, user.id);
  await queries.replacePeriods(database, projectId, plan);
  await appendAuditEvent(context, {
    entityType: 'project',
    entityId: projectId,
    action: 'created',
    projectId,
    orgId,
    newValues: plan,
  });
  return getProject(context, projectId);
}
