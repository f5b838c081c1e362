import { formatDateRange } from '../../../calendar';
import type { ReportingPeriod } from '../../projects/schemas';
import type { Submission } from '../../statements/schemas';
import type { DocumentProject } from '../queries';
import { formatTimestamp } from '../rendering/formats';
import type { DocumentContent } from '../rendering/model';

type Facts = DocumentContent['facts'];

export interface PeriodSource {
  project: DocumentProject;
  period: ReportingPeriod;
  /** The one that the document shows. Null when the figures are from today's records. */
  submission: Submission | null;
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

export function describePeriodStatus({
  period,
  submission,
}: PeriodSource): Pick<DocumentContent, 'status' | 'statusText'> {
  if (!submission) {
    const statusText = `Period ${period.index} has not been submitted, so these figures can still change.`;
    return { status: 'draft', statusText };
  }
  const { number, submittedAt, reopening } = submission;
  const submissionText = `Version ${number} of period ${period.index} was submitted in Consorta on ${formatTimestamp(submittedAt)}.`;
  if (!reopening) {
    return { status: 'submitted', statusText: submissionText };
  }
  const reopeningText = `It was reopened on ${formatTimestamp(reopening.reopenedAt)}, with the reason: ${reopening.reason}`;
  return { status: 'superseded', statusText: `${submissionText} ${reopeningText}` };
}
