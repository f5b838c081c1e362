import type { ReportingPeriod } from '../../projects/schemas';
import type { DocumentProject } from '../queries';
import { formatDateRange, formatTimestamp } from '../rendering/formats';
import type { DocumentContent } from '../rendering/model';

type Facts = DocumentContent['facts'];

export interface PeriodSource {
  project: DocumentProject;
  period: ReportingPeriod;
  now: Date;
}

export function listProjectFacts({ acronym, title, grantNumber }: DocumentProject): Facts {
  return [
    ['Project', title ? `${acronym} · ${title}` : acronym],
    ['Grant agreement', grantNumber],
  ];
}

export function listPeriodFacts({ project, period }: PeriodSource): Facts {
  const months = `months ${period.startMonth} to ${period.endMonth}`;
  return [
    ...listProjectFacts(project),
    ['Reporting period', `${period.index} · ${formatDateRange(period)} (${months})`],
  ];
}

export function describePeriodStatus({ index, submittedAt }: ReportingPeriod): string {
  return submittedAt
    ? `Period ${index} was submitted in Consorta on ${formatTimestamp(submittedAt)}.`
    : `Period ${index} has not been submitted, so these figures can still change.`;
}
