import { z } from 'zod';
import { createListSchema, idSchema, projectParamsSchema } from '../../http/schemas';

export const emailPreferencesSchema = z
  .object({ returnedItems: z.boolean(), reminders: z.boolean(), weeklyDigest: z.boolean() })
  .meta({ id: 'EmailPreferences' });
export type EmailPreferences = z.infer<typeof emailPreferencesSchema>;

/** Support only answers what the user asked, so that topic has no preference. */
export type EmailTopic = keyof EmailPreferences | 'support';

export const reminderParamsSchema = projectParamsSchema.extend({
  subject: z.enum(['timesheets', 'statements', 'deliverables']).meta({ id: 'ReminderSubject' }),
});
export type ReminderParams = z.infer<typeof reminderParamsSchema>;

const reminderSchema = z
  .object({
    id: idSchema.describe('The late person, or the late partner organisation'),
    name: z.string(),
    lateItems: z.array(z.string()),
    status: z.enum(['notSent', 'sent', 'alreadySent', 'emailsOff']),
  })
  .meta({ id: 'Reminder' });
export type Reminder = z.infer<typeof reminderSchema>;

export const reminderListSchema = createListSchema(reminderSchema);
