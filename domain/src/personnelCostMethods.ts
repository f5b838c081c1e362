import {
  containsDate,
  getYearRange,
  intersectRanges,
  listCoveredRanges,
  listYears,
  type DateRange,
} from './dateRange';
import { Fraction } from './fraction';
import {
  isSplitRequired,
  proposeCostEntrySplit,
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

/** One person's records. Those outside `period` are ignored. */
export interface PersonnelClaimInput {
  period: DateRange;
  workingTime: WorkingTime;
  costEntries: readonly PersonnelCostEntry[];
  approvedHours: readonly DatedHours[];
}

/** What one daily rate is calculated from, and the part of the period to which it applies. */
interface RateBasis extends DateRange {
  costsEur: Fraction;
  /** The maximum declarable days. */
  divisorDays: Fraction;
}

/** resultEur = costsEur / divisorDays x claimedDays. No euro figure is rounded. */
export interface PersonnelClaimLine extends RateBasis {
  dailyRateEur: Fraction;
  workedDays: Fraction;
  /** `workedDays`, rounded as the method requires, and at most `divisorDays`. */
  claimedDays: Fraction;
  resultEur: Fraction;
}

export interface UncoveredHours extends DatedHours {
  reason: 'noEmployment' | 'noCostEntry' | 'noDeclarableDays';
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

function listAnnualBases({ period, workingTime, costEntries }: PersonnelClaimInput): RateBasis[] {
  return listYears(period).flatMap((year) => {
    const range = intersectRanges(getYearRange(year), period);
    if (!range) {
      return [];
    }
    const entries = costEntries.filter((entry) => intersectRanges(entry, range));
    const entryRanges = listCoveredRanges(getYearRange(year), entries);
    return {
      ...range,
      costsEur: Fraction.sum(entries.map((entry) => entry.costEur)),
      divisorDays: calculateMaxDeclarableDays(workingTime, entryRanges),
    };
  });
}

/** Annotated Grant Agreement, Article 6.2.A.1. */
function getPeriodBasis({ period, workingTime, costEntries }: PersonnelClaimInput): RateBasis {
  return {
    startDate: period.startDate,
    endDate: period.endDate,
    costsEur: sumCostsInPeriod(costEntries, period, workingTime),
    divisorDays: calculateMaxDeclarableDays(workingTime, [period]),
  };
}

function findUncoveredReason(
  { workingTime, costEntries }: PersonnelClaimInput,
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
  basis: RateBasis,
  workedDays: Fraction,
): PersonnelClaimLine {
  const dailyRateEur = basis.costsEur.divide(basis.divisorDays);
  const declaredDays = method === 'annual' ? workedDays : roundToHalfDay(workedDays);
  const claimedDays = Fraction.min(declaredDays, basis.divisorDays);
  const resultEur = dailyRateEur.multiply(claimedDays);
  return { ...basis, dailyRateEur, workedDays, claimedDays, resultEur };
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
  const bases = method === 'annual' ? listAnnualBases(input) : [getPeriodBasis(input)];
  const partitions = bases.map((basis) => partitionHours(input, basis));
  const lines = partitions
    .filter(({ coveredHours }) => coveredHours.length > 0)
    .map(({ basis, coveredHours }) =>
      calculateLine(method, basis, convertHoursToDays(input.workingTime, coveredHours)),
    );
  const hasHours = input.approvedHours.some(({ date }) => containsDate(input.period, date));
  return {
    lines,
    totalEur: Fraction.sum(lines.map((line) => line.resultEur)),
    uncoveredHours: partitions.flatMap((partition) => partition.uncoveredHours),
    entriesToSplit: method === 'reportingPeriod' && hasHours ? listEntriesToSplit(input) : [],
  };
}
