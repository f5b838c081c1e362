import { createEmailAddress } from '../../factories/accounts';
import { anonymousClient, getLatestSignInCode } from '../../testServer';
import {
  ACTORS,
  PARTNER_MEMBERS,
  PROJECT_ADMINISTRATORS,
  PROJECT_MEMBERS,
  SIGNED_IN_USERS,
} from '../actors';
import type { Samples } from '../sample';

const ORGANISATION = { legalName: 'Brenholt BV', shortName: 'Brenholt', country: 'NL' };

export const ACCOUNT_SAMPLES: Samples = {
  getHealth: { allowedActors: ACTORS },
  sendSignInCode: {
    allowedActors: ACTORS,
    createRequest: () => ({ body: { email: createEmailAddress() } }),
  },
  verifySignInCode: {
    allowedActors: ACTORS,
    async createRequest() {
      const email = createEmailAddress();
      await anonymousClient.post('/auth/session').send({ email }).expect(204);
      return { body: { email, code: getLatestSignInCode(email) } };
    },
  },
  revokeAccessToken: { allowedActors: SIGNED_IN_USERS },
  getProfile: { allowedActors: SIGNED_IN_USERS },
  updateProfile: {
    allowedActors: SIGNED_IN_USERS,
    createRequest: () => ({ body: { displayName: 'Ana Sousa' } }),
  },
  getEmailPreferences: { allowedActors: SIGNED_IN_USERS },
  updateEmailPreferences: {
    allowedActors: SIGNED_IN_USERS,
    createRequest: () => ({ body: { returnedItems: false, reminders: true, weeklyDigest: false } }),
  },
  listTasks: { allowedActors: SIGNED_IN_USERS },

  createOrganisation: {
    allowedActors: ['deactivated', 'agent'],
    rejectedActors: [...PROJECT_MEMBERS, 'outsider'],
    createRequest: () => ({ body: ORGANISATION }),
  },
  updateOrganisation: {
    allowedActors: ['administrator'],
    createRequest: () => ({ body: { ...ORGANISATION, version: 1 } }),
  },
  listMembers: { allowedActors: PARTNER_MEMBERS },
  updateMember: {
    allowedActors: ['administrator'],
    createRequest: () => ({ body: { isAdministrator: true, isActive: true } }),
  },

  listPartnerInvites: { allowedActors: ['coordinator'] },
  createPartnerInvite: { allowedActors: ['coordinator'] },
  listStaffInvites: { allowedActors: ['administrator'] },
  createStaffInvite: {
    allowedActors: ['administrator'],
    createRequest: ({ project }) => ({ body: { projectId: project.id } }),
  },
  revokeInvite: {
    allowedActors: ['administrator'],
    createRequest: ({ staffInvite }) => ({ params: { inviteId: staffInvite.id } }),
  },
  previewInvite: {
    allowedActors: ['outsider', 'agent', 'deactivated'],
    rejectedActors: PROJECT_ADMINISTRATORS,
    createRequest: ({ partnerInvite }) => ({ body: { code: partnerInvite.code } }),
  },
  acceptInvite: {
    allowedActors: ['outsider'],
    rejectedActors: [...PROJECT_ADMINISTRATORS, 'agent', 'deactivated'],
    createRequest: ({ partnerInvite }) => ({ body: { code: partnerInvite.code } }),
  },
};
