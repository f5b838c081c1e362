import { OpenApiGeneratorV31, OpenAPIRegistry } from '@asteasolutions/zod-to-openapi';
import packageManifest from '../../package.json';
import type { Route } from './route';
import { errorSchema } from './schemas';

const ERROR_RESPONSE = {
  description: 'An error: 401, 403, 404, 409, 422, 429, 500 or 503',
  content: { 'application/json': { schema: errorSchema } },
};

export function createOpenApiDocument(routes: readonly Route[]) {
  const registry = new OpenAPIRegistry();
  registry.registerComponent('securitySchemes', 'accessToken', { type: 'http', scheme: 'bearer' });
  for (const { operation } of routes) {
    registry.registerPath({
      ...operation,
      responses: { ...operation.responses, default: ERROR_RESPONSE },
    });
  }
  return new OpenApiGeneratorV31(registry.definitions).generateDocument({
    openapi: '3.1.0',
    info: { title: 'Consorta API', version: packageManifest.version },
    security: [{ accessToken: [] }],
  });
}
