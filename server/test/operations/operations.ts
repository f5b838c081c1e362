import { Agent } from 'node:http';
import request from 'supertest';
import { afterAll } from 'vitest';
import { z } from 'zod';
import openApiDocument from '../../openapi.json';
import type { Actor } from './actors';
import { createConsortium, type Consortium } from './consortium';
import { startRollbackServer } from './rollbackServer';
import type { SampleRequest } from './sample';
import { SAMPLES } from './samples';

const pathItemSchema = z.partialRecord(
  z.enum(['get', 'post', 'put', 'patch', 'delete']),
  z.object({ operationId: z.string() }),
);

export const OPERATIONS = Object.entries(openApiDocument.paths).flatMap(([path, pathItem]) => {
  const methods = pathItemSchema.parse(pathItem);
  return pathItemSchema.keyType.options.flatMap((method) => {
    const operation = methods[method];
    return operation ? [{ ...operation, method, path }] : [];
  });
});

export const SAMPLED_OPERATIONS = OPERATIONS.flatMap((operation) => {
  const sample = SAMPLES[operation.operationId];
  return sample ? [{ ...operation, sample }] : [];
});

type Operation = (typeof OPERATIONS)[number];
export type SampledOperation = (typeof SAMPLED_OPERATIONS)[number];

const PATH_PARAMETER_PATTERN = /\{(\w+)\}/g;

/** The sample's request, with exactly the parameters that the path has. */
export async function createSampleRequest(
  { path, sample }: SampledOperation,
  consortium: Consortium,
): Promise<SampleRequest> {
  const { params, ...parts } = (await sample.createRequest?.(consortium)) ?? {};
  const allParams = { ...consortium.defaultParams, ...params };
  const names = [...path.matchAll(PATH_PARAMETER_PATTERN)].map(([, name = '']) => name);
  return { ...parts, params: Object.fromEntries(names.map((name) => [name, allParams[name]])) };
}

/** Creates the sample records, and a `sendApiRequest` that leaves them as they are. */
export async function setUpOperations() {
  const consortium = await createConsortium();
  const { server, runAndRollBack } = await startRollbackServer();
  const agent = new Agent({ keepAlive: true });
  afterAll(() => agent.destroy());

  function sendApiRequest(
    { method, path }: Operation,
    actor: Actor,
    { params = {}, query = {}, body }: SampleRequest,
  ) {
    const url = path.replace(PATH_PARAMETER_PATTERN, (_match, name: string) =>
      encodeURIComponent(String(params[name])),
    );
    const httpRequest = request(server)[method](url).query(query).agent(agent).buffer(true);
    if (actor !== 'anonymous') {
      httpRequest.auth(consortium.people[actor].accessToken, { type: 'bearer' });
    }
    if (body !== undefined) {
      const isBinary = Buffer.isBuffer(body);
      httpRequest.type(isBinary ? 'bin' : 'json').send(isBinary ? body : JSON.stringify(body));
    }
    return runAndRollBack(() => httpRequest);
  }

  return { consortium, sendApiRequest };
}
