import { defineRoute } from '../../http/route';
import { createListSchema, projectParamsSchema } from '../../http/schemas';
import {
  assignmentInputSchema,
  partnerChangesSchema,
  partnerParamsSchema,
  partnerSchema,
  teamMemberParamsSchema,
  teamMemberSchema,
} from './schemas';
import { listPartners, updatePartner } from './service';
import { deleteAssignment, listTeam, saveAssignment } from './teamService';

export const partnerRoutes = [
  defineRoute({
    method: 'get',
    path: '/projects/{projectId}/partners',
    operationId: 'listPartners',
    summary: 'Lists the organisations in the project',
    params: projectParamsSchema,
    response: createListSchema(partnerSchema),
    handle: async (context, { params }) => ({
      items: await listPartners(context, params.projectId),
    }),
  }),
  defineRoute({
    method: 'patch',
    path: '/projects/{projectId}/partners/{orgId}',
    operationId: 'updatePartner',
    summary: "Changes a partner's details (the coordinator, or the partner's administrators)",
    params: partnerParamsSchema,
    body: partnerChangesSchema,
    response: partnerSchema,
    handle: (context, { params, body }) => updatePartner(context, params, body),
  }),
  defineRoute({
    method: 'get',
    path: '/projects/{projectId}/team',
    operationId: 'listTeam',
    summary: "Lists the people of the user's organisation on the project",
    params: projectParamsSchema,
    response: createListSchema(teamMemberSchema),
    handle: async (context, { params }) => ({ items: await listTeam(context, params.projectId) }),
  }),
  defineRoute({
    method: 'put',
    path: '/projects/{projectId}/team/{userId}',
    operationId: 'saveAssignment',
    summary: 'Assigns a member to the project, as staff or as a supervisor (administrator)',
    params: teamMemberParamsSchema,
    body: assignmentInputSchema,
    handle: (context, { params, body }) =>
      saveAssignment(context, params.projectId, params.userId, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/projects/{projectId}/team/{userId}',
    operationId: 'deleteAssignment',
    summary: 'Removes a member from the project and keeps their records (administrator)',
    params: teamMemberParamsSchema,
    handle: (context, { params }) => deleteAssignment(context, params.projectId, params.userId),
  }),
];
