import type { RateLimit } from '../../http/rateLimiter';
import { defineRoute } from '../../http/route';
import { getQueuePage } from './queueService';
import {
  queueFilterSchema,
  queuePageSchema,
  supportMessageInputSchema,
  supportMessageSchema,
  supportRequestInputSchema,
  supportRequestListSchema,
  supportRequestParamsSchema,
  supportRequestSchema,
} from './schemas';
import {
  createSupportMessage,
  createSupportRequest,
  deleteSupportRequest,
  finishSupportRequest,
  getSupportRequest,
  listSupportRequests,
} from './service';

const REQUESTS_PER_USER: RateLimit = {
  name: 'support-requests-per-user',
  maxRequestCount: 60,
  windowSeconds: 3600,
  message: 'You have sent many requests in a short time. Try again in an hour.',
};

export const supportRoutes = [
  defineRoute({
    method: 'get',
    path: '/support-requests',
    operationId: 'listSupportRequests',
    summary: "Lists the user's own requests: those awaiting their reply, then the latest updated",
    response: supportRequestListSchema,
    handle: listSupportRequests,
  }),
  defineRoute({
    method: 'post',
    path: '/support-requests',
    operationId: 'createSupportRequest',
    summary: 'Opens a request',
    body: supportRequestInputSchema,
    response: supportRequestSchema,
    status: 201,
    rateLimit: REQUESTS_PER_USER,
    handle: (context, { body }) => createSupportRequest(context, body),
  }),
  defineRoute({
    method: 'get',
    path: '/support-requests/{requestId}',
    operationId: 'getSupportRequest',
    summary: 'Reads a request with its thread (its requester, agent)',
    params: supportRequestParamsSchema,
    response: supportRequestSchema,
    handle: (context, { params }) => getSupportRequest(context, params.requestId),
  }),
  defineRoute({
    method: 'delete',
    path: '/support-requests/{requestId}',
    operationId: 'deleteSupportRequest',
    summary: 'Deletes a request in which no agent has written (its requester)',
    params: supportRequestParamsSchema,
    handle: (context, { params }) => deleteSupportRequest(context, params.requestId),
  }),
  defineRoute({
    method: 'post',
    path: '/support-requests/{requestId}/messages',
    operationId: 'createSupportMessage',
    summary: 'Replies (its requester, agent) or asks for information (agent)',
    params: supportRequestParamsSchema,
    body: supportMessageInputSchema,
    response: supportMessageSchema,
    status: 201,
    handle: (context, { params, body }) => createSupportMessage(context, params.requestId, body),
  }),
  defineRoute({
    method: 'post',
    path: '/support-requests/{requestId}/resolve',
    operationId: 'resolveSupportRequest',
    summary: 'Resolves a request, which closes later unless its requester replies (agent)',
    params: supportRequestParamsSchema,
    response: supportRequestSchema,
    handle: (context, { params }) => finishSupportRequest(context, params.requestId, 'resolve'),
  }),
  defineRoute({
    method: 'post',
    path: '/support-requests/{requestId}/close',
    operationId: 'closeSupportRequest',
    summary: 'Closes a request permanently (agent)',
    params: supportRequestParamsSchema,
    response: supportRequestSchema,
    handle: (context, { params }) => finishSupportRequest(context, params.requestId, 'close'),
  }),
  defineRoute({
    method: 'get',
    path: '/support-queue',
    operationId: 'getSupportQueue',
    summary:
      "Lists other users' requests: longest waiting first, finished ones latest first (agent)",
    query: queueFilterSchema,
    response: queuePageSchema,
    handle: (context, { query }) => getQueuePage(context, query),
  }),
];
