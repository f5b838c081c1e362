import { defineRoute } from '../../http/route';
import { periodParamsSchema } from '../statements/figureSchemas';
import {
  acceptanceInputSchema,
  adjustmentInputSchema,
  adjustmentListSchema,
  adjustmentParamsSchema,
  adjustmentSchema,
  adjustmentUpdateSchema,
} from './schemas';
import {
  acceptProposal,
  createAdjustment,
  deleteAdjustment,
  listAdjustments,
  updateAdjustment,
} from './service';

export const adjustmentRoutes = [
  defineRoute({
    method: 'get',
    path: '/periods/{periodId}/adjustments',
    operationId: 'listAdjustments',
    summary: "Lists the organisation's adjustments in a period, and proposed ones (administrator)",
    params: periodParamsSchema,
    response: adjustmentListSchema,
    handle: (context, { params }) => listAdjustments(context, params.periodId),
  }),
  defineRoute({
    method: 'post',
    path: '/periods/{periodId}/adjustments',
    operationId: 'createAdjustment',
    summary: 'Claims a correction of a submitted period in this open one (administrator)',
    params: periodParamsSchema,
    body: adjustmentInputSchema,
    response: adjustmentSchema,
    status: 201,
    handle: (context, { params, body }) => createAdjustment(context, params.periodId, body),
  }),
  defineRoute({
    method: 'post',
    path: '/periods/{periodId}/adjustments/accept-proposal',
    operationId: 'acceptAdjustmentProposal',
    summary: 'Claims the proposed adjustment of a submitted period (administrator)',
    params: periodParamsSchema,
    body: acceptanceInputSchema,
    response: adjustmentSchema,
    status: 201,
    handle: (context, { params, body }) => acceptProposal(context, params.periodId, body),
  }),
  defineRoute({
    method: 'put',
    path: '/adjustments/{adjustmentId}',
    operationId: 'updateAdjustment',
    summary: "Replaces an adjustment's values (its organisation's administrator)",
    params: adjustmentParamsSchema,
    body: adjustmentUpdateSchema,
    response: adjustmentSchema,
    handle: (context, { params, body }) => updateAdjustment(context, params.adjustmentId, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/adjustments/{adjustmentId}',
    operationId: 'deleteAdjustment',
    summary: "Deletes an adjustment (its organisation's administrator)",
    params: adjustmentParamsSchema,
    handle: (context, { params }) => deleteAdjustment(context, params.adjustmentId),
  }),
];
