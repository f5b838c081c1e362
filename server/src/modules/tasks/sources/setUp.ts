import { queryRows } from '../../../database/query';
import type { Project } from '../../projects/schemas';
import type { Task } from '../schemas';
import type { DerivedTask, TaskScope } from '../taskSource';

interface SetUpState {
  projectId: string;
  role: Project['role'];
  hasWorkPackages: boolean;
  hasDeliverables: boolean;
  hasInvitedPartner: boolean;
  hasTeam: boolean;
  hasTimesheets: boolean;
}

interface SetUpStep extends Pick<Task, 'title' | 'detail' | 'target'> {
  isOpen(state: SetUpState): boolean;
}

// A project may have one partner or one person, so the optional steps end with the first timesheet.
const SET_UP_STEPS: SetUpStep[] = [
  {
    title: 'Add the work packages',
    detail: 'Hours are logged on them',
    target: { type: 'newWorkPackage' },
    isOpen: (state) => state.role === 'coordinator' && !state.hasWorkPackages,
  },
  {
    title: 'Invite your partners',
    detail: 'Each organisation joins with a code',
    target: { type: 'invitePartner' },
    isOpen: (state) =>
      state.role === 'coordinator' && !state.hasInvitedPartner && !state.hasTimesheets,
  },
  {
    title: 'Add your team',
    detail: 'The colleagues who work on this project',
    target: { type: 'team' },
    isOpen: (state) => !state.hasTeam && !state.hasTimesheets,
  },
  {
    title: 'Plan the deliverables',
    detail: 'From Annex 1 of the grant agreement',
    target: { type: 'newDeliverable' },
    isOpen: (state) =>
      state.role === 'coordinator' && !state.hasDeliverables && !state.hasTimesheets,
  },
];

export async function listSetUpTasks({ database, userId }: TaskScope): Promise<DerivedTask[]> {
  const states = await queryRows<SetUpState>(
    database,
    `SELECT project_id AS "projectId", role,
       EXISTS (SELECT FROM work_packages WHERE project_id = own.project_id) AS "hasWorkPackages",
       EXISTS (SELECT FROM deliverables WHERE project_id = own.project_id) AS "hasDeliverables",
       EXISTS (
         SELECT FROM partners WHERE project_id = own.project_id AND org_id <> own.org_id
         UNION ALL
         SELECT FROM invites
         WHERE (org_id, project_id, kind) = (own.org_id, own.project_id, 'partner')
           AND revoked_at IS NULL
       ) AS "hasInvitedPartner",
       EXISTS (
         SELECT FROM project_assignments WHERE (project_id, org_id) = (own.project_id, own.org_id)
       ) AS "hasTeam",
       EXISTS (
         SELECT FROM timesheets WHERE (project_id, org_id) = (own.project_id, own.org_id)
       ) AS "hasTimesheets"
     FROM project_memberships own WHERE user_id = $1 AND role <> 'staff'`,
    [userId],
  );
  return states.flatMap((state) =>
    SET_UP_STEPS.filter((step) => step.isOpen(state)).map(({ title, detail, target }) => ({
      projectId: state.projectId,
      title,
      detail,
      urgency: 'normal',
      target,
    })),
  );
}
