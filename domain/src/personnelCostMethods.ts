import {
  containsDate,
  getYearRange,
  intersectRanges,
  listCoveredRanges,
  listYears,
  type DateRange,
} from './dateRange';
import { Fraction } from './fraction';
import { calculateDailyRate } from './personnelCost';
import {
  isSplitRequired,
  proposeCostEntrySplit,
  sumCosts,
  sumCostsInPeriod,
  type PersonnelCostEntry,
} from './personnelCostEntries';
import {
  calculateMaxDeclarableDays,
  convertHoursToDays,
  findEmployment,
  roundToHalfDay,
  type DatedHours,
  type WorkingTime,
} from './workingTime';

export const PERSONNEL_COST_METHODS = ['annual', 'reportingPeriod'] as const;
export type PersonnelCostMethod = (typeof PERSONNEL_COST_METHODS)[number];

export const UNCOVERED_REASONS = ['noEmployment', 'noCostEntry', 'noDeclarableDays'] as const;

/** One person's records. Those outside `period` are ignored. */
export interface RateInput {
  period: DateRange;
  workingTime: WorkingTime;
  costEntries: readonly PersonnelCostEntry[];
}

export interface PersonnelClaimInput extends RateInput {
  approvedHours: readonly DatedHours[];
}

/** What one daily rate is calculated from, and the part of the period to which it applies. */
interface RateBasis extends DateRange {
  costEntries: PersonnelCostEntry[];
  costsEur: Fraction;
  divisorRanges: DateRange[];
  /** The maximum declarable days of `divisorRanges`. */
  divisorDays: Fraction;
}

/** resultEur = costsEur / divisorDays x claimedDays. No euro figure is rounded. */
export interface PersonnelClaimLine extends RateBasis {
  coveredHours: DatedHours[];
  dailyRateEur: Fraction;
  workedDays: Fraction;
  /** `workedDays`, rounded as the method requires, and at most `divisorDays`. */
  claimedDays: Fraction;
  resultEur: Fraction;
}

export interface UncoveredHours extends DatedHours {
  reason: (typeof UNCOVERED_REASONS)[number];
}

export interface PersonnelClaim {
  /** One per rate that has covered hours: per calendar year, or one for the period. */
  lines: PersonnelClaimLine[];
  /** Unrounded: the statement rounds once, at the category's total. */
  totalEur: Fraction;
  /** These block "ready", and are in no line. */
  uncoveredHours: UncoveredHours[];
  /** These block "ready". Until then, the lines count them as proposed. */
  entriesToSplit: { entry: PersonnelCostEntry; proposedEntries: PersonnelCostEntry[] }[];
}

function listAnnualBases({ period, workingTime, costEntries }: RateInput): RateBasis[] {
  return listYears(period).flatMap((year) => {
    const range = intersectRanges(getYearRange(year), period);
    if (!range) {
      return [];
    }
    const entries = costEntries.filter((entry) => intersectRanges(entry, range));
    const entryRanges = listCoveredRanges(getYearRange(year), entries);
    return {
      ...range,
      costEntries: entries,
      divisorRanges: entryRanges,
      costsEur: sumCosts(entries),
      divisorDays: calculateMaxDeclarableDays(workingTime, entryRanges),
    };
  });
}

/** Annotated Grant Agreement, Article 6.2.A.1. */
function getPeriodBasis({ period, workingTime, costEntries }: RateInput): RateBasis {
  const range = { startDate: period.startDate, endDate: period.endDate };
  const entries = costEntries.filter((entry) => intersectRanges(entry, range));
  return {
    ...range,
    costEntries: entries,
    divisorRanges: [range],
    costsEur: sumCostsInPeriod(entries, range, workingTime),
    divisorDays: calculateMaxDeclarableDays(workingTime, [range]),
  };
}

export function listRateBases(method: PersonnelCostMethod, input: RateInput): RateBasis[] {
  return method === 'annual' ? listAnnualBases(input) : [getPeriodBasis(input)];
}

export function findUncoveredReason(
  { workingTime, costEntries }: RateInput,
  basis: RateBasis,
  date: string,
): UncoveredHours['reason'] | undefined {
  if (!findEmployment(workingTime, date)) {
    return 'noEmployment';
  }
  if (!costEntries.some((entry) => containsDate(entry, date))) {
    return 'noCostEntry';
  }
  return basis.divisorDays.isZero() ? 'noDeclarableDays' : undefined;
}

function partitionHours(input: PersonnelClaimInput, basis: RateBasis) {
  const coveredHours: DatedHours[] = [];
  const uncoveredHours: UncoveredHours[] = [];
  for (const { date, hours } of input.approvedHours) {
    if (!containsDate(basis, date)) {
      continue;
    }
    const reason = findUncoveredReason(input, basis, date);
    if (reason) {
      uncoveredHours.push({ date, hours, reason });
    } else {
      coveredHours.push({ date, hours });
    }
  }
  return { basis, coveredHours, uncoveredHours };
}

function calculateLine(
  method: PersonnelCostMethod,
  workingTime: WorkingTime,
  basis: RateBasis,
  coveredHours: DatedHours[],
): PersonnelClaimLine {
  const dailyRateEur = calculateDailyRate(basis.costsEur, basis.divisorDays);
  const workedDays = convertHoursToDays(workingTime, coveredHours);
  const declaredDays = method === 'annual' ? workedDays : roundToHalfDay(workedDays);
  const claimedDays = Fraction.min(declaredDays, basis.divisorDays);
  const resultEur = dailyRateEur.multiply(claimedDays);
  return { ...basis, coveredHours, dailyRateEur, workedDays, claimedDays, resultEur };
}

function listEntriesToSplit({ period, workingTime, costEntries }: PersonnelClaimInput) {
  return costEntries
    .filter((entry) => isSplitRequired(entry, period))
    .map((entry) => ({
      entry,
      proposedEntries: proposeCostEntrySplit(entry, period, workingTime),
    }));
}

/** One person's personnel cost in one project and period, with every step of its calculation. */
export function calculatePersonnelClaim(
  method: PersonnelCostMethod,
  input: PersonnelClaimInput,
): PersonnelClaim {
  const partitions = listRateBases(method, input).map((basis) => partitionHours(input, basis));
  const lines = partitions
    .filter(({ coveredHours }) => coveredHours.length > 0)
    .map(({ basis, coveredHours }) =>
      calculateLine(method, input.workingTime, basis, coveredHours),
    );
  const hasHours = input.approvedHours.some(({ date }) => containsDate(input.period, date));
  return {
    lines,
    totalEur: Fraction.sum(lines.map((line) => line.resultEur)),
    uncoveredHours: partitions.flatMap((partition) => partition.uncoveredHours),
    entriesToSplit: method === 'reportingPeriod' && hasHours ? listEntriesToSplit(input) : [],
  };
}
