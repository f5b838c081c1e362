import { useDeleteAssignment, useSaveAssignment } from '../../hooks/partners';
import type { Schema } from '../../lib/apiContract';
import { getPersonName } from './PersonRow';
import type { ConfirmedAction } from './useActionSheets';

/** Returns a function that lists what an administrator can do with staff on the project. */
export function useTeamActions(projectId: string) {
  const assignmentSave = useSaveAssignment(projectId);
  const assignmentDeletion = useDeleteAssignment(projectId);

  return function listTeamActions(member: Schema<'TeamMember'>): ConfirmedAction[] {
    const { userId } = member;
    const name = getPersonName(member);
    const promotion: ConfirmedAction = {
      icon: 'checkmark-done',
      title: 'Make supervisor',
      subtitle: 'Approves timesheets and expenses',
      question: 'Make supervisor?',
      consequence: `${name} will approve and return your organisation's timesheets and expense reports on this project, without seeing anyone's pay.`,
      successMessage: `${name} is now a supervisor`,
      run: () => assignmentSave.mutateAsync({ userId, canApprove: true }),
    };
    const demotion: ConfirmedAction = {
      icon: 'person',
      title: 'Make staff',
      subtitle: 'Removes the supervisor role',
      question: 'Remove the supervisor role?',
      consequence: `${name} stays on the project, but can no longer approve. Their earlier approvals stand.`,
      successMessage: `${name} is now staff`,
      run: () => assignmentSave.mutateAsync({ userId, canApprove: false }),
    };
    const removal: ConfirmedAction = {
      icon: 'person-remove',
      title: 'Remove from project',
      isDestructive: true,
      question: 'Remove from this project?',
      consequence: `${name} can no longer open it. The hours and expenses that they recorded stay, and still count.`,
      successMessage: `${name} was removed from the project`,
      run: () => assignmentDeletion.mutateAsync(userId),
    };
    return [member.canApprove ? demotion : promotion, removal];
  };
}
