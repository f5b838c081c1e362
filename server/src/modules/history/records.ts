import { z } from 'zod';
import { formatCalendarMonth } from '../../calendar';
import type { RequestContext } from '../../http/context';
import { NotFoundError } from '../../http/errors';
import { idSchema, monthKeySchema } from '../../http/schemas';
import { requireAdministrator, requireMember } from '../access/service';
import { getCostItem } from '../costItems/service';
import { getReport } from '../expenseReports/reportAccess';
import { findMember } from '../members/queries';
import { requirePeriod, requirePeriodRole } from '../statements/guards';
import { getStatement } from '../statements/service';
import { getTimesheet } from '../timesheets/service';
import { requireTripAccess } from '../trips/tripAccess';
import { PAY_ENTITY_TYPES, STATEMENT_ENTITY_TYPES, type EventFilter } from './queries';
import type { HistoryQuery } from './schemas';

interface HistoryRecord extends EventFilter {
  name: string;
  projectId?: string;
}

/** Refuses a user who may not read the record, by the same check that reading it applies. */
type RecordLoader = (context: RequestContext, recordId: string) => Promise<HistoryRecord>;

const singleIdSchema = z.tuple([idSchema]);
const idPairSchema = z.tuple([idSchema, idSchema]);
const timesheetIdSchema = z.tuple([idSchema, idSchema, monthKeySchema]);

function parseRecordId<Parts>(schema: z.ZodType<Parts>, recordId: string): Parts {
  const { data: parts } = schema.safeParse(recordId.split('/'));
  if (!parts) {
    throw new NotFoundError('record');
  }
  return parts;
}

export const RECORD_LOADERS: Record<HistoryQuery['recordType'], RecordLoader> = {
  async timesheet(context, recordId) {
    const [projectId, userId, month] = parseRecordId(timesheetIdSchema, recordId);
    const { displayName } = await getTimesheet(context, { projectId, userId, month });
    return {
      name: `${displayName} · ${formatCalendarMonth(month)} timesheet`,
      projectId,
      entityTypes: ['timesheet'],
      entityIdPrefix: `${projectId}/${userId}/${month}`,
      // The person may have had the same month at another partner.
      orgId: requireMember(context),
    };
  },

  async expenseReport(context, recordId) {
    const [reportId] = parseRecordId(singleIdSchema, recordId);
    const { trip } = await requireTripAccess(context, (await getReport(context, reportId)).tripId);
    return {
      name: `Expense report · ${trip.destination}`,
      entityTypes: ['expenseReport'],
      entityIdPrefix: reportId,
      isIdReusable: true,
    };
  },

  async costItem(context, recordId) {
    const [costItemId] = parseRecordId(singleIdSchema, recordId);
    const { description, projectId } = await getCostItem(context, costItemId);
    return { name: description, projectId, entityTypes: ['costItem'], entityIdPrefix: costItemId };
  },

  async pay(context, recordId) {
    const [orgId, userId] = parseRecordId(idPairSchema, recordId);
    const requireAccess = userId === context.user.id ? requireMember : requireAdministrator;
    const member = await findMember(context.database, requireAccess(context, orgId), userId);
    if (!member) {
      throw new NotFoundError('person');
    }
    return {
      name: `${member.displayName} · personnel costs`,
      entityTypes: PAY_ENTITY_TYPES,
      entityIdPrefix: `${orgId}/${userId}`,
    };
  },

  async statement(context, recordId) {
    const [periodId, orgId] = parseRecordId(idPairSchema, recordId);
    const { orgShortName } = await getStatement(context, { periodId, orgId });
    const { index, projectId } = await requirePeriod(context, periodId);
    return {
      name: `${orgShortName} · period ${index} statement`,
      projectId,
      // An adjustment's explanation can name people and their pay.
      entityTypes: orgId === context.user.orgId ? STATEMENT_ENTITY_TYPES : ['statement'],
      entityIdPrefix: `${periodId}/${orgId}`,
    };
  },

  async period(context, recordId) {
    const [periodId] = parseRecordId(singleIdSchema, recordId);
    const { period } = await requirePeriodRole(context, periodId, 'coordinator');
    return {
      name: `Period ${period.index} report`,
      projectId: period.projectId,
      entityTypes: ['period', 'statement'],
      entityIdPrefix: periodId,
    };
  },
};
