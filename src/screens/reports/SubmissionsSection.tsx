import { formatEuros } from '@consorta/domain/numberFormat';
import { ListCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Section } from '../../components/Section';
import type { Schema } from '../../lib/apiContract';
import { formatCalendarDate } from '../../lib/calendar';

type Submission = Schema<'PeriodSubmission'>;

/** Who took `submission` back, and why. */
export function ReopeningNotice({ submission }: { submission: Submission | undefined }) {
  const reopening = submission?.reopening;
  return reopening ? (
    <Notice
      tone="info"
      icon="lock-open"
      title={`Reopened by ${reopening.reopenedByName} on ${formatCalendarDate(reopening.reopenedAt)}`}
      message={reopening.reason}
    />
  ) : null;
}

type Props = {
  submissions: readonly Submission[];
  onOpen(submissionNumber: string): void;
};

/** The submissions that were reopened. */
export function SubmissionsSection({ submissions, onOpen }: Props) {
  const reopenedSubmissions = submissions.filter(({ reopening }) => reopening);
  if (reopenedSubmissions.length === 0) {
    return null;
  }

  return (
    <Section title="Earlier versions">
      <ListCard>
        {reopenedSubmissions.map(({ number, submittedAt, totalEur }) => (
          <ListRow
            key={number}
            title={`Version ${number}`}
            subtitle={`Submitted ${formatCalendarDate(submittedAt)}`}
            value={formatEuros(totalEur)}
            onPress={() => onOpen(String(number))}
          />
        ))}
      </ListCard>
    </Section>
  );
}
