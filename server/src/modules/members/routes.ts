import { defineRoute } from '../../http/route';
import { createListSchema, organisationParamsSchema } from '../../http/schemas';
import { memberParamsSchema, memberSchema, memberUpdateSchema } from './schemas';
import { listMembers, updateMember } from './service';

export const memberRoutes = [
  defineRoute({
    method: 'get',
    path: '/organisations/{orgId}/members',
    operationId: 'listMembers',
    summary: "Lists the organisation's members, deactivated ones included",
    params: organisationParamsSchema,
    response: createListSchema(memberSchema),
    handle: async (context, { params }) => ({ items: await listMembers(context, params.orgId) }),
  }),
  defineRoute({
    method: 'patch',
    path: '/organisations/{orgId}/members/{userId}',
    operationId: 'updateMember',
    summary: 'Promotes, demotes, deactivates or reactivates a member (administrator)',
    params: memberParamsSchema,
    body: memberUpdateSchema,
    response: memberSchema,
    handle: (context, { params, body }) => updateMember(context, params.orgId, params.userId, body),
  }),
];
