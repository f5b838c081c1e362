import { AppText } from '../../components/AppText';
import { ListCard } from '../../components/Card';
import { Section } from '../../components/Section';
import { SectionFallback } from '../../components/states/QueryFallback';
import { SwitchRow } from '../../components/SwitchRow';
import { useEmailPreferences, useUpdateEmailPreferences } from '../../hooks/notifications';
import type { Schema } from '../../lib/apiContract';
import { useConnectionStatus } from '../../store/connectionStore';
import { showFailure } from '../../store/snackbarStore';

type EmailTopic = { name: keyof Schema<'EmailPreferences'>; title: string; subtitle: string };

const EMAIL_TOPICS: EmailTopic[] = [
  {
    name: 'returnedItems',
    title: 'Returned items',
    subtitle: 'Timesheets, expenses and statements',
  },
  { name: 'reminders', title: 'Reminders', subtitle: 'When someone is waiting for you' },
  { name: 'weeklyDigest', title: 'Weekly summary', subtitle: 'Your open tasks, on Mondays' },
];

function TopicSwitch({ topic, isOn }: { topic: EmailTopic; isOn: boolean }) {
  const update = useUpdateEmailPreferences();
  const isOnline = useConnectionStatus() === 'online';
  return (
    <SwitchRow
      title={topic.title}
      subtitle={topic.subtitle}
      isOn={(update.isPending ? update.variables[topic.name] : undefined) ?? isOn}
      isDisabled={!isOnline || update.isPending}
      onChange={(value) => update.mutate({ [topic.name]: value }, { onError: showFailure })}
    />
  );
}

export function EmailSection() {
  const preferencesQuery = useEmailPreferences();
  const preferences = preferencesQuery.data;
  return (
    <Section title="Emails">
      {preferences ? (
        <ListCard>
          {EMAIL_TOPICS.map((topic) => (
            <TopicSwitch key={topic.name} topic={topic} isOn={preferences[topic.name]} />
          ))}
        </ListCard>
      ) : (
        <SectionFallback queries={[preferencesQuery]} />
      )}
      <AppText variant="caption" tone="muted">
        Sign-in codes and answers from support are always sent.
      </AppText>
    </Section>
  );
}
