import { DOCUMENT_MIME_TYPES } from '@consorta/domain/documentRules';
import type { z } from 'zod';
import type { RequestContext } from '../../http/context';
import type { RateLimit } from '../../http/rateLimiter';
import type { Route } from '../../http/route';
import { organisationParamsSchema } from '../../http/schemas';
import { defineDownloadRoute, defineUploadRoute } from '../../http/streamRoute';
import { createHoursImporter } from './hours/importer';
import type { Importer } from './importer';
import { createPayrollImporter } from './payroll/importer';
import {
  confirmationQuerySchema,
  hoursParamsSchema,
  importResultSchema,
  previewQuerySchema,
  previewResponseSchema,
  templateQuerySchema,
} from './schemas';
import { confirmImport, previewImport } from './service';
import { writeTemplate } from './templates';

// A file at the row limit takes seconds of processor time.
const IMPORT_RATE_LIMIT: RateLimit = {
  name: 'imports',
  maxRequestCount: 300,
  windowSeconds: 60 * 60,
  message: 'You have sent many files in a short time. Try again in an hour.',
};

function defineImportRoutes<Params>(definition: {
  name: string;
  path: string;
  params: z.ZodObject & z.ZodType<Params>;
  /** Authorises the user. */
  createImporter(context: RequestContext, params: Params): Importer | Promise<Importer>;
}): Route[] {
  const { name, path } = definition;
  const contract = {
    params: definition.params,
    mimeTypes: [DOCUMENT_MIME_TYPES.xlsx, DOCUMENT_MIME_TYPES.csv],
  };
  return [
    defineDownloadRoute({
      ...contract,
      path: `${path}/template`,
      operationId: `download${name}Template`,
      summary: 'Returns a file to fill in',
      query: templateQuerySchema,
      async handle(context, { params, query }) {
        const importer = await definition.createImporter(context, params);
        return writeTemplate(await importer.createTemplate(context), query.format);
      },
    }),
    defineUploadRoute({
      ...contract,
      method: 'put',
      path: `${path}/preview`,
      operationId: `preview${name}Import`,
      summary: 'Returns what importing the file would change, and stores nothing',
      query: previewQuerySchema,
      response: previewResponseSchema,
      async handle(context, { dependencies, params, query, content }) {
        const importer = await definition.createImporter(context, params);
        await dependencies.rateLimiter.consumeRequest(IMPORT_RATE_LIMIT, context.user.id);
        return previewImport(context, importer, { ...query, content });
      },
    }),
    defineUploadRoute({
      ...contract,
      method: 'put',
      path,
      operationId: `confirm${name}Import`,
      summary: 'Applies all of the file or none of it, if the result is the one previewed',
      query: confirmationQuerySchema,
      response: importResultSchema,
      async handle(context, { dependencies, params, query, content }) {
        const importer = await definition.createImporter(context, params);
        await dependencies.rateLimiter.consumeRequest(IMPORT_RATE_LIMIT, context.user.id);
        return confirmImport(context, dependencies.pool, importer, { ...query, content });
      },
    }),
  ];
}

export const importRoutes = [
  ...defineImportRoutes({
    name: 'Payroll',
    path: '/organisations/{orgId}/payroll-import',
    params: organisationParamsSchema,
    createImporter: (context, { orgId }) => createPayrollImporter(context, orgId),
  }),
  ...defineImportRoutes({
    name: 'Hours',
    path: '/projects/{projectId}/hours-import/{scope}',
    params: hoursParamsSchema,
    createImporter: createHoursImporter,
  }),
];
