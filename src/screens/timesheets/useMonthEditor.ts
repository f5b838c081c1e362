import { isActionAllowed } from '@consorta/domain/approvalStatus';
import {
  findLimitViolation,
  findWorkPackageViolation,
  isWorkPackageActive,
  type TimesheetEntry,
} from '@consorta/domain/timesheetRules';
import { useQueuedDraft } from '../../hooks/offlineRecords';
import { useCurrentUser } from '../../hooks/session';
import type { Schema } from '../../lib/apiContract';
import { formatCalendarDate, formatProjectMonth } from '../../lib/calendar';
import { findPeriodOfMonth } from '../../lib/projectProgress';
import { getTimesheetId, timesheetKind } from '../../offline/kinds/timesheetKind';
import { enqueueAction } from '../../offline/recordActions';
import type { QueueAction } from '../../offline/recordKind';
import { showFailure } from '../../store/snackbarStore';
import type { MonthBaseline } from './monthBaseline';

export type ProjectMonth = Schema<'Project'>['months'][number];

export interface MonthData {
  project: Schema<'Project'>;
  month: ProjectMonth;
  workPackages: readonly Schema<'WorkPackage'>[];
  /** Undefined when the month could not be loaded. */
  timesheet: Schema<'TimesheetMonth'> | undefined;
  baseline: MonthBaseline;
}

export type MonthEditor = ReturnType<typeof useMonthEditor>;

/** The user's month with their unsent changes on top, and the actions that change it. */
export function useMonthEditor(data: MonthData) {
  const { project, month, workPackages, timesheet, baseline } = data;
  const path = { projectId: project.id, userId: useCurrentUser().id, month: month.key };
  const queuedDraft = useQueuedDraft(timesheetKind, getTimesheetId(path));
  const entries = queuedDraft?.draft.entries ?? baseline.entries;
  const monthName = formatProjectMonth(month);

  const period = findPeriodOfMonth(project, month.number);
  const lockedByPeriodIndex =
    timesheet?.lockedByPeriodIndex ?? (period?.status === 'submitted' ? period.index : undefined);

  function findViolation(newEntries: readonly TimesheetEntry[]): string | undefined {
    const violation =
      findWorkPackageViolation(newEntries, month.number, workPackages) ??
      findLimitViolation(newEntries, baseline, formatCalendarDate);
    return violation?.message;
  }

  function enqueueEntries(action: QueueAction, newEntries: readonly TimesheetEntry[]) {
    const draft = {
      path,
      projectAcronym: project.acronym,
      monthName,
      entries: [...newEntries],
      isDeletion: newEntries.length === 0 && isActionAllowed(baseline.status, 'delete'),
    };
    return enqueueAction(timesheetKind, action, draft, { version: baseline.version });
  }

  return {
    ...data,
    monthName,
    entries,
    queuedDraft,
    lockedByPeriodIndex,
    isEditable:
      lockedByPeriodIndex === undefined &&
      isActionAllowed(baseline.status, 'edit') &&
      queuedDraft?.status !== 'submitting',
    activeWorkPackages: workPackages.filter((item) => isWorkPackageActive(item, month.number)),
    /** The active ones, and any other that still has hours. */
    visibleWorkPackages: workPackages.filter(
      (item) =>
        isWorkPackageActive(item, month.number) || entries.some(({ wpId }) => wpId === item.id),
    ),
    violationMessage: queuedDraft && findViolation(entries),
    findViolation,
    /** Also withdraws a submission that has not left the phone. */
    saveEntries(newEntries: readonly TimesheetEntry[]): void {
      enqueueEntries('save', newEntries).catch(showFailure);
    },
    submitMonth: () => enqueueEntries('submit', entries),
  };
}
