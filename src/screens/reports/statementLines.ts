import {
  INDIRECT_COST_PERCENTAGE,
  type LineAmounts,
  type StatementLineKey,
} from '@consorta/domain/statementFigures';

interface StatementLine {
  /** The letter in the Commission's form. */
  code: string;
  title: string;
  colorIndex: number;
  /** How the line is calculated. */
  explanation: string;
  /** Of the model grant agreement. */
  article: string;
}

export const STATEMENT_LINES: Record<StatementLineKey, StatementLine> = {
  personnel: {
    code: 'A',
    title: 'Personnel',
    article: '6.2.A.1',
    colorIndex: 0,
    explanation: 'Days from approved timesheets, times each person’s unrounded daily rate.',
  },
  subcontracting: {
    code: 'B',
    title: 'Subcontracting',
    article: '6.2.B',
    colorIndex: 1,
    explanation:
      'The cost items dated in the period for project tasks that others carry out for you. They add no indirect costs.',
  },
  travel: {
    code: 'C.1',
    title: 'Travel',
    article: '6.2.C.1',
    colorIndex: 2,
    explanation: 'Approved expense reports of trips that ended in the period, and travel invoices.',
  },
  equipment: {
    code: 'C.2',
    title: 'Equipment',
    article: '6.2.C.2',
    colorIndex: 3,
    explanation:
      'The depreciation or rent of equipment for its use on the project in the period. Depreciation is price × months used ÷ useful life × share of use.',
  },
  otherGoods: {
    code: 'C.3',
    title: 'Goods and services',
    article: '6.2.C.3',
    colorIndex: 3,
    explanation:
      'The cost items for other purchases that are dated in the period, such as consumables, events and publications.',
  },
  otherCategory: {
    code: 'D',
    title: 'Other categories',
    article: '6.2.D',
    colorIndex: 5,
    explanation: 'Costs such as financial support to third parties. They add no indirect costs.',
  },
  indirect: {
    code: 'E',
    title: `Indirect, ${INDIRECT_COST_PERCENTAGE}%`,
    article: '6.2.E',
    colorIndex: 4,
    explanation:
      'A flat rate on direct costs, without subcontracting (B) and other categories (D).',
  },
};

export function getLineAmount(figures: LineAmounts, lineKey: StatementLineKey): string {
  return figures[`${lineKey}Eur`];
}
