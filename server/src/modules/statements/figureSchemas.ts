import { z } from 'zod';
import { decimalSchema, idSchema } from '../../http/schemas';

// What statements, period reports and adjustments share.

export const statementFiguresSchema = z
  .object({
    personnelEur: decimalSchema.describe('A'),
    subcontractingEur: decimalSchema.describe('B'),
    travelEur: decimalSchema.describe('C.1'),
    equipmentEur: decimalSchema.describe('C.2'),
    otherGoodsEur: decimalSchema.describe('C.3'),
    otherEur: decimalSchema.describe('C.2 + C.3'),
    otherCategoryEur: decimalSchema.describe('D'),
    directEur: decimalSchema.describe('A to D'),
    indirectBaseEur: decimalSchema.describe('A + C.1 + C.2 + C.3'),
    indirectEur: decimalSchema.describe('E'),
    totalEur: decimalSchema.describe('A to E'),
  })
  .meta({ id: 'StatementFigures' });

export function createSignedEuroSchema(maxIntegerDigits: number) {
  return z.string().regex(new RegExp(`^-?(0|[1-9]\\d{0,${maxIntegerDigits - 1}})(\\.\\d{1,2})?$`), {
    error: `Enter a number with at most ${maxIntegerDigits} digits and 2 decimals.`,
    abort: true,
  });
}

/** Signed, because adjustments can outweigh a period's own costs. */
export const expectedTotalSchema = createSignedEuroSchema(30).describe(
  'The total that the user saw',
);

export const periodParamsSchema = z.object({ periodId: idSchema });
