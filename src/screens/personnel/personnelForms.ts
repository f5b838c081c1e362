import { AMOUNT_DECIMAL_PLACES } from '@consorta/domain/currency';
import { getYearRange, MONTHS_PER_YEAR, type DateRange } from '@consorta/domain/dateRange';
import {
  findOverlappingRange,
  validateDateOrder,
  validateHoursPerDay,
  validateWorkingTimeFactor,
} from '@consorta/domain/employmentRules';
import { validateAnnualCost } from '@consorta/domain/personnelCost';
import { HOURS_DECIMAL_PLACES } from '@consorta/domain/timesheetRules';
import { z } from 'zod';
import { addCalendarDays, formatCalendarDate } from '../../lib/calendar';
import { applyRule, createDecimalSchema, percentageSchema } from '../../lib/formSchemas';

type OpenDateRange = { startDate: string; endDate: string | null };

export const CUSTOM_DATES = 'customDates';

export const costSchema = createDecimalSchema(AMOUNT_DECIMAL_PLACES).check(
  applyRule(validateAnnualCost),
);

/** Reports missing dates, dates in the wrong order, or an overlap with one of `otherRanges`. */
function checkRange(
  range: OpenDateRange,
  otherRanges: readonly OpenDateRange[],
  noun: string,
  context: z.RefinementCtx,
  overlapFieldName = 'startDate',
): void {
  const addError = (fieldName: string, message: string) =>
    context.addIssue({ code: 'custom', path: [fieldName], message });
  const emptyFieldNames = (['startDate', 'endDate'] as const).filter((name) => range[name] === '');
  const orderMessage = validateDateOrder(range);
  const overlappingRange = findOverlappingRange(range, otherRanges);
  if (emptyFieldNames.length > 0) {
    emptyFieldNames.forEach((fieldName) => addError(fieldName, 'Choose a date.'));
  } else if (orderMessage) {
    addError('endDate', orderMessage);
  } else if (overlappingRange) {
    const start = formatCalendarDate(overlappingRange.startDate);
    addError(overlapFieldName, `This overlaps the ${noun} from ${start}. Change one of the two.`);
  }
}

export function createEmploymentSchema(otherEmployments: readonly OpenDateRange[]) {
  return z
    .object({
      startDate: z.string(),
      term: z.enum(['openEnded', 'fixed']),
      endDate: z.string(),
      workingTimeFactor: percentageSchema.check(applyRule(validateWorkingTimeFactor)),
      hoursPerDay: createDecimalSchema(HOURS_DECIMAL_PLACES).check(applyRule(validateHoursPerDay)),
    })
    .transform(({ term, endDate, ...fields }, context) => {
      const employment = { ...fields, endDate: term === 'fixed' ? endDate : null };
      checkRange(employment, otherEmployments, 'contract', context);
      return employment;
    });
}

export function createParentalLeaveSchema(otherLeaves: readonly DateRange[]) {
  return z
    .object({ startDate: z.string(), endDate: z.string() })
    .superRefine((leave, context) => checkRange(leave, otherLeaves, 'leave', context));
}

/** The twelve months, then the whole year. */
export function listDatePresets(year: number) {
  const yearRange = getYearRange(year);
  const getMonthStart = (index: number) =>
    index < MONTHS_PER_YEAR
      ? `${year}-${String(index + 1).padStart(2, '0')}-01`
      : `${year + 1}-01-01`;
  const months = Array.from({ length: MONTHS_PER_YEAR }, (_, index) => {
    const range = {
      startDate: getMonthStart(index),
      endDate: addCalendarDays(getMonthStart(index + 1), -1),
    };
    return { value: range.startDate, label: formatCalendarDate(range.startDate, 'MMMM'), range };
  });
  return [...months, { value: 'wholeYear', label: 'The whole year', range: yearRange }];
}

export function createCostEntrySchema(year: number, otherEntries: readonly DateRange[]) {
  return z
    .object({ preset: z.string(), startDate: z.string(), endDate: z.string(), costEur: costSchema })
    .transform(({ preset, ...fields }, context) => {
      const presetRange = listDatePresets(year).find(({ value }) => value === preset)?.range;
      const entry = { ...fields, ...presetRange };
      checkRange(entry, otherEntries, 'costs', context, 'preset');
      return entry;
    });
}
