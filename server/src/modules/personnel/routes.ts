import { z } from 'zod';
import { defineRoute } from '../../http/route';
import {
  createListSchema,
  organisationParamsSchema,
  yearParameterSchema,
} from '../../http/schemas';
import { partnerParamsSchema } from '../partners/schemas';
import { replaceCostEntries } from './costEntryService';
import { getEmployments, setEmployments, setOutsideDays } from './employmentService';
import { compareMethods } from './methodComparison';
import {
  costEntriesInputSchema,
  employmentsInputSchema,
  employmentsSchema,
  methodComparisonSchema,
  outsideDaysInputSchema,
  personKeySchema,
  personnelYearSchema,
  memberRateSchema,
  personnelRateInputSchema,
  personYearKeySchema,
  personnelRateSchema,
  rateDeletionQuerySchema,
} from './schemas';
import {
  deletePersonnelRate,
  getPersonnelRate,
  getPersonnelYear,
  listMemberRates,
  setPersonnelRate,
} from './service';

const RATE_PATH = '/organisations/{orgId}/personnel-rates/{userId}/{year}';
const YEAR_PATH = '/organisations/{orgId}/personnel-years/{userId}/{year}';
const EMPLOYMENTS_PATH = '/organisations/{orgId}/employments/{userId}';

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
    params: personYearKeySchema,
    response: personnelRateSchema,
    handle: (context, { params }) => getPersonnelRate(context, params),
  }),
  defineRoute({
    method: 'put',
    path: RATE_PATH,
    operationId: 'setPersonnelRate',
    summary: "Replaces a person's cost entries of a year with one figure (administrator)",
    params: personYearKeySchema,
    body: personnelRateInputSchema,
    response: personnelRateSchema,
    handle: (context, { params, body }) => setPersonnelRate(context, params, body),
  }),
  defineRoute({
    method: 'delete',
    path: RATE_PATH,
    operationId: 'deletePersonnelRate',
    summary: "Removes a person's annual cost (administrator)",
    params: personYearKeySchema,
    query: rateDeletionQuerySchema,
    handle: (context, { params, query }) => deletePersonnelRate(context, params, query.version),
  }),
  defineRoute({
    method: 'get',
    path: YEAR_PATH,
    operationId: 'getPersonnelYear',
    summary: "Reads a person's contracts, costs, cap and rate (that person, or an administrator)",
    params: personYearKeySchema,
    response: personnelYearSchema,
    handle: (context, { params }) => getPersonnelYear(context, params),
  }),
  defineRoute({
    method: 'put',
    path: `${YEAR_PATH}/cost-entries`,
    operationId: 'setCostEntries',
    summary: "Replaces a person's cost entries of a year (administrator)",
    params: personYearKeySchema,
    body: costEntriesInputSchema,
    response: personnelYearSchema,
    handle: async (context, { params, body: { items, version } }) => {
      await replaceCostEntries(context, params.orgId, [{ ...params, entries: items, version }]);
      return getPersonnelYear(context, params);
    },
  }),
  defineRoute({
    method: 'put',
    path: `${YEAR_PATH}/outside-days`,
    operationId: 'setOutsideDays',
    summary: "Sets a person's days on EU grants outside the app (administrator)",
    params: personYearKeySchema,
    body: outsideDaysInputSchema,
    response: personnelYearSchema,
    handle: async (context, { params, body }) => {
      await setOutsideDays(context, params, body);
      return getPersonnelYear(context, params);
    },
  }),
  defineRoute({
    method: 'get',
    path: EMPLOYMENTS_PATH,
    operationId: 'getEmployments',
    summary: "Reads a person's employments and parental leaves (that person, or an administrator)",
    params: personKeySchema,
    response: employmentsSchema,
    handle: (context, { params }) => getEmployments(context, params),
  }),
  defineRoute({
    method: 'put',
    path: EMPLOYMENTS_PATH,
    operationId: 'setEmployments',
    summary: "Replaces a person's employments and parental leaves (administrator)",
    params: personKeySchema,
    body: employmentsInputSchema,
    response: employmentsSchema,
    handle: (context, { params, body }) => setEmployments(context, params, body),
  }),
  defineRoute({
    method: 'get',
    path: '/projects/{projectId}/partners/{orgId}/method-comparison',
    operationId: 'compareMethods',
    summary: "Calculates personnel costs under both methods (the partner's administrators)",
    params: partnerParamsSchema,
    response: createListSchema(methodComparisonSchema),
    handle: async (context, { params }) => ({ items: await compareMethods(context, params) }),
  }),
];
