import { formatEuros } from '@consorta/domain/numberFormat';
import { z } from 'zod';
import { createStatusField, getReturnComment, type EventFormat } from './eventFormat';

const valuesSchema = z.object({
  totalEur: z.string().optional(),
  reason: z.string().optional(),
  submissionNumber: z.number().optional(),
  excludedOrgIds: z.array(z.string()).default([]),
});

export const statementFormat: EventFormat = {
  actions: {
    markedReady: { kind: 'approved', title: 'Statement marked ready' },
    returned: { kind: 'returned', title: 'Statement returned' },
    invalidated: { kind: 'changed', title: 'Statement back to draft' },
  },
  // The reason for an invalidation describes the partner's own records.
  getComment: (newValues, action, { isOwnRecord }) =>
    getReturnComment(newValues, action) ??
    (isOwnRecord ? valuesSchema.parse(newValues).reason : undefined),
  listFields(values, { ownerName }) {
    const { totalEur } = valuesSchema.parse(values);
    return [
      { ...createStatusField(values), label: ownerName },
      { key: 'total', label: 'Total costs', value: totalEur && formatEuros(totalEur) },
    ];
  },
};

export const periodFormat: EventFormat = {
  actions: {
    submitted: { kind: 'submitted', title: 'Period report submitted' },
    reopened: { kind: 'returned', title: 'Period reopened' },
  },
  getComment: (newValues) => valuesSchema.parse(newValues).reason,
  listFields(values, { names }) {
    const { totalEur, submissionNumber, excludedOrgIds } = valuesSchema.parse(values);
    const excludedNames = excludedOrgIds.map((orgId) => names.get(orgId) ?? 'A former partner');
    return [
      createStatusField(values),
      { label: 'Total costs', value: totalEur && formatEuros(totalEur) },
      // A reopening stores the number without a total. That version is kept, so it is no change.
      { label: 'Version', value: totalEur && submissionNumber?.toString() },
      { label: 'Left out', value: excludedNames.join(', ') },
    ];
  },
};
