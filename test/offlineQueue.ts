import type { Fault } from '../dev/fakeServer/fakeServer';
import { issueAccessToken } from '../dev/fakeServer/handlers/accounts';
import { getTimesheetQuery } from '../src/hooks/timesheetQueries';
import type { Schema } from '../src/lib/apiContract';
import { queryClient } from '../src/lib/queryClient';
import { timesheetKind } from '../src/offline/kinds/timesheetKind';
import { flushOfflineQueue } from '../src/offline/offlineQueue';
import { enqueueAction } from '../src/offline/recordActions';
import type { QueueAction } from '../src/offline/recordKind';
import { restoreSession, activateSession } from '../src/store/sessionStore';
import { clearAppMemory } from './appMemory';
import type { TimesheetScenario } from './timesheetEditor';

// For tests that drive the stores and the queue without rendering the app.

export const SERVER_BUSY_FAULT: Fault = {
  type: 'errorResponse',
  status: 503,
  code: 'BUSY',
  message: 'Busy.',
};

export function startUserSession(user: Schema<'User'>): Promise<void> {
  return activateSession({ user, accessToken: issueAccessToken(user) });
}

export async function restartProcess(): Promise<void> {
  clearAppMemory();
  jest.clearAllTimers();
  await restoreSession();
  flushOfflineQueue();
}

/** As the editor does: on top of the cached version, or version 0 without one. */
export function enqueueHours(
  scenario: TimesheetScenario,
  action: QueueAction,
  month: string,
  hours: number,
) {
  const path = scenario.getPath(month);
  const entries = [scenario.createEntry(`${month}-01`, String(hours))];
  const version = queryClient.getQueryData(getTimesheetQuery(path).queryKey)?.version ?? 0;
  const draft = { path, projectAcronym: 'GRIDX', monthName: month, entries, isDeletion: false };
  return enqueueAction(timesheetKind, action, draft, { version });
}
