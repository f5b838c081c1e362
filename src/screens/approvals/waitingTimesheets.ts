import type { Schema } from '../../lib/apiContract';
import { formatProjectMonth } from '../../lib/calendar';

export const SELF_APPROVAL_MESSAGE =
  'You are the only approver, so your own hours are recorded as self-approved.';

export interface WaitingTimesheet extends Schema<'TimesheetSummary'> {
  /** Includes the version, so a month that changes after it was selected is no longer selected. */
  selectionKey: string;
  displayName: string;
  monthLabel: string;
  isOwn: boolean;
  canApprove: boolean;
}

/** The submitted months of open periods: the oldest first, then by name. */
export function listWaitingTimesheets(
  project: Schema<'Project'>,
  overview: Schema<'TimesheetOverview'>,
  currentUserId: string,
): WaitingTimesheet[] {
  const items = overview.items.filter((item) => item.status === 'submitted' && !item.isLocked);
  return project.months.flatMap((month) => {
    const monthItems = items.filter((item) => item.monthKey === month.key);
    return overview.people.flatMap(({ userId, displayName }) =>
      monthItems
        .filter((item) => item.userId === userId)
        .map((item) => ({
          ...item,
          selectionKey: `${userId}/${month.key}/${item.version}`,
          displayName,
          monthLabel: formatProjectMonth(month),
          isOwn: userId === currentUserId,
          canApprove: userId !== currentUserId || overview.isSoleApprover,
        })),
    );
  });
}
