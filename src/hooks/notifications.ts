import { queryOptions, useMutation, useQuery } from '@tanstack/react-query';
import type { Schema } from '../lib/apiContract';
import { sendApiRequest, sendWrite } from '../lib/httpClient';
import { PERSISTED_QUERY_OPTIONS, queryClient } from '../lib/queryClient';

const REMINDERS_PATH = '/projects/{projectId}/reminders/{subject}';

export type ReminderPath = { projectId: string; subject: Schema<'ReminderSubject'> };

const emailPreferencesQuery = queryOptions({
  queryKey: ['emailPreferences'],
  queryFn: () => sendApiRequest('get', '/me/email-preferences', {}),
  ...PERSISTED_QUERY_OPTIONS,
});

export function useEmailPreferences() {
  return useQuery(emailPreferencesQuery);
}

export function useUpdateEmailPreferences() {
  return useMutation({
    mutationFn: (body: Partial<Schema<'EmailPreferences'>>) =>
      sendWrite('patch', '/me/email-preferences', { body }),
    onSuccess: (preferences) =>
      queryClient.setQueryData(emailPreferencesQuery.queryKey, preferences),
  });
}

export function useReminders(path: ReminderPath) {
  return useQuery({
    queryKey: ['reminders', path.projectId, path.subject],
    queryFn: async () => (await sendApiRequest('get', REMINDERS_PATH, { path })).items,
  });
}

export function useSendReminders(path: ReminderPath) {
  return useMutation({
    mutationFn: async () => (await sendWrite('post', REMINDERS_PATH, { path })).items,
  });
}
