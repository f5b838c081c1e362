import { formatQuantity } from '@consorta/domain/numberFormat';
import { sumHours } from '@consorta/domain/timesheetRules';
import { z } from 'zod';
import {
  getTimesheetQuery,
  TIMESHEET_PATH,
  type TimesheetPath,
} from '../../hooks/timesheetQueries';
import type { Schema } from '../../lib/apiContract';
import { sendApiRequest } from '../../lib/httpClient';
import { queryClient } from '../../lib/queryClient';
import { showSuccess } from '../../store/snackbarStore';
import { setPersistedQueryData } from '../persistedQueries';
import type { QueueStep, RecordKind } from '../recordKind';

const draftSchema = z.object({
  path: z.object({ projectId: z.string(), userId: z.string(), month: z.string() }),
  projectAcronym: z.string(),
  monthName: z.string(),
  entries: z.array(
    z.object({ date: z.iso.date(), wpId: z.string(), hours: z.string().regex(/^\d+(\.\d+)?$/) }),
  ),
  /** Deletes the server's draft instead of saving `entries`. */
  isDeletion: z.boolean(),
});
export type TimesheetDraft = z.infer<typeof draftSchema>;

const serverStateSchema = z.object({ version: z.number() });
type ServerState = z.infer<typeof serverStateSchema>;

export function getTimesheetId({ projectId, month }: Omit<TimesheetPath, 'userId'>): string {
  return `${projectId}/${month}`;
}

function cacheTimesheet(path: TimesheetPath, timesheet: Schema<'TimesheetMonth'>): ServerState {
  const { queryKey } = getTimesheetQuery(path);
  // A read that began before this write would replace its answer with an older version.
  void queryClient.cancelQueries({ queryKey });
  setPersistedQueryData(queryKey, timesheet);
  return { version: timesheet.version };
}

export const timesheetKind: RecordKind<TimesheetDraft, ServerState> = {
  name: 'timesheet',
  icon: 'time',
  draftSchema,
  serverStateSchema,
  getId: ({ path }) => getTimesheetId(path),
  // The limits span months and projects, so hours taken from one month can make room in the next.
  getOrderingKey: ({ path }) => path.userId,

  listSteps(action, { path, entries, isDeletion, monthName }, { version }) {
    const saveStep: QueueStep<ServerState> = {
      name: 'save',
      async send(key) {
        const timesheet = isDeletion
          ? await sendApiRequest('delete', TIMESHEET_PATH, { path, query: { version } }, key)
          : await sendApiRequest('put', TIMESHEET_PATH, { path, body: { entries, version } }, key);
        return cacheTimesheet(path, timesheet);
      },
    };
    const submitStep: QueueStep<ServerState> = {
      name: 'submit',
      async send(key) {
        const parts = { path, body: { version } };
        const timesheet = await sendApiRequest('post', `${TIMESHEET_PATH}/submit`, parts, key);
        showSuccess(`${monthName} was sent for approval`);
        return cacheTimesheet(path, timesheet);
      },
    };
    return action === 'submit' ? [saveStep, submitStep] : [saveStep];
  },

  describeDraft: ({ projectAcronym, monthName, entries }) => ({
    title: `Timesheet, ${monthName}`,
    subtitle: `${projectAcronym} · ${formatQuantity(sumHours(entries))} h`,
  }),
  openEditor: (navigation, { path: { projectId, month } }) =>
    navigation.navigate('Timesheet', { projectId, month }),
  openConflict: (navigation, { path: { projectId, month } }) =>
    navigation.navigate('TimesheetConflict', { projectId, month }),
};
