import { APPROVAL_STATUSES, isActionAllowed, validateApprovalAction } from './approvalStatus';

describe('isActionAllowed', () => {
  it.each([
    ['edit', ['draft', 'returned']],
    ['delete', ['draft']],
    ['submit', ['draft', 'returned']],
    ['approve', ['submitted']],
    ['return', ['submitted', 'approved']],
  ] as const)('allows %s in %j', (action, expectedStatuses) => {
    const statuses = APPROVAL_STATUSES.filter((status) => isActionAllowed(status, action));
    expect(statuses).toEqual(expectedStatuses);
  });
});

describe('validateApprovalAction', () => {
  it('names the status that prevents the action', () => {
    expect(validateApprovalAction('timesheet', 'approved', 'edit')).toBe(
      'This timesheet has been approved, so it cannot be changed.',
    );
  });

  it('reports a repeated action', () => {
    expect(validateApprovalAction('timesheet', 'submitted', 'submit')).toBe(
      'This timesheet has already been submitted.',
    );
  });
});
