import { formatEuros, formatQuantity } from '@consorta/domain/numberFormat';
import { formatRatio } from '@consorta/domain/ratio';
import { z } from 'zod';
import { formatCalendarDate, formatDateRange } from '../../../calendar';
import { createEditActions, type EventFormat, type FormatContext } from './eventFormat';

const rangeSchema = z.object({ startDate: z.string(), endDate: z.string().nullish() });

const valuesSchema = z.object({
  annualCostEur: z.string().optional(),
  costEntries: z.array(rangeSchema.extend({ costEur: z.string() })).default([]),
  employments: z
    .array(rangeSchema.extend({ workingTimeFactor: z.string(), hoursPerDay: z.string() }))
    .default([]),
  parentalLeaves: z.array(rangeSchema).default([]),
  days: z.string().optional(),
});

function formatRange({ startDate, endDate }: z.infer<typeof rangeSchema>): string {
  return endDate
    ? formatDateRange({ startDate, endDate })
    : `From ${formatCalendarDate(startDate)}`;
}

/** The last part of "orgId/userId/year". */
function getEntityYear({ entityId }: FormatContext): string | undefined {
  return entityId.split('/').at(-1);
}

export const personnelRateFormat: EventFormat = {
  actions: createEditActions('Personnel costs'),
  listFields(values, context) {
    const { annualCostEur, costEntries } = valuesSchema.parse(values);
    const year = getEntityYear(context);
    // An entry for the whole year would repeat the total.
    const partialEntries = costEntries.filter(
      ({ startDate, endDate }) => startDate !== `${year}-01-01` || endDate !== `${year}-12-31`,
    );
    return [
      { label: `Costs in ${year}`, value: annualCostEur && formatEuros(annualCostEur) },
      ...partialEntries.map((entry) => ({
        label: formatRange(entry),
        value: formatEuros(entry.costEur),
      })),
    ];
  },
};

export const employmentFormat: EventFormat = {
  actions: createEditActions('Employment'),
  listFields(values) {
    const { employments, parentalLeaves } = valuesSchema.parse(values);
    return [
      ...employments.map(({ startDate, endDate, workingTimeFactor, hoursPerDay }) => ({
        label: `Contract from ${formatCalendarDate(startDate)}`,
        value: [
          formatRatio(workingTimeFactor),
          `${formatQuantity(hoursPerDay)} h a day`,
          endDate ? `until ${formatCalendarDate(endDate)}` : 'no end date',
        ].join(', '),
      })),
      ...parentalLeaves.map((leave) => ({
        key: leave.startDate,
        label: 'Parental leave',
        value: formatRange(leave),
      })),
    ];
  },
};

export const outsideDaysFormat: EventFormat = {
  actions: createEditActions('Days on other EU grants'),
  listFields(values, context) {
    const { days } = valuesSchema.parse(values);
    return [{ label: `Days in ${getEntityYear(context)}`, value: days && formatQuantity(days) }];
  },
};
