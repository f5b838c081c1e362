import { countElapsedMonths } from '@consorta/domain/budgetPace';
import { containsDate } from '@consorta/domain/dateRange';
import { formatCount } from '@consorta/domain/numberFormat';
import { DELIVERABLE_KINDS, type MonthRange } from '@consorta/domain/planRules';
import type { Schema } from '../../lib/apiContract';
import { formatMonthRange, getToday } from '../../lib/calendar';
import { getMonthPosition, overlapsRange } from './monthScale';

type Deliverable = Schema<'Deliverable'>;
type WorkPackage = Schema<'WorkPackage'>;

/** What the axis and every lane share. */
export interface TimelineScale {
  range: MonthRange;
  periods: readonly Schema<'ReportingPeriod'>[];
  /** From 0 to 1. Undefined when today is outside `range`. */
  todayPosition: number | undefined;
}

export interface TimelineLane {
  key: string;
  title: string;
  /** Undefined for the lane of what belongs to no work package. */
  workPackage?: WorkPackage;
  /** Those that are due in the visible months. */
  deliverables: readonly Deliverable[];
}

export function createTimelineScale(project: Schema<'Project'>, range: MonthRange): TimelineScale {
  const today = getToday();
  const position = getMonthPosition(range, countElapsedMonths(project, today).toNumber());
  const isTodayVisible = containsDate(project, today) && position > 0 && position <= 1;
  return {
    range,
    periods: project.periods.filter((period) => overlapsRange(range, period)),
    todayPosition: isTodayVisible ? position : undefined,
  };
}

export function listTimelineLanes(
  workPackages: readonly WorkPackage[],
  deliverables: readonly Deliverable[],
  range: MonthRange,
): TimelineLane[] {
  const listLaneDeliverables = (id: string | null) =>
    deliverables.filter(({ workPackageId }) => workPackageId === id);
  const projectLane = {
    key: 'project',
    title: 'Across the project',
    deliverables: listLaneDeliverables(null),
  };
  const workPackageLanes = workPackages
    .filter((workPackage) => overlapsRange(range, workPackage))
    .map((workPackage) => ({
      key: workPackage.id,
      title: `WP${workPackage.number} ${workPackage.title}`,
      workPackage,
      deliverables: listLaneDeliverables(workPackage.id),
    }));
  return projectLane.deliverables.length > 0
    ? [projectLane, ...workPackageLanes]
    : workPackageLanes;
}

/** The calendar months of `range`: "Dec 2026 – Nov 2027". */
export function formatRangeDates(project: Schema<'Project'>, range: MonthRange): string {
  const { startDate } = project.months[range.startMonth - 1] ?? project;
  const { endDate } = project.months[range.endMonth - 1] ?? project;
  return formatMonthRange({ startDate, endDate });
}

/** ["2 deliverables", "1 milestone"], without a kind that has none. */
export function listKindCounts(deliverables: readonly Deliverable[]): string[] {
  return DELIVERABLE_KINDS.flatMap((kind) => {
    const count = deliverables.filter((deliverable) => deliverable.kind === kind).length;
    return count > 0 ? formatCount(count, kind) : [];
  });
}
