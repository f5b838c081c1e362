import { Notice } from '../../components/Notice';
import type { Schema } from '../../lib/apiContract';
import { formatCalendarDate } from '../../lib/calendar';

type Props = {
  statement: Schema<'StatementResponse'>;
  periodName: string;
};

export function StatusNotice({ statement, periodName }: Props) {
  const { signature } = statement;
  const signatureText = signature
    ? `Marked ready by ${signature.signedByName} on ${formatCalendarDate(signature.signedAt)}`
    : '';

  if (statement.isSuperseded) {
    return (
      <Notice
        tone="neutral"
        icon="archive"
        title={`Version ${statement.submissionNumber}, as it was submitted`}
        message={`${periodName} was reopened afterwards. ${signatureText || 'This statement was left out'}.`}
      />
    );
  }
  if (statement.isExcluded) {
    return (
      <Notice
        tone="neutral"
        title={`${periodName} was submitted without this statement`}
        message="It counts as zero, and the period’s records can no longer be changed. Its approved costs can be claimed as an adjustment in a later period."
      />
    );
  }
  if (statement.isLocked) {
    return (
      <Notice
        tone="neutral"
        title={`${periodName} has been submitted`}
        message={`These figures are final. ${signatureText}.`}
      />
    );
  }
  if (statement.status === 'ready') {
    return <Notice tone="success" title={signatureText} />;
  }
  if (statement.status === 'returned') {
    return (
      <Notice
        tone="warning"
        icon="arrow-undo"
        title="Returned by the coordinator"
        message={statement.comment}
      />
    );
  }
  if (statement.audience === 'partner' && statement.invalidationReason) {
    return (
      <Notice
        tone="warning"
        title="Back to draft"
        message={`${statement.invalidationReason} Check the figures and mark it ready again.`}
      />
    );
  }
  return null;
}
