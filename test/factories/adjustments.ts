import { calculateStatementFigures } from '@consorta/domain/statementFigures';
import type { Schema } from '../../src/lib/apiContract';
import { ORGANISATION } from './accounts';

type Period = Schema<'ReportingPeriod'>;

/** 750.00 was claimed, and today's records give 775.00. */
export function buildProposal(adjustedPeriod: Period): Schema<'AdjustmentProposal'> {
  return {
    adjustedPeriodId: adjustedPeriod.id,
    adjustedPeriodIndex: adjustedPeriod.index,
    claimed: calculateStatementFigures({ personnel: ['600'] }),
    recalculated: calculateStatementFigures({ personnel: ['620'] }),
    figures: calculateStatementFigures({ personnel: ['20'] }),
    blockingCheck: null,
  };
}

/** By default a manual deduction of 100.00 of travel. */
export function buildAdjustment(
  period: Period,
  adjustedPeriod: Period,
  overrides: Partial<Schema<'CostAdjustment'>> = {},
): Schema<'CostAdjustment'> {
  return {
    id: 'adjustment-1',
    projectId: period.projectId,
    orgId: ORGANISATION.id,
    periodId: period.id,
    adjustedPeriodId: adjustedPeriod.id,
    adjustedPeriodIndex: adjustedPeriod.index,
    origin: 'manual',
    figures: calculateStatementFigures({ travel: ['-100'] }),
    explanation: 'The airline refunded a ticket.',
    attachmentIds: [],
    attachments: [],
    isVoid: false,
    version: 1,
    ...overrides,
  };
}
