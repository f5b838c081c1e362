import {
  EXPLANATION_RULE,
  MAX_ADJUSTMENT_DIGITS,
  type AdjustmentAmounts,
} from '@consorta/domain/adjustmentRules';
import { Fraction } from '@consorta/domain/fraction';
import { STATEMENT_CATEGORIES } from '@consorta/domain/statementFigures';
import { z } from 'zod';
import type { Schema } from '../../lib/apiContract';
import { attachedFileSchema } from '../../lib/attachedFile';
import { createDecimalSchema, createTextSchema } from '../../lib/formSchemas';

// A phone's decimal keypad has no minus sign, so each line has a direction and an unsigned amount.

const AMOUNT_LIMIT = `1${'0'.repeat(MAX_ADJUSTMENT_DIGITS)}`;

const lineSchema = z.object({
  category: z.string().pipe(z.enum(STATEMENT_CATEGORIES, 'Choose a line.')),
  direction: z.enum(['add', 'deduct']),
  amount: createDecimalSchema(2).pipe(
    z
      .string()
      .refine((amount) => !Fraction.from(amount).isZero(), 'Enter an amount above 0.')
      .refine(
        (amount) => Fraction.from(amount).isLessThan(AMOUNT_LIMIT),
        `Use at most ${MAX_ADJUSTMENT_DIGITS} digits.`,
      ),
  ),
});

export const linesSchema = z.array(lineSchema).transform((lines, context) => {
  const amounts: AdjustmentAmounts = {};
  lines.forEach(({ category, direction, amount }, index) => {
    if (category in amounts) {
      const message = 'This line is already in the adjustment.';
      context.addIssue({ code: 'custom', message, path: [index, 'category'] });
    }
    amounts[category] = direction === 'deduct' ? `-${amount}` : amount;
  });
  return amounts;
});

export const adjustmentFormSchema = z
  .object({
    adjustedPeriodId: z.string().min(1, 'Choose a period.'),
    lines: linesSchema,
    explanation: createTextSchema(EXPLANATION_RULE),
    attachments: z.array(attachedFileSchema),
  })
  .transform(({ lines, ...values }) => ({ ...values, amounts: lines }));

export type AdjustmentFormValues = z.input<typeof adjustmentFormSchema>;
export type AdjustmentFormOutput = z.output<typeof adjustmentFormSchema>;

type LineValues = z.input<typeof lineSchema>;

export const EMPTY_LINE: LineValues = { category: '', direction: 'add', amount: '' };

function toLineValues(figures: Schema<'StatementFigures'>): LineValues[] {
  return STATEMENT_CATEGORIES.flatMap((category) => {
    const amount = figures[`${category}Eur`];
    const direction = amount.startsWith('-') ? 'deduct' : 'add';
    return Fraction.from(amount).isZero()
      ? []
      : { category, direction, amount: amount.replace('-', '') };
  });
}

export function toAdjustmentFormValues(adjustment: Schema<'CostAdjustment'>): AdjustmentFormValues {
  const { adjustedPeriodId, explanation, attachments, origin, figures } = adjustment;
  const lines = origin === 'manual' ? toLineValues(figures) : [];
  return { adjustedPeriodId, lines, explanation, attachments };
}

/** A proposal's amounts are calculated, so its form has no lines. */
export function getNewAdjustmentValues(
  submittedPeriods: readonly Schema<'ReportingPeriod'>[],
  proposal: Schema<'AdjustmentProposal'> | undefined,
): AdjustmentFormValues {
  const onlyPeriod = submittedPeriods.length === 1 ? submittedPeriods[0] : undefined;
  return {
    adjustedPeriodId: proposal?.adjustedPeriodId ?? onlyPeriod?.id ?? '',
    lines: proposal ? [] : [EMPTY_LINE],
    explanation: '',
    attachments: [],
  };
}
