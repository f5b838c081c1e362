import type { ApprovalStatus } from '@consorta/domain/approvalStatus';
import { formatTimestamp } from '../lib/calendar';
import { ListCard } from './Card';
import { IconTile } from './IconTile';
import { ListRow } from './ListRow';
import { Section } from './Section';
import { STATUSES, type StatusAppearance } from './statuses';

const SELF_APPROVED: StatusAppearance = { ...STATUSES.approved, label: 'Self-approved' };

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

type Props = {
  submitterName: string;
  record: {
    status: ApprovalStatus;
    submittedAt: string | null;
    reviewedAt: string | null;
    reviewerName: string | null;
    isSelfApproved: boolean;
  };
};

/** Who submitted and who reviewed a timesheet or an expense report, and when. */
export function SignatureSection({ submitterName, record }: Props) {
  const { submittedAt, reviewerName, reviewedAt, status, isSelfApproved } = record;
  if (!submittedAt) {
    return null;
  }
  return (
    <Section title="Signatures">
      <ListCard>
        <SignatureRow status={STATUSES.submitted} name={submitterName} timestamp={submittedAt} />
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
