import { formatCount } from '@consorta/domain/numberFormat';
import type { SupportCategory } from '@consorta/domain/supportRules';
import type { SupportStatus } from '@consorta/domain/supportStatus';
import type { IconName } from '../../components/AppIcon';
import { STATUSES, type StatusAppearance } from '../../components/statuses';
import { countDaysBetween, formatCalendarDate, getToday } from '../../lib/calendar';

const MILLISECONDS_PER_MINUTE = 60_000;

export const CATEGORIES: Record<SupportCategory, { label: string; icon: IconName }> = {
  account: { label: 'Account', icon: 'person' },
  project: { label: 'Project', icon: 'briefcase' },
  costs: { label: 'Costs', icon: 'cash' },
  reporting: { label: 'Reporting', icon: 'document-text' },
  other: { label: 'Other', icon: 'help-circle' },
};

export function getAgentStatus(status: SupportStatus): StatusAppearance {
  return status === 'awaitingUser'
    ? { ...STATUSES.awaitingUser, label: 'Awaiting user' }
    : STATUSES[status];
}

/** "today", "yesterday", or the date in `pattern`, with its year unless that is this year. */
export function formatRelativeDay(timestamp: string, pattern = 'd MMM'): string {
  const today = getToday();
  const isThisYear = today.startsWith(formatCalendarDate(timestamp, 'yyyy'));
  return (
    ['today', 'yesterday'][countDaysBetween(timestamp, today)] ??
    formatCalendarDate(timestamp, isThisYear ? pattern : `${pattern} yyyy`)
  );
}

export function formatTimeOfDay(timestamp: string): string {
  return formatCalendarDate(timestamp, 'HH:mm');
}

export function capitaliseText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** "5 min", "3 hours" or "2 days". */
export function formatElapsedTime(timestamp: string): string {
  const minuteCount = Math.floor((Date.now() - Date.parse(timestamp)) / MILLISECONDS_PER_MINUTE);
  const hourCount = Math.floor(minuteCount / 60);
  if (hourCount < 1) {
    return `${Math.max(minuteCount, 1)} min`;
  }
  return hourCount < 24
    ? formatCount(hourCount, 'hour')
    : formatCount(Math.floor(hourCount / 24), 'day');
}

/** "Costs · opened 8 Oct · 2 attachments". */
export function describeRequest(
  { category, attachmentCount }: { category?: SupportCategory; attachmentCount: number },
  detail?: string,
): string {
  return [
    category && CATEGORIES[category].label,
    detail,
    attachmentCount > 0 && formatCount(attachmentCount, 'attachment'),
  ]
    .filter(Boolean)
    .join(' · ');
}
