import { buildWorkPackageInput } from '../../factories/plan';
import { PROJECT_ADMINISTRATORS, PROJECT_MEMBERS, SIGNED_IN_USERS } from '../actors';
import type { Consortium } from '../consortium';
import type { Samples } from '../sample';

const PROJECT = {
  acronym: 'GRIDX',
  title: 'Flexible grids',
  grantNumber: '101234567',
  startDate: '2025-01-01',
  durationMonths: 48,
  periodEndMonths: [12, 24, 48],
};

function buildDeliverableInput({ project, workPackage }: Consortium) {
  return {
    kind: 'deliverable',
    number: 'D1.2',
    title: 'Pilot report',
    workPackageId: workPackage.id,
    leadOrgId: project.coordinatorOrgId,
    dueMonth: 20,
    type: 'R',
    disseminationLevel: 'PU',
  };
}

export const PROJECT_SAMPLES: Samples = {
  listProjects: { allowedActors: SIGNED_IN_USERS },
  createProject: {
    allowedActors: [...PROJECT_ADMINISTRATORS, 'outsider'],
    createRequest: () => ({ body: { ...PROJECT, grantNumber: '101000002' } }),
  },
  getProject: { allowedActors: PROJECT_MEMBERS },
  updateProject: {
    allowedActors: ['coordinator'],
    createRequest: ({ project }) => ({ body: { ...PROJECT, version: project.version } }),
  },
  deleteProject: {
    allowedActors: ['coordinator'],
    createRequest: ({ emptyProject }) => ({ params: { projectId: emptyProject.id } }),
  },
  listPeriods: { allowedActors: PROJECT_MEMBERS },

  listPartners: { allowedActors: PROJECT_MEMBERS },
  updatePartner: {
    allowedActors: ['coordinator'],
    createRequest: () => ({ body: { number: 3, kind: 'beneficiary', fundingRate: '0.70' } }),
  },
  listTeam: { allowedActors: PROJECT_MEMBERS },
  saveAssignment: {
    allowedActors: ['administrator'],
    createRequest: () => ({ body: { canApprove: true } }),
  },
  deleteAssignment: { allowedActors: ['administrator'] },

  listWorkPackages: { allowedActors: PROJECT_MEMBERS },
  createWorkPackage: {
    allowedActors: ['coordinator'],
    createRequest: ({ project }) => ({ body: buildWorkPackageInput(project, { number: 3 }) }),
  },
  updateWorkPackage: {
    allowedActors: ['coordinator'],
    createRequest: ({ project, workPackage }) => ({
      params: { workPackageId: workPackage.id },
      body: { ...buildWorkPackageInput(project, { endMonth: 30 }), version: 1 },
    }),
  },
  deleteWorkPackage: { allowedActors: ['coordinator'] },

  listDeliverables: { allowedActors: PROJECT_MEMBERS },
  createDeliverable: {
    allowedActors: ['coordinator'],
    createRequest: (consortium) => ({ body: buildDeliverableInput(consortium) }),
  },
  updateDeliverable: {
    allowedActors: ['coordinator'],
    createRequest: (consortium) => ({
      body: { ...buildDeliverableInput(consortium), version: consortium.deliverable.version },
    }),
  },
  updateDeliverableStatus: {
    allowedActors: ['administrator', 'coordinator'],
    createRequest: ({ deliverable: { version } }) => ({
      body: { status: 'submitted', submissionDate: '2026-06-30', version },
    }),
  },
  deleteDeliverable: { allowedActors: ['coordinator'] },

  listReminders: {
    allowedActors: PROJECT_ADMINISTRATORS,
    createRequest: () => ({ params: { subject: 'timesheets' } }),
  },
  sendReminders: {
    allowedActors: ['coordinator'],
    createRequest: () => ({ params: { subject: 'deliverables' } }),
  },
};
