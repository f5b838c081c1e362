import { formatCount, formatEuros } from '@consorta/domain/numberFormat';
import { HeaderSummary } from '../../components/screen/HeaderSummary';
import { ScreenHeader } from '../../components/screen/ScreenHeader';
import { HeaderBadge } from '../../components/StatusBadge';
import { STATUSES, type StatusAppearance } from '../../components/statuses';
import type { Schema } from '../../lib/apiContract';
import {
  countDaysBetween,
  formatCalendarDate,
  formatMonthRange,
  getToday,
} from '../../lib/calendar';
import { getPeriodStatus } from '../projects/PeriodRow';
import { SUPERSEDED_STATUS } from './statementLabels';

/** The countdown starts when the period has ended. */
function getDeadlineStatus(period: Schema<'ReportingPeriod'>): StatusAppearance {
  const today = getToday();
  if (period.status === 'submitted') {
    return STATUSES.submitted;
  }
  if (today <= period.endDate) {
    return getPeriodStatus(period);
  }
  const dayCount = countDaysBetween(today, period.dueDate);
  if (dayCount < 0) {
    return { label: `${formatCount(-dayCount, 'day')} late`, icon: 'alert-circle', tone: 'danger' };
  }
  const label = dayCount === 0 ? 'Due today' : `${formatCount(dayCount, 'day')} left`;
  return { label, icon: 'alarm', tone: 'warning' };
}

type Props = {
  acronym: string;
  report: Schema<'PeriodReport'>;
};

export function PeriodReportHeader({ acronym, report: { period, totalEur, submission } }: Props) {
  const status = submission?.reopening ? SUPERSEDED_STATUS : getDeadlineStatus(period);
  return (
    <ScreenHeader
      title={`Period ${period.index} report`}
      subtitle={`${acronym} · ${formatMonthRange(period)}`}
    >
      <HeaderSummary
        leadingLabel={`Due ${formatCalendarDate(period.dueDate)}`}
        leading={<HeaderBadge status={status} />}
        amountLabel="Consolidated total"
        amount={formatEuros(totalEur)}
      />
    </ScreenHeader>
  );
}
