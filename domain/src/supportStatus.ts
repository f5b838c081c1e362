export const SUPPORT_STATUSES = [
  'open',
  'awaitingUser',
  'inProgress',
  'resolved',
  'closed',
] as const;
export type SupportStatus = (typeof SUPPORT_STATUSES)[number];

export type SupportAction = 'userReply' | 'agentReply' | 'askForInformation' | 'resolve' | 'close';

export const CLOSING_DELAY_DAYS = 14;
const MILLISECONDS_PER_DAY = 24 * 60 * 60 * 1000;

/** The statuses in which the next step is an agent's. */
export const ACTIVE_STATUSES: readonly SupportStatus[] = ['open', 'inProgress'];
export const FINISHED_STATUSES: readonly SupportStatus[] = ['resolved', 'closed'];

const UNFINISHED_TRANSITIONS = {
  askForInformation: 'awaitingUser',
  resolve: 'resolved',
  close: 'closed',
} as const;

/** An action that is missing from a status's row is refused. */
const TRANSITIONS: Record<SupportStatus, Partial<Record<SupportAction, SupportStatus>>> = {
  open: { userReply: 'open', agentReply: 'inProgress', ...UNFINISHED_TRANSITIONS },
  awaitingUser: { userReply: 'inProgress', agentReply: 'awaitingUser', ...UNFINISHED_TRANSITIONS },
  inProgress: { userReply: 'inProgress', agentReply: 'inProgress', ...UNFINISHED_TRANSITIONS },
  resolved: { userReply: 'open', agentReply: 'resolved', close: 'closed' },
  closed: {},
};

/** Undefined when `status` refuses `action`. */
export function getNextSupportStatus(
  status: SupportStatus,
  action: SupportAction,
): SupportStatus | undefined {
  return TRANSITIONS[status][action];
}

export function getMessageAction(message: {
  fromAgent: boolean;
  isInformationRequest: boolean;
}): SupportAction {
  if (!message.fromAgent) {
    return 'userReply';
  }
  return message.isInformationRequest ? 'askForInformation' : 'agentReply';
}

/** When a request that was resolved at `resolvedAt` closes. */
export function getClosingTime(resolvedAt: Date): Date {
  return new Date(resolvedAt.getTime() + CLOSING_DELAY_DAYS * MILLISECONDS_PER_DAY);
}

/** Only an unanswered request can be deleted. */
export function isAnswered(messages: readonly { fromAgent: boolean }[]): boolean {
  return messages.some((message) => message.fromAgent);
}
