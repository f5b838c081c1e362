import { formatCount } from '@consorta/domain/numberFormat';
import { AppText } from '../../components/AppText';
import { ListCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Monogram } from '../../components/Monogram';
import { AppSheet } from '../../components/sheets/AppSheet';
import { StatusBadge } from '../../components/StatusBadge';
import type { StatusAppearance } from '../../components/statuses';
import type { Schema } from '../../lib/apiContract';

type Reminder = Schema<'Reminder'>;

const REMINDER_STATUSES: Record<Reminder['status'], StatusAppearance> = {
  notSent: { label: 'Not reminded yet', icon: 'alarm', tone: 'neutral' },
  sent: { label: 'Reminded now', icon: 'checkmark-circle', tone: 'success' },
  alreadySent: { label: 'Already reminded today', icon: 'time', tone: 'info' },
  emailsOff: { label: 'Has turned reminders off', icon: 'notifications-off', tone: 'warning' },
};

type Props = {
  reminders: readonly Reminder[];
  onClose(): void;
};

export function ReminderSheet({ reminders, onClose }: Props) {
  const sentCount = reminders.filter(({ status }) => status === 'sent').length;
  const title = sentCount > 0 ? `${formatCount(sentCount, 'reminder')} sent` : 'Reminders';
  return (
    <AppSheet title={title} onClose={onClose}>
      <AppText variant="secondary" tone="secondary">
        {reminders.length > 0
          ? 'Reminders go by email. Nobody gets more than one a day.'
          : 'Nobody is late any more, so no reminder was sent.'}
      </AppText>
      {reminders.length > 0 && (
        <ListCard>
          {reminders.map(({ id, name, lateItems, status }) => (
            <ListRow
              key={id}
              title={name}
              subtitle={lateItems.join(', ')}
              detail={<StatusBadge status={REMINDER_STATUSES[status]} isInline />}
              leading={<Monogram name={name} />}
            />
          ))}
        </ListCard>
      )}
    </AppSheet>
  );
}
