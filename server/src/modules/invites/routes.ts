import type { RateLimit } from '../../http/rateLimiter';
import { defineRoute } from '../../http/route';
import {
  createListSchema,
  organisationParamsSchema,
  projectParamsSchema,
} from '../../http/schemas';
import { acceptInvite, previewInvite } from './acceptanceService';
import {
  inviteCodeInputSchema,
  inviteParamsSchema,
  inviteSchema,
  staffInviteInputSchema,
} from './schemas';
import * as service from './service';

/** Previewing and accepting share one counter, since either reveals whether a code exists. */
const CODE_ATTEMPT_LIMIT: RateLimit = {
  name: 'invite-code',
  maxRequestCount: 20,
  windowSeconds: 15 * 60,
  message: 'You have tried too many codes. Try again in 15 minutes.',
};

export const inviteRoutes = [
  defineRoute({
    method: 'get',
    path: '/projects/{projectId}/invites',
    operationId: 'listPartnerInvites',
    summary: "Lists the project's open partner invites (coordinator)",
    params: projectParamsSchema,
    response: createListSchema(inviteSchema),
    handle: async (context, { params }) => ({
      items: await service.listPartnerInvites(context, params.projectId),
    }),
  }),
  defineRoute({
    method: 'post',
    path: '/projects/{projectId}/invites',
    operationId: 'createPartnerInvite',
    summary: 'Creates a single-use code that adds an organisation to the project (coordinator)',
    params: projectParamsSchema,
    response: inviteSchema,
    status: 201,
    handle: (context, { params }) => service.createPartnerInvite(context, params.projectId),
  }),
  defineRoute({
    method: 'get',
    path: '/organisations/{orgId}/invites',
    operationId: 'listStaffInvites',
    summary: "Lists the organisation's open staff invites (administrator)",
    params: organisationParamsSchema,
    response: createListSchema(inviteSchema),
    handle: async (context, { params }) => ({
      items: await service.listStaffInvites(context, params.orgId),
    }),
  }),
  defineRoute({
    method: 'post',
    path: '/organisations/{orgId}/invites',
    operationId: 'createStaffInvite',
    summary: 'Creates a reusable code that adds people to the organisation (administrator)',
    params: organisationParamsSchema,
    body: staffInviteInputSchema,
    response: inviteSchema,
    status: 201,
    handle: (context, { params, body }) =>
      service.createStaffInvite(context, params.orgId, body.projectId),
  }),
  defineRoute({
    method: 'delete',
    path: '/invites/{inviteId}',
    operationId: 'revokeInvite',
    summary: 'Revokes an invite (administrator of the organisation that issued it)',
    params: inviteParamsSchema,
    handle: (context, { params }) => service.revokeInvite(context, params.inviteId),
  }),
  defineRoute({
    method: 'post',
    path: '/invites/preview',
    operationId: 'previewInvite',
    summary: 'Shows what a code would join, without using it',
    body: inviteCodeInputSchema,
    response: inviteSchema,
    rateLimit: CODE_ATTEMPT_LIMIT,
    handle: (context, { body }) => previewInvite(context, body.code),
  }),
  defineRoute({
    method: 'post',
    path: '/invites/accept',
    operationId: 'acceptInvite',
    summary: 'Joins the organisation or the project that a code is for',
    body: inviteCodeInputSchema,
    response: inviteSchema,
    rateLimit: CODE_ATTEMPT_LIMIT,
    handle: (context, { body }) => acceptInvite(context, body.code),
  }),
];
