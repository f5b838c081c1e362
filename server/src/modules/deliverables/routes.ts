import { defineRoute } from '../../http/route';
import { createListSchema, projectParamsSchema } from '../../http/schemas';
import {
  deliverableInputSchema,
  deliverableParamsSchema,
  deliverableSchema,
  deliverableStatusUpdateSchema,
  deliverableUpdateSchema,
} from './schemas';
import {
  createDeliverable,
  deleteDeliverable,
  listDeliverables,
  updateDeliverable,
  updateDeliverableStatus,
} from './service';

export const deliverableRoutes = [
  defineRoute({
    method: 'get',
    path: '/projects/{projectId}/deliverables',
    operationId: 'listDeliverables',
    summary: "Lists the project's deliverables and milestones by due month",
    params: projectParamsSchema,
    response: createListSchema(deliverableSchema),
    handle: async (context, { params }) => ({
      items: await listDeliverables(context, params.projectId),
    }),
  }),
  defineRoute({
    method: 'post',
    path: '/projects/{projectId}/deliverables',
    operationId: 'createDeliverable',
    summary: 'Plans a deliverable or a milestone (coordinator)',
    params: projectParamsSchema,
    body: deliverableInputSchema,
    response: deliverableSchema,
    status: 201,
    handle: (context, { params, body }) => createDeliverable(context, params.projectId, body),
  }),
  defineRoute({
    method: 'put',
    path: '/projects/{projectId}/deliverables/{deliverableId}',
    operationId: 'updateDeliverable',
    summary: 'Edits the plan of a deliverable or a milestone (coordinator)',
    params: deliverableParamsSchema,
    body: deliverableUpdateSchema,
    response: deliverableSchema,
    handle: (context, { params, body }) => updateDeliverable(context, params, body),
  }),
  defineRoute({
    method: 'put',
    path: '/projects/{projectId}/deliverables/{deliverableId}/status',
    operationId: 'updateDeliverableStatus',
    summary: "Sets the status (the lead partner's administrator, or the coordinator)",
    params: deliverableParamsSchema,
    body: deliverableStatusUpdateSchema,
    response: deliverableSchema,
    handle: (context, { params, body }) => updateDeliverableStatus(context, params, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/projects/{projectId}/deliverables/{deliverableId}',
    operationId: 'deleteDeliverable',
    summary: 'Deletes a deliverable or a milestone (coordinator)',
    params: deliverableParamsSchema,
    handle: (context, { params }) => deleteDeliverable(context, params),
  }),
];
