import { ListCard } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { STATUSES, type StatusAppearance } from '../../components/statuses';
import type { Schema } from '../../lib/apiContract';
import { formatTimestamp } from '../../lib/calendar';

type RowProps = {
  status: StatusAppearance;
  name: string;
  timestamp: string;
};

function SignatureRow({ status, name, timestamp }: RowProps) {
  return (
    <ListRow
      title={`${status.label} by ${name}`}
      subtitle={formatTimestamp(timestamp)}
      leading={<IconTile icon={status.icon} tone={status.tone} />}
    />
  );
}

const SELF_APPROVED: StatusAppearance = { ...STATUSES.approved, label: 'Self-approved' };

type Props = {
  timesheet: Schema<'TimesheetMonth'>;
};

export function Signatures({ timesheet }: Props) {
  const { displayName, submittedAt, reviewerName, reviewedAt, status, isSelfApproved } = timesheet;
  if (!submittedAt) {
    return null;
  }
  return (
    <Section title="Signatures">
      <ListCard>
        <SignatureRow status={STATUSES.submitted} name={displayName} timestamp={submittedAt} />
        {reviewedAt !== null && reviewerName !== null && (
          <SignatureRow
            status={isSelfApproved ? SELF_APPROVED : STATUSES[status]}
            name={reviewerName}
            timestamp={reviewedAt}
          />
        )}
      </ListCard>
    </Section>
  );
}
