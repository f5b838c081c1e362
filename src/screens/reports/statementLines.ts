import { INDIRECT_COST_PERCENTAGE, STATEMENT_CATEGORIES } from '@consorta/domain/statementFigures';
import type { Schema } from '../../lib/apiContract';

export const LINE_KEYS = [...STATEMENT_CATEGORIES, 'indirect'] as const;
export type LineKey = (typeof LINE_KEYS)[number];

interface StatementLine {
  /** The letter in the Commission's form. */
  code: string;
  title: string;
  colorIndex: number;
  /** How the line is calculated. */
  explanation: string;
}

export const STATEMENT_LINES: Record<LineKey, StatementLine> = {
  personnel: {
    code: 'A',
    title: 'Personnel',
    colorIndex: 0,
    explanation: 'Days from approved timesheets, times each person’s unrounded daily rate.',
  },
  subcontracting: {
    code: 'B',
    title: 'Subcontracting',
    colorIndex: 1,
    explanation: 'Project tasks that others carry out for you. They add no indirect costs.',
  },
  travel: {
    code: 'C.1',
    title: 'Travel',
    colorIndex: 2,
    explanation: 'Approved expense reports of trips that ended in the period, and travel invoices.',
  },
  equipment: {
    code: 'C.2',
    title: 'Equipment',
    colorIndex: 3,
    explanation: 'The cost of equipment that the project used in the period.',
  },
  otherGoods: {
    code: 'C.3',
    title: 'Goods and services',
    colorIndex: 3,
    explanation: 'Other purchases for the project, such as consumables, events and publications.',
  },
  otherCategory: {
    code: 'D',
    title: 'Other categories',
    colorIndex: 5,
    explanation: 'Costs such as financial support to third parties. They add no indirect costs.',
  },
  indirect: {
    code: 'E',
    title: `Indirect, ${INDIRECT_COST_PERCENTAGE}%`,
    colorIndex: 4,
    explanation:
      'A flat rate on direct costs, without subcontracting (B) and other categories (D).',
  },
};

export function getLineAmount(statement: Schema<'StatementResponse'>, lineKey: LineKey): string {
  return statement[`${lineKey}Eur`];
}
