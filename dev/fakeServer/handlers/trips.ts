import { STATUS_AFTER_ACTION } from '@consorta/domain/approvalStatus';
import { normaliseCurrencyAmount } from '@consorta/domain/currency';
import { sumExpenseItems } from '@consorta/domain/expenseRules';
import { randomUUID } from 'node:crypto';
import type { Schema } from '../../../src/lib/apiContract';
import { Collection } from '../collection';
import { assertVersion, defineHandler, FakeHttpError, type FakeRequest } from '../handler';
import { users } from './accounts';
import { requireAttachedFile } from './attachments';

type User = Schema<'User'>;
type Report = Schema<'ExpenseReportDetail'>;
export type StoredTrip = Omit<Schema<'Trip'>, 'travellers' | 'ownReport'>;

export const trips = new Collection<StoredTrip>();
export const expenseReports = new Collection<Report>();

function findReport(tripId: string, userId: string): Report | undefined {
  return expenseReports
    .listItems()
    .find((report) => report.tripId === tripId && report.filedBy === userId);
}

function toTrip(trip: StoredTrip, user: User): Schema<'Trip'> {
  const ownReport = findReport(trip.id, user.id);
  return {
    ...trip,
    ownReport: ownReport ? { ...ownReport, isBlocked: !trip.travellerIds.includes(user.id) } : null,
    travellers: trip.travellerIds.map((userId) => {
      const report = findReport(trip.id, userId);
      return {
        userId,
        displayName: users.requireItem(userId).displayName,
        reportStatus: report?.status ?? null,
        report: report ? { id: report.id, totalEur: report.totalEur } : null,
      };
    }),
  };
}

export function insertTrip(user: User, projectId: string, input: Schema<'TripInput'>): StoredTrip {
  const { id = randomUUID(), workPackageId = null } = input;
  return trips.saveItem(id, {
    ...input,
    id,
    projectId,
    workPackageId,
    orgId: user.orgId ?? '',
    createdBy: user.id,
    version: 1,
    periodIndex: 1,
    isLocked: false,
    canEdit: true,
  });
}

function buildItems(inputs: Schema<'ExpenseItemInput'>[]) {
  const items = inputs.map(({ description = '', attachmentId = null, ...input }) => ({
    ...input,
    ...normaliseCurrencyAmount(input),
    description,
    attachmentId,
    attachment: attachmentId ? requireAttachedFile(attachmentId) : null,
  }));
  return { items, totalEur: sumExpenseItems(items).totalEur };
}

export function insertReport(user: User, tripId: string, input: Schema<'ExpenseReportInput'>) {
  if (findReport(tripId, user.id)) {
    const message = 'You already have an expense report for this trip.';
    throw new FakeHttpError(409, { code: 'VERSION_CONFLICT', message });
  }
  const { id = randomUUID() } = input;
  return expenseReports.saveItem(id, {
    ...buildItems(input.items),
    id,
    tripId,
    projectId: trips.requireItem(tripId).projectId,
    filedBy: user.id,
    filerName: user.displayName,
    status: 'draft',
    comment: '',
    submittedAt: null,
    reviewedAt: null,
    reviewedBy: null,
    reviewerName: null,
    isSelfApproved: false,
    isBlocked: false,
    canApprove: false,
    version: 1,
  });
}

function updateReport(
  { params, body }: FakeRequest<{ version: number }>,
  changes: Partial<Report>,
) {
  const report = expenseReports.requireItem(params.reportId);
  assertVersion(report, body.version);
  return expenseReports.saveItem(report.id, { ...report, ...changes, version: report.version + 1 });
}

function reviewReport(
  request: FakeRequest<{ version: number; comment?: string }>,
  action: 'approve' | 'return',
) {
  return updateReport(request, {
    status: STATUS_AFTER_ACTION[action],
    comment: request.body.comment ?? '',
    reviewedAt: new Date().toISOString(),
    reviewedBy: request.user.id,
    reviewerName: request.user.displayName,
    canApprove: false,
  });
}

export const tripHandlers = [
  defineHandler('get', '/projects/{projectId}/trips', ({ params, user }) => ({
    items: trips
      .listItems()
      .filter((trip) => trip.projectId === params.projectId)
      .map((trip) => toTrip(trip, user)),
  })),
  defineHandler('post', '/projects/{projectId}/trips', ({ params, user, body }) =>
    toTrip(insertTrip(user, params.projectId ?? '', body), user),
  ),
  defineHandler('get', '/trips/{tripId}', ({ params, user }) =>
    toTrip(trips.requireItem(params.tripId), user),
  ),
  defineHandler('put', '/trips/{tripId}', ({ params, user, body }) => {
    const trip = trips.requireItem(params.tripId);
    assertVersion(trip, body.version);
    const { workPackageId = null } = body;
    const updatedTrip = { ...trip, ...body, workPackageId, version: trip.version + 1 };
    return toTrip(trips.saveItem(trip.id, updatedTrip), user);
  }),
  defineHandler('delete', '/trips/{tripId}', ({ params }) => {
    trips.delete(trips.requireItem(params.tripId).id);
  }),
  defineHandler('get', '/projects/{projectId}/pending-expense-reports', ({ params }) => ({
    items: expenseReports
      .listItems()
      .filter((report) => report.projectId === params.projectId && report.canApprove)
      .map((report) => ({
        ...report,
        destination: trips.requireItem(report.tripId).destination,
        submittedAt: report.submittedAt ?? '',
      })),
  })),
  defineHandler('post', '/trips/{tripId}/expense-reports', ({ params, user, body }) =>
    insertReport(user, params.tripId ?? '', body),
  ),
  defineHandler('get', '/expense-reports/{reportId}', ({ params }) =>
    expenseReports.requireItem(params.reportId),
  ),
  defineHandler('put', '/expense-reports/{reportId}', (request) =>
    updateReport(request, buildItems(request.body.items)),
  ),
  defineHandler('delete', '/expense-reports/{reportId}', ({ params }) => {
    expenseReports.delete(expenseReports.requireItem(params.reportId).id);
  }),
  defineHandler('post', '/expense-reports/{reportId}/submit', (request) =>
    updateReport(request, {
      status: STATUS_AFTER_ACTION.submit,
      comment: '',
      submittedAt: new Date().toISOString(),
    }),
  ),
  defineHandler('post', '/expense-reports/{reportId}/approve', (request) =>
    reviewReport(request, 'approve'),
  ),
  defineHandler('post', '/expense-reports/{reportId}/return', (request) =>
    reviewReport(request, 'return'),
  ),
];
