import { formatCount } from '@consorta/domain/numberFormat';
import { useState } from 'react';
import { Notice } from '../../components/Notice';
import { useAsyncAction } from '../../components/useAsyncAction';
import { useReminders, useSendReminders, type ReminderPath } from '../../hooks/notifications';
import type { Schema } from '../../lib/apiContract';
import { ReminderSheet } from './ReminderSheet';

type Reminder = Schema<'Reminder'>;

const MAX_NAME_COUNT = 3;

function describeLateCount(subject: ReminderPath['subject'], count: number): string {
  switch (subject) {
    case 'timesheets':
      return `${formatCount(count, 'person is', 'people are')} late`;
    case 'statements':
      return `Waiting for ${formatCount(count, 'partner')}`;
    case 'deliverables':
      return `${formatCount(count, 'partner is', 'partners are')} late`;
  }
}

function listNames(reminders: readonly Reminder[]): string {
  const names = reminders.slice(0, MAX_NAME_COUNT).map(({ name }) => name);
  const omittedCount = reminders.length - names.length;
  return names.join(', ') + (omittedCount > 0 ? ` and ${omittedCount} more` : '');
}

/** Who is late, with the action that reminds them. It renders nothing when nobody is. */
export function ReminderNotice(path: ReminderPath) {
  const reminders = useReminders(path).data ?? [];
  const reminderSending = useSendReminders(path);
  const [sheetReminders, setSheetReminders] = useState<readonly Reminder[]>();
  const sendAction = useAsyncAction(async () =>
    setSheetReminders(await reminderSending.mutateAsync()),
  );
  const title = describeLateCount(path.subject, reminders.length);
  const isRemindedToday = reminders.some(({ status }) => status === 'alreadySent');

  return (
    <>
      {reminders.some(({ status }) => status === 'notSent') ? (
        <Notice
          tone={sendAction.errorMessage ? 'danger' : 'warning'}
          icon="alarm"
          title={title}
          message={sendAction.errorMessage ?? listNames(reminders)}
          action={{ label: sendAction.isRunning ? 'Sending…' : 'Remind', onPress: sendAction.run }}
        />
      ) : (
        reminders.length > 0 && (
          <Notice
            tone="info"
            icon="alarm"
            title={title}
            message={isRemindedToday ? 'Reminded today' : 'They have turned reminders off'}
            action={{ label: 'Details', onPress: () => setSheetReminders(reminders) }}
          />
        )
      )}
      {sheetReminders && (
        <ReminderSheet reminders={sheetReminders} onClose={() => setSheetReminders(undefined)} />
      )}
    </>
  );
}
