import { defineRoute } from '../../http/route';
import { createListSchema, projectParamsSchema } from '../../http/schemas';
import { deleteProject, updateProject } from './editService';
import {
  projectInputSchema,
  projectSchema,
  projectUpdateSchema,
  reportingPeriodSchema,
} from './schemas';
import { createProject, getProject, listPeriods, listProjects } from './service';

export const projectRoutes = [
  defineRoute({
    method: 'get',
    path: '/projects',
    operationId: 'listProjects',
    summary: "Lists the user's projects",
    response: createListSchema(projectSchema),
    handle: async (context) => ({ items: await listProjects(context) }),
  }),
  defineRoute({
    method: 'post',
    path: '/projects',
    operationId: 'createProject',
    summary: "Creates a project that the user's organisation coordinates (administrator)",
    body: projectInputSchema,
    response: projectSchema,
    status: 201,
    handle: (context, { body }) => createProject(context, body),
  }),
  defineRoute({
    method: 'get',
    path: '/projects/{projectId}',
    operationId: 'getProject',
    summary: 'Reads a project with its periods and months',
    params: projectParamsSchema,
    response: projectSchema,
    handle: (context, { params }) => getProject(context, params.projectId),
  }),
  defineRoute({
    method: 'put',
    path: '/projects/{projectId}',
    operationId: 'updateProject',
    summary: 'Edits a project, unless records would fall out of range (coordinator)',
    params: projectParamsSchema,
    body: projectUpdateSchema,
    response: projectSchema,
    handle: (context, { params, body }) => updateProject(context, params.projectId, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/projects/{projectId}',
    operationId: 'deleteProject',
    summary: "Deletes a project without submissions or other partners' records (coordinator)",
    params: projectParamsSchema,
    handle: (context, { params }) => deleteProject(context, params.projectId),
  }),
  defineRoute({
    method: 'get',
    path: '/projects/{projectId}/periods',
    operationId: 'listPeriods',
    summary: "Lists the project's reporting periods",
    params: projectParamsSchema,
    response: createListSchema(reportingPeriodSchema),
    handle: async (context, { params }) => ({
      items: await listPeriods(context, params.projectId),
    }),
  }),
];
