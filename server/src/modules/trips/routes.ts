import { defineRoute } from '../../http/route';
import { createListSchema, projectParamsSchema } from '../../http/schemas';
import { tripInputSchema, tripParamsSchema, tripSchema, tripUpdateSchema } from './schemas';
import { createTrip, deleteTrip, getTrip, listTrips, updateTrip } from './service';

export const tripRoutes = [
  defineRoute({
    method: 'get',
    path: '/projects/{projectId}/trips',
    operationId: 'listTrips',
    summary: "Lists the organisation's trips in the project, latest first",
    params: projectParamsSchema,
    response: createListSchema(tripSchema),
    handle: async (context, { params }) => ({ items: await listTrips(context, params.projectId) }),
  }),
  defineRoute({
    method: 'post',
    path: '/projects/{projectId}/trips',
    operationId: 'createTrip',
    summary: 'Records a trip and assigns its travellers to the project',
    params: projectParamsSchema,
    body: tripInputSchema,
    response: tripSchema,
    status: 201,
    handle: (context, { params, body }) => createTrip(context, params.projectId, body),
  }),
  defineRoute({
    method: 'get',
    path: '/trips/{tripId}',
    operationId: 'getTrip',
    summary: "Reads a trip with its travellers and the user's own expense report",
    params: tripParamsSchema,
    response: tripSchema,
    handle: (context, { params }) => getTrip(context, params.tripId),
  }),
  defineRoute({
    method: 'put',
    path: '/trips/{tripId}',
    operationId: 'updateTrip',
    summary: 'Changes a trip (its creator, or an administrator)',
    params: tripParamsSchema,
    body: tripUpdateSchema,
    response: tripSchema,
    handle: (context, { params, body }) => updateTrip(context, params.tripId, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/trips/{tripId}',
    operationId: 'deleteTrip',
    summary: 'Deletes a trip without expense reports (its creator, or an administrator)',
    params: tripParamsSchema,
    handle: (context, { params }) => deleteTrip(context, params.tripId),
  }),
];
