import { Fraction } from '@consorta/domain/fraction';
import { formatCount, formatEuros } from '@consorta/domain/numberFormat';
import { STATEMENT_CATEGORIES } from '@consorta/domain/statementFigures';
import { z } from 'zod';
import { formatCategory } from './costs';
import { createEditActions, type EventFormat } from './eventFormat';

const valuesSchema = z.object({
  figures: z.record(z.string(), z.string()).default({}),
  explanation: z.string().optional(),
  attachmentIds: z.array(z.string()).default([]),
  adjustedPeriodIndex: z.number().optional(),
  reason: z.string().optional(),
});

export const adjustmentFormat: EventFormat = {
  actions: {
    ...createEditActions('Adjustment'),
    voided: { kind: 'deleted', title: 'Adjustment voided' },
  },
  getComment: (newValues) => valuesSchema.parse(newValues).reason,
  listFields(values) {
    const { figures, explanation, attachmentIds, adjustedPeriodIndex } = valuesSchema.parse(values);
    return [
      { label: 'For period', value: adjustedPeriodIndex?.toString() },
      ...[...STATEMENT_CATEGORIES, 'indirect', 'total'].map((line) => {
        const amount = Fraction.from(figures[`${line}Eur`] ?? 0);
        return {
          label: formatCategory(line),
          value: amount.isEqualTo(0) ? null : formatEuros(amount),
        };
      }),
      { label: 'Explanation', value: explanation },
      {
        label: 'Evidence',
        value: attachmentIds.length > 0 ? formatCount(attachmentIds.length, 'file') : null,
        fileId: attachmentIds.toSorted().join(),
      },
    ];
  },
};
