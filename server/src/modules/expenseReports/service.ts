import { normaliseCurrencyAmount } from '@consorta/domain/currency';
import { randomUUID } from 'node:crypto';
import type { RequestContext } from '../../http/context';
import { ConflictError } from '../../http/errors';
import { assertAttachable } from '../attachments/service';
import { assertClaimsCosts } from '../partners/beneficiaryGuard';
import { lockOpenTrip } from '../trips/tripAccess';
import * as queries from './queries';
import { appendReportEvent, assertTraveller, getReport, lockReport } from './reportAccess';
import type {
  ExpenseItemInput,
  ExpenseItemValues,
  ExpenseReportDetail,
  ReportInput,
  ReportUpdate,
} from './schemas';

function toItemValues(item: ExpenseItemInput): ExpenseItemValues {
  const { category, date, description = '', attachmentId = null } = item;
  return { category, date, description, attachmentId, ...normaliseCurrencyAmount(item) };
}

function listAttachmentIds(items: readonly ExpenseItemValues[]) {
  return items.map((item) => item.attachmentId);
}

export async function createReport(
  context: RequestContext,
  tripId: string,
  { id: reportId = randomUUID(), items: itemInputs }: ReportInput,
): Promise<ExpenseReportDetail> {
  const { database, user } = context;
  const access = await lockOpenTrip(context, tripId);
  assertTraveller(access);
  await assertClaimsCosts(context, access.membership);
  const items = itemInputs.map(toItemValues);
  await assertAttachable(context, listAttachmentIds(items));

  if (!(await queries.insertReport(database, reportId, tripId, user.id))) {
    const message = 'You already have an expense report for this trip.';
    throw new ConflictError('VERSION_CONFLICT', message);
  }
  await queries.replaceItems(database, reportId, items);
  await appendReportEvent(context, access.membership, reportId, {
    action: 'created',
    newValues: { tripId, items },
  });
  return getReport(context, reportId);
}

export async function updateReport(
  context: RequestContext,
  reportId: string,
  input: ReportUpdate,
): Promise<ExpenseReportDetail> {
  const { report, membership } = await lockReport(context, reportId, 'edit', input.version);
  const items = input.items.map(toItemValues);
  await assertAttachable(context, listAttachmentIds(items), listAttachmentIds(report.items));

  await queries.replaceItems(context.database, reportId, items);
  await appendReportEvent(context, membership, reportId, {
    action: 'updated',
    oldValues: { items: report.items.map(toItemValues) },
    newValues: { items },
  });
  return getReport(context, reportId);
}

export async function deleteReport(context: RequestContext, reportId: string): Promise<void> {
  const { report, membership } = await lockReport(context, reportId, 'delete');
  await queries.deleteReport(context.database, reportId);
  await appendReportEvent(context, membership, reportId, {
    action: 'deleted',
    oldValues: { tripId: report.tripId, items: report.items.map(toItemValues) },
  });
}
