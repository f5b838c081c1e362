import { defineRoute } from '../../http/route';
import { getEmailPreferences, updateEmailPreferences } from './preferenceService';
import { listReminders, sendReminders } from './reminderService';
import { emailPreferencesSchema, reminderListSchema, reminderParamsSchema } from './schemas';

export const notificationRoutes = [
  defineRoute({
    method: 'get',
    path: '/me/email-preferences',
    operationId: 'getEmailPreferences',
    summary: 'Returns which emails the user receives',
    response: emailPreferencesSchema,
    handle: getEmailPreferences,
  }),
  defineRoute({
    method: 'patch',
    path: '/me/email-preferences',
    operationId: 'updateEmailPreferences',
    summary: 'Turns emails on or off',
    body: emailPreferencesSchema.partial(),
    response: emailPreferencesSchema,
    handle: (context, { body }) => updateEmailPreferences(context, body),
  }),
  defineRoute({
    method: 'get',
    path: '/projects/{projectId}/reminders/{subject}',
    operationId: 'listReminders',
    summary: 'Lists the staff or partners who are late, and whether each can be reminded today',
    params: reminderParamsSchema,
    response: reminderListSchema,
    handle: async (context, { params }) => ({ items: await listReminders(context, params) }),
  }),
  defineRoute({
    method: 'post',
    path: '/projects/{projectId}/reminders/{subject}',
    operationId: 'sendReminders',
    summary: 'Emails those who are late, each at most once a day',
    params: reminderParamsSchema,
    response: reminderListSchema,
    handle: async (context, { params }) => ({ items: await sendReminders(context, params) }),
  }),
];
