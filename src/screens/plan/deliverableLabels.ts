import type { StatusAppearance } from '../../components/statuses';
import { STATUSES } from '../../components/statuses';
import type { Schema } from '../../lib/apiContract';
import { getToday } from '../../lib/calendar';

type Deliverable = Schema<'Deliverable'>;

const PLANNED: StatusAppearance = { ...STATUSES.upcoming, label: 'Planned' };
const ACHIEVED: StatusAppearance = { label: 'Achieved', icon: 'flag', tone: 'success' };
const LATE: StatusAppearance = { label: 'Late', icon: 'alarm', tone: 'danger' };

export function getDeliverableStatus({ kind, status, dueDate }: Deliverable): StatusAppearance {
  if (status === 'submitted') {
    return kind === 'milestone' ? ACHIEVED : STATUSES.submitted;
  }
  if (dueDate < getToday()) {
    return LATE;
  }
  return status === 'planned' ? PLANNED : STATUSES.inProgress;
}
