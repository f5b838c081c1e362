import type { Schema } from '../../lib/apiContract';
import { getPersonName } from './PersonRow';
import type { ConfirmedAction } from './useActionSheets';

/** What an administrator can do with a member of the organisation. */
export function listMemberActions(
  member: Schema<'Member'>,
  updateMember: (update: Schema<'MemberUpdate'>) => Promise<unknown>,
): ConfirmedAction[] {
  const name = getPersonName(member);
  const promotion: ConfirmedAction = {
    icon: 'shield-checkmark',
    title: 'Make administrator',
    subtitle: 'Manages staff, pay and statements',
    question: 'Make administrator?',
    consequence: `${name} will see everyone's pay, and manage staff, costs and statements on all your projects.`,
    successMessage: `${name} is now an administrator`,
    run: () => updateMember({ isAdministrator: true }),
  };
  const demotion: ConfirmedAction = {
    icon: 'person',
    title: 'Make staff',
    subtitle: 'Removes the administrator role',
    question: 'Remove the administrator role?',
    consequence: `${name} will no longer see colleagues' pay, and will only open a project after being added to its team.`,
    successMessage: `${name} is now staff`,
    run: () => updateMember({ isAdministrator: false }),
  };
  const deactivation: ConfirmedAction = {
    icon: 'remove-circle',
    title: 'Deactivate',
    subtitle: 'For someone who has left',
    isDestructive: true,
    question: 'Deactivate this person?',
    consequence: `${name} loses access at once. Their hours, expenses and rates stay, and still count. Only an administrator can reactivate them.`,
    successMessage: `${name} was deactivated`,
    run: () => updateMember({ isActive: false }),
  };
  const reactivation: ConfirmedAction = {
    icon: 'refresh-circle',
    title: 'Reactivate',
    subtitle: 'Restores their projects and records',
    question: 'Reactivate this person?',
    consequence: `${name} comes back as staff, on the project teams that they were on before.`,
    successMessage: `${name} was reactivated`,
    run: () => updateMember({ isActive: true }),
  };

  if (!member.isActive) {
    return [reactivation];
  }
  return [member.isAdministrator ? demotion : promotion, deactivation];
}
