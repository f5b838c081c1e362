import type { CategoryAmounts } from '@consorta/domain/statementFigures';
import { buildStatement, saveStatement } from '../../dev/fakeServer/handlers/reports';
import type { Schema } from '../../src/lib/apiContract';
import { ORGANISATION } from './accounts';

export const PARTNER_ORGANISATION = {
  id: 'organisation-2',
  legalName: 'Brenholt Systems BV',
  shortName: 'Brenholt',
};

interface Options extends Partial<Schema<'FinancialStatement'>> {
  organisation?: typeof PARTNER_ORGANISATION;
  amounts?: CategoryAmounts;
}

/** By default the signed-in organisation's draft, with 600.00 of personnel: 750.00 in total. */
export function createStatement(
  period: Schema<'ReportingPeriod'>,
  { organisation = ORGANISATION, amounts = { personnel: ['600'] }, ...overrides }: Options = {},
) {
  return saveStatement({ ...buildStatement(period, organisation, amounts), ...overrides });
}
