import { Notice } from '../../components/Notice';
import type { Schema } from '../../lib/apiContract';

type Props = {
  period: Schema<'ReportingPeriod'>;
};

export function LockedCostsNotice({ period }: Props) {
  return (
    <Notice
      tone="neutral"
      title={`Period ${period.index} has been submitted`}
      message="Its costs can no longer be added, changed or deleted."
    />
  );
}
