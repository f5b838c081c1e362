import { z } from 'zod';
import { defineRoute } from '../../http/route';
import {
  createListSchema,
  organisationParamsSchema,
  yearParameterSchema,
} from '../../http/schemas';
import {
  memberRateSchema,
  personnelRateInputSchema,
  personnelRateKeySchema,
  personnelRateSchema,
} from './schemas';
import {
  deletePersonnelRate,
  getPersonnelRate,
  listMemberRates,
  setPersonnelRate,
} from './service';

const RATE_PATH = '/organisations/{orgId}/personnel-rates/{userId}/{year}';

export const personnelRoutes = [
  defineRoute({
    method: 'get',
    path: '/organisations/{orgId}/personnel-rates',
    operationId: 'listMemberRates',
    summary: 'Lists the members with their rate and hours in a year (administrator)',
    params: organisationParamsSchema,
    query: z.object({ year: yearParameterSchema }),
    response: createListSchema(memberRateSchema),
    handle: async (context, { params, query }) => ({
      items: await listMemberRates(context, params.orgId, query.year),
    }),
  }),
  defineRoute({
    method: 'get',
    path: RATE_PATH,
    operationId: 'getPersonnelRate',
    summary: "Reads a person's rate (that person, or an administrator)",
    params: personnelRateKeySchema,
    response: personnelRateSchema,
    handle: (context, { params }) => getPersonnelRate(context, params),
  }),
  defineRoute({
    method: 'put',
    path: RATE_PATH,
    operationId: 'setPersonnelRate',
    summary: "Sets a person's annual cost (administrator)",
    params: personnelRateKeySchema,
    body: personnelRateInputSchema,
    response: personnelRateSchema,
    handle: (context, { params, body }) => setPersonnelRate(context, params, body.annualCostEur),
  }),
  defineRoute({
    method: 'delete',
    path: RATE_PATH,
    operationId: 'deletePersonnelRate',
    summary: "Removes a person's annual cost (administrator)",
    params: personnelRateKeySchema,
    handle: (context, { params }) => deletePersonnelRate(context, params),
  }),
];
