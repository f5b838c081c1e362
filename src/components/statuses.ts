import type { StatusTone } from '../theme/colors';
import type { IconName } from './AppIcon';

export interface StatusAppearance {
  label: string;
  icon: IconName;
  tone: StatusTone;
}

export const STATUSES = {
  draft: { label: 'Draft', icon: 'create', tone: 'neutral' },
  upcoming: { label: 'Upcoming', icon: 'calendar', tone: 'neutral' },
  locked: { label: 'Locked', icon: 'lock-closed', tone: 'neutral' },
  closed: { label: 'Closed', icon: 'lock-closed', tone: 'neutral' },
  open: { label: 'Open', icon: 'radio-button-on', tone: 'info' },
  submitted: { label: 'Submitted', icon: 'paper-plane', tone: 'info' },
  inReview: { label: 'In review', icon: 'eye', tone: 'info' },
  inProgress: { label: 'In progress', icon: 'sync-circle', tone: 'info' },
  returned: { label: 'Returned', icon: 'arrow-undo', tone: 'warning' },
  awaitingUser: { label: 'Awaiting your reply', icon: 'chatbubble-ellipses', tone: 'warning' },
  approved: { label: 'Approved', icon: 'checkmark-circle', tone: 'success' },
  ready: { label: 'Ready', icon: 'checkmark-circle', tone: 'success' },
  resolved: { label: 'Resolved', icon: 'checkmark-circle', tone: 'success' },
  failed: { label: 'Not sent', icon: 'alert-circle', tone: 'danger' },
  waitingToSend: { label: 'Waiting to send', icon: 'time', tone: 'queued' },
} satisfies Record<string, StatusAppearance>;
