import type { StatusAppearance } from '../../components/statuses';
import type { OwnReport } from './useOwnReport';

export const NOT_FILED: StatusAppearance = {
  label: 'No report yet',
  icon: 'receipt',
  tone: 'neutral',
};

export const BLOCKED: StatusAppearance = { label: 'Blocked', icon: 'ban', tone: 'danger' };

/** Undefined when the user has nothing to do with the trip. */
export function getOwnStatus(report: OwnReport): StatusAppearance | undefined {
  if (report.isTraveller) {
    return report.isStarted ? report.badge : NOT_FILED;
  }
  return report.isStarted ? BLOCKED : undefined;
}
