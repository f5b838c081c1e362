import { Fraction } from '@consorta/domain/fraction';
import {
  calculateDailyRate,
  calculateDayEquivalents,
  calculatePersonnelCost,
} from '@consorta/domain/personnelCost';
import { calculatePersonMonths } from '@consorta/domain/statementFigures';
import type { PersonnelInput } from './inputs';
import type { PersonnelRow, UnapprovedItems } from './schemas';

// Hours have two decimals, so five keep hours / 8 exact.
const DAY_DECIMAL_PLACES = 5;

export interface PersonnelLine {
  rows: PersonnelRow[];
  /** Unrounded, one for each row that has a rate. */
  amounts: Fraction[];
  personMonths: string;
}

function calculateCost({ annualCostEur }: PersonnelInput, hours: string): Fraction | undefined {
  return annualCostEur === null ? undefined : calculatePersonnelCost(annualCostEur, hours);
}

function toPersonnelRow(input: PersonnelInput): PersonnelRow {
  const { userId, displayName, year, approvedHours, annualCostEur } = input;
  return {
    userId,
    displayName,
    year,
    hours: Fraction.from(approvedHours).toDecimalString(2),
    dayEquivalents: calculateDayEquivalents(approvedHours).toDecimalString(DAY_DECIMAL_PLACES),
    annualCostEur,
    dailyRateEur: annualCostEur === null ? null : calculateDailyRate(annualCostEur).toFixed(2),
    amountEur: calculateCost(input, approvedHours)?.toFixed(2) ?? null,
  };
}

/** Line A: one row for each person and calendar year with approved hours. */
export function calculatePersonnelLine(inputs: readonly PersonnelInput[]): PersonnelLine {
  const approvedInputs = inputs.filter((input) => !Fraction.from(input.approvedHours).isZero());
  const days = approvedInputs.map((input) => calculateDayEquivalents(input.approvedHours));
  return {
    rows: approvedInputs.map(toPersonnelRow),
    amounts: approvedInputs.flatMap((input) => calculateCost(input, input.approvedHours) ?? []),
    personMonths: calculatePersonMonths(Fraction.sum(days)).toFixed(2),
  };
}

export function summariseUnapprovedTimesheets(
  inputs: readonly PersonnelInput[],
): UnapprovedItems['timesheets'] {
  const sumHours = (selectedInputs: readonly PersonnelInput[]) =>
    Fraction.sum(selectedInputs.map((input) => input.unapprovedHours)).toDecimalString(2);
  const costs = inputs.flatMap((input) => calculateCost(input, input.unapprovedHours) ?? []);
  return {
    // A timesheet that spans New Year appears in two inputs.
    count: new Set(inputs.flatMap((input) => input.unapprovedTimesheetIds)).size,
    hours: sumHours(inputs),
    valueEur: Fraction.sum(costs).toFixed(2),
    hoursWithoutRate: sumHours(inputs.filter((input) => input.annualCostEur === null)),
  };
}

export function findRowWithoutRate(rows: readonly PersonnelRow[]): PersonnelRow | undefined {
  return rows.find((row) => row.annualCostEur === null);
}
