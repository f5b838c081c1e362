import type {
  DeliverableKind,
  DeliverableStatus,
  DeliverableType,
  DisseminationLevel,
} from '@consorta/domain/planRules';
import { STATUSES, type StatusAppearance } from '../../components/statuses';
import type { Schema } from '../../lib/apiContract';
import { getToday } from '../../lib/calendar';

type Deliverable = Schema<'Deliverable'>;

export const KIND_LABELS: Record<DeliverableKind, string> = {
  deliverable: 'Deliverable',
  milestone: 'Milestone',
};

export const TYPE_LABELS: Record<DeliverableType, string> = {
  R: 'Document or report (R)',
  DEM: 'Demonstrator, pilot or prototype (DEM)',
  DEC: 'Website, patent or video (DEC)',
  DATA: 'Data set (DATA)',
  DMP: 'Data management plan (DMP)',
  ETHICS: 'Ethics (ETHICS)',
  SECURITY: 'Security (SECURITY)',
  OTHER: 'Software or other (OTHER)',
};

export const DISSEMINATION_LEVEL_LABELS: Record<DisseminationLevel, string> = {
  PU: 'Public (PU)',
  SEN: 'Sensitive (SEN)',
  EUCL: 'EU classified',
};

const PLANNED: StatusAppearance = { ...STATUSES.upcoming, label: 'Planned' };
const ACHIEVED: StatusAppearance = { label: 'Achieved', icon: 'flag', tone: 'success' };
const LATE: StatusAppearance = { label: 'Late', icon: 'alarm', tone: 'danger' };

export const STATUSES_BY_KIND: Record<
  DeliverableKind,
  Record<DeliverableStatus, StatusAppearance>
> = {
  deliverable: { planned: PLANNED, inProgress: STATUSES.inProgress, submitted: STATUSES.submitted },
  milestone: { planned: PLANNED, inProgress: STATUSES.inProgress, submitted: ACHIEVED },
};

export function isLate({ status, dueDate }: Deliverable): boolean {
  return status !== 'submitted' && dueDate < getToday();
}

export function getDeliverableStatus(deliverable: Deliverable): StatusAppearance {
  return isLate(deliverable) ? LATE : STATUSES_BY_KIND[deliverable.kind][deliverable.status];
}
