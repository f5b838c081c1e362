import { ListRow } from '../../components/ListRow';
import { StatusBadge } from '../../components/StatusBadge';
import { STATUSES, type StatusAppearance } from '../../components/statuses';
import type { Schema } from '../../lib/apiContract';
import { formatMonthRange, getToday } from '../../lib/calendar';

export function getPeriodStatus(period: Schema<'ReportingPeriod'>): StatusAppearance {
  // The first period is where work starts, so it reads as open even before the project begins.
  const isUpcoming = period.status === 'open' && period.index > 1 && period.startDate > getToday();
  return isUpcoming ? STATUSES.upcoming : STATUSES[period.status];
}

type Props = {
  period: Schema<'ReportingPeriod'>;
  onPress?(): void;
};

export function PeriodRow({ period, onPress }: Props) {
  const status = getPeriodStatus(period);
  return (
    <ListRow
      title={`Period ${period.index}`}
      subtitle={formatMonthRange(period)}
      trailing={<StatusBadge status={status} />}
      statusLabel={status.label}
      onPress={onPress}
    />
  );
}
