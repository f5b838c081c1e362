/** The statuses of a timesheet or an expense report. */
export const APPROVAL_STATUSES = ['draft', 'submitted', 'approved', 'returned'] as const;
export type ApprovalStatus = (typeof APPROVAL_STATUSES)[number];

export type ApprovalAction = 'edit' | 'delete' | 'submit' | 'approve' | 'return';

const ALLOWED_STATUSES: Record<ApprovalAction, readonly ApprovalStatus[]> = {
  edit: ['draft', 'returned'],
  delete: ['draft'],
  submit: ['draft', 'returned'],
  approve: ['submitted'],
  return: ['submitted', 'approved'],
};

/** Editing leaves the status as it is, so a returned record keeps its comment until resubmitted. */
export const STATUS_AFTER_ACTION = {
  submit: 'submitted',
  approve: 'approved',
  return: 'returned',
} as const satisfies Partial<Record<ApprovalAction, ApprovalStatus>>;

const STATUS_DESCRIPTIONS: Record<ApprovalStatus, string> = {
  draft: 'is still a draft',
  submitted: 'has been submitted',
  approved: 'has been approved',
  returned: 'has been returned',
};

const ACTION_DESCRIPTIONS: Record<ApprovalAction, string> = {
  edit: 'changed',
  delete: 'deleted',
  ...STATUS_AFTER_ACTION,
};

export function isActionAllowed(status: ApprovalStatus, action: ApprovalAction): boolean {
  return ALLOWED_STATUSES[action].includes(status);
}

/** Returns the message for the user, or undefined when `status` allows `action`. */
export function validateApprovalAction(
  recordName: string,
  status: ApprovalStatus,
  action: ApprovalAction,
): string | undefined {
  if (isActionAllowed(status, action)) {
    return undefined;
  }
  const actionDescription = ACTION_DESCRIPTIONS[action];
  return actionDescription === status
    ? `This ${recordName} has already been ${status}.`
    : `This ${recordName} ${STATUS_DESCRIPTIONS[status]}, so it cannot be ${actionDescription}.`;
}
