import type { Request } from 'express';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import type { z } from 'zod';
import type { Dependencies } from '../dependencies';
import { authenticateRequest } from './authentication';
import type { RequestContext } from './context';
import { HttpError } from './errors';
import { parseInput } from './parseInput';
import { createRequestContext, type Route } from './route';

// These routes run outside a transaction: `context.database` is the pool, so no connection is held
// while bytes stream. A handler that needs a transaction opens a short one before or afterwards.

const SOCKET_IDLE_TIMEOUT_MS = 120_000;

interface StreamRouteContract<Params, Query> {
  path: string;
  operationId: string;
  summary: string;
  params: z.ZodObject & z.ZodType<Params>;
  query?: z.ZodObject & z.ZodType<Query>;
  mimeTypes: readonly string[];
}

interface StreamRouteInput<Params, Query> {
  params: Params;
  query: Query;
  dependencies: Dependencies;
}

export interface Download {
  fileName: string;
  mimeType: string;
  /** Lets the client detect a truncated response. Omit it when the size is not known in advance. */
  sizeBytes?: number;
  content: Readable;
}

function describeBinaryContent(mimeTypes: readonly string[]) {
  const schema = { type: 'string', format: 'binary' } as const;
  return Object.fromEntries(mimeTypes.map((mimeType) => [mimeType, { schema }]));
}

async function prepareRequest<Params, Query>(
  { params, query }: StreamRouteContract<Params, Query>,
  dependencies: Dependencies,
  request: Request,
) {
  request.setTimeout(SOCKET_IDLE_TIMEOUT_MS);
  const user = await authenticateRequest(dependencies, request);
  const input: StreamRouteInput<Params, Query> = {
    params: parseInput(params, request.params),
    // Without a schema, `Query` is `unknown`, so no handler can read it.
    query: (query && parseInput(query, request.query)) as Query,
    dependencies,
  };
  return { context: createRequestContext(dependencies, dependencies.pool, user), input };
}

/** A consumer that stops early leaves the socket open, so that it can still carry the refusal. */
async function* readRequestBody(request: Request): AsyncIterable<Buffer> {
  try {
    yield* request.iterator({ destroyOnReturn: false }) as AsyncIterable<Buffer>;
  } catch {
    throw new HttpError(422, 'UPLOAD_INTERRUPTED', 'The upload was interrupted. Try again.');
  }
}

/** A route for signed-in users that takes bytes and answers with JSON. */
export function defineUploadRoute<Params, Query, Result>(
  definition: StreamRouteContract<Params, Query> & {
    method: 'post' | 'put';
    response: z.ZodType<Result>;
    handle(
      context: RequestContext,
      input: StreamRouteInput<Params, Query> & { content: AsyncIterable<Buffer> },
    ): Promise<NoInfer<Result>>;
  },
): Route {
  const { method, path, operationId, summary, params, query, mimeTypes } = definition;
  const body = { required: true, content: describeBinaryContent(mimeTypes) };
  const content = { 'application/json': { schema: definition.response } };
  return {
    operation: {
      method,
      path,
      operationId,
      summary,
      request: { params, query, body },
      responses: { 200: { description: 'Success', content } },
    },
    createHandlers: (dependencies) => [
      async (request, response) => {
        try {
          const { context, input } = await prepareRequest(definition, dependencies, request);
          const uploadInput = { ...input, content: readRequestBody(request) };
          response.json(definition.response.parse(await definition.handle(context, uploadInput)));
        } finally {
          // Many clients read the response only after they have sent the whole body.
          request.resume();
        }
      },
    ],
  };
}

/** A GET route for signed-in users that answers with a file, which no browser renders or runs. */
export function defineDownloadRoute<Params, Query>(
  definition: StreamRouteContract<Params, Query> & {
    handle(context: RequestContext, input: StreamRouteInput<Params, Query>): Promise<Download>;
  },
): Route {
  const { path, operationId, summary, params, query, mimeTypes } = definition;
  return {
    operation: {
      method: 'get',
      path,
      operationId,
      summary,
      request: { params, query },
      responses: { 200: { description: 'The file', content: describeBinaryContent(mimeTypes) } },
    },
    createHandlers: (dependencies) => [
      async (request, response) => {
        const { context, input } = await prepareRequest(definition, dependencies, request);
        const { fileName, mimeType, sizeBytes, content } = await definition.handle(context, input);
        response.attachment(fileName).type(mimeType);
        response.set('Content-Security-Policy', "default-src 'none'; sandbox");
        if (sizeBytes !== undefined) {
          response.set('Content-Length', String(sizeBytes));
        }
        // The headers are sent, so a failure can only close the connection, which pipeline does.
        await pipeline(content, response).catch((error: unknown) =>
          request.log.warn({ err: error }, 'Download did not complete'),
        );
      },
    ],
  };
}
