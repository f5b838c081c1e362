import {
  INDIRECT_COST_PERCENTAGE,
  type StatementCategory,
  type StatementFigures,
  type StatementLineKey,
} from '@consorta/domain/statementFigures';

/** The rows of the statement screen, on which `other` combines C.2 and C.3. */
export const ROW_KEYS = [
  'personnel',
  'subcontracting',
  'travel',
  'other',
  'otherCategory',
  'indirect',
] as const;
export type RowKey = (typeof ROW_KEYS)[number];
export type DirectRowKey = Exclude<RowKey, 'indirect'>;

export type LineKey = StatementLineKey | RowKey;

interface StatementLine {
  /** The letter in the Commission's form. */
  code: string;
  title: string;
  colorIndex: number;
}

export const STATEMENT_LINES: Record<LineKey, StatementLine> = {
  personnel: { code: 'A', title: 'Personnel', colorIndex: 0 },
  subcontracting: { code: 'B', title: 'Subcontracting', colorIndex: 1 },
  travel: { code: 'C.1', title: 'Travel', colorIndex: 2 },
  equipment: { code: 'C.2', title: 'Equipment', colorIndex: 3 },
  otherGoods: { code: 'C.3', title: 'Goods and services', colorIndex: 3 },
  other: { code: 'C.2–3', title: 'Other direct costs', colorIndex: 3 },
  otherCategory: { code: 'D', title: 'Other categories', colorIndex: 5 },
  indirect: { code: 'E', title: `Indirect, ${INDIRECT_COST_PERCENTAGE}%`, colorIndex: 4 },
};

/** How each row is calculated, and its article in the model grant agreement. */
export const ROW_EXPLANATIONS: Record<RowKey, { explanation: string; article: string }> = {
  personnel: {
    article: '6.2.A.1',
    explanation: 'Days from approved timesheets, times each person’s unrounded daily rate.',
  },
  subcontracting: {
    article: '6.2.B',
    explanation:
      'The cost items dated in the period for project tasks that others carry out for you. They add no indirect costs.',
  },
  travel: {
    article: '6.2.C.1',
    explanation: 'Approved expense reports of trips that ended in the period, and travel invoices.',
  },
  other: {
    article: '6.2.C',
    explanation:
      'Goods and services dated in the period, and the rent or depreciation of equipment. Depreciation is price × months used ÷ useful life × share of use.',
  },
  otherCategory: {
    article: '6.2.D',
    explanation: 'Costs such as financial support to third parties. They add no indirect costs.',
  },
  indirect: {
    article: '6.2.E',
    explanation:
      'A flat rate on direct costs, without subcontracting (B) and other categories (D).',
  },
};

export function listRowCategories(rowKey: DirectRowKey): StatementCategory[] {
  return rowKey === 'other' ? ['equipment', 'otherGoods'] : [rowKey];
}

export function getLineAmount(figures: StatementFigures, lineKey: LineKey): string {
  return figures[`${lineKey}Eur`];
}
