import { defineRoute } from '../../http/route';
import { createListSchema, projectParamsSchema } from '../../http/schemas';
import {
  workPackageInputSchema,
  workPackageParamsSchema,
  workPackageSchema,
  workPackageUpdateSchema,
} from './schemas';
import {
  createWorkPackage,
  deleteWorkPackage,
  listWorkPackages,
  updateWorkPackage,
} from './service';

export const workPackageRoutes = [
  defineRoute({
    method: 'get',
    path: '/projects/{projectId}/work-packages',
    operationId: 'listWorkPackages',
    summary: "Lists the project's work packages by number",
    params: projectParamsSchema,
    response: createListSchema(workPackageSchema),
    handle: async (context, { params }) => ({
      items: await listWorkPackages(context, params.projectId),
    }),
  }),
  defineRoute({
    method: 'post',
    path: '/projects/{projectId}/work-packages',
    operationId: 'createWorkPackage',
    summary: 'Adds a work package (coordinator)',
    params: projectParamsSchema,
    body: workPackageInputSchema,
    response: workPackageSchema,
    status: 201,
    handle: (context, { params, body }) => createWorkPackage(context, params.projectId, body),
  }),
  defineRoute({
    method: 'put',
    path: '/projects/{projectId}/work-packages/{workPackageId}',
    operationId: 'updateWorkPackage',
    summary:
      'Edits a work package, unless hours or deliverables would leave its months (coordinator)',
    params: workPackageParamsSchema,
    body: workPackageUpdateSchema,
    response: workPackageSchema,
    handle: (context, { params, body }) => updateWorkPackage(context, params, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/projects/{projectId}/work-packages/{workPackageId}',
    operationId: 'deleteWorkPackage',
    summary: 'Deletes a work package that no record refers to (coordinator)',
    params: workPackageParamsSchema,
    handle: (context, { params }) => deleteWorkPackage(context, params),
  }),
];
