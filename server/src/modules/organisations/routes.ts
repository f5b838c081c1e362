import { defineRoute } from '../../http/route';
import { organisationParamsSchema } from '../../http/schemas';
import { organisationInputSchema, organisationSchema, organisationUpdateSchema } from './schemas';
import { createOrganisation, updateOrganisation } from './service';

export const organisationRoutes = [
  defineRoute({
    method: 'post',
    path: '/organisations',
    operationId: 'createOrganisation',
    summary: 'Creates an organisation, with the user as its first administrator',
    body: organisationInputSchema,
    response: organisationSchema,
    status: 201,
    handle: (context, { body }) => createOrganisation(context, body),
  }),
  defineRoute({
    method: 'put',
    path: '/organisations/{orgId}',
    operationId: 'updateOrganisation',
    summary: "Changes the organisation's names and country (administrator)",
    params: organisationParamsSchema,
    body: organisationUpdateSchema,
    response: organisationSchema,
    handle: (context, { params, body }) => updateOrganisation(context, params.orgId, body),
  }),
];
