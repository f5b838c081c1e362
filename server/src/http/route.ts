import type { RouteConfig } from '@asteasolutions/zod-to-openapi';
import express, { type Request, type RequestHandler, type Response } from 'express';
import type { z } from 'zod';
import type { Queryable } from '../database/query';
import { runInTransaction } from '../database/transaction';
import type { Dependencies } from '../dependencies';
import { authenticateRequest } from './authentication';
import type { AuthenticatedUser, RequestContext } from './context';
import { MAX_BODY_KILOBYTES } from './errorHandler';
import { idempotencyHeadersSchema, runIdempotently } from './idempotency';
import { parseInput } from './parseInput';
import type { RateLimit } from './rateLimiter';

type HttpMethod = 'get' | 'post' | 'put' | 'patch' | 'delete';

/** One operation: its OpenAPI description and its Express handlers. */
export interface Route {
  operation: RouteConfig & { method: HttpMethod };
  createHandlers(dependencies: Dependencies): RequestHandler[];
}

interface RouteContract<Params, Query, Body, Result> {
  method: HttpMethod;
  /** In OpenAPI's form: "/projects/{projectId}". */
  path: string;
  operationId: string;
  summary: string;
  params?: z.ZodObject & z.ZodType<Params>;
  query?: z.ZodObject & z.ZodType<Query>;
  body?: z.ZodType<Body>;
  /** Without it, the route answers 204. */
  response?: z.ZodType<Result>;
  status?: 200 | 201;
}

interface RouteInput<Params, Query, Body> {
  params: Params;
  query: Query;
  body: Body;
}

type AnyRouteContract = RouteContract<unknown, unknown, unknown, unknown>;

const parseJsonBody = express.json({ limit: `${MAX_BODY_KILOBYTES}kb` });

function getSuccessStatus({ response, status = 200 }: AnyRouteContract): number {
  return response ? status : 204;
}

function describeOperation(contract: AnyRouteContract, headers?: z.ZodObject): Route['operation'] {
  const { method, path, operationId, summary, params, query, body, response } = contract;
  return {
    method,
    path,
    operationId,
    summary,
    request: {
      params,
      query,
      headers,
      body: body && { required: true, content: { 'application/json': { schema: body } } },
    },
    responses: {
      [getSuccessStatus(contract)]: {
        description: 'Success',
        content: response && { 'application/json': { schema: response } },
      },
    },
  };
}

function parseRouteInput<Params, Query, Body>(
  { params, query, body }: RouteContract<Params, Query, Body, unknown>,
  request: Request,
): RouteInput<Params, Query, Body> {
  // A part without a schema has the type `unknown`, so no handler can read it.
  return {
    params: params && parseInput(params, request.params),
    query: query && parseInput(query, request.query),
    body: body && parseInput(body, request.body ?? {}),
  } as RouteInput<Params, Query, Body>;
}

function sendResponse(contract: AnyRouteContract, response: Response, body: unknown): void {
  response.status(getSuccessStatus(contract)).json(body);
}

export function createRequestContext(
  { clock, emailQueue }: Dependencies,
  database: Queryable,
  user: AuthenticatedUser,
): RequestContext {
  return {
    database,
    user,
    now: clock.getTime(),
    enqueueEmails: (emails) => emailQueue.enqueueEmails(database, emails),
  };
}

/** A JSON route for signed-in users. Every method but GET runs in one idempotent transaction. */
export function defineRoute<Params, Query, Body, Result = void>(
  definition: RouteContract<Params, Query, Body, Result> & {
    /** Counted per user before the transaction, so that refused requests count too. */
    rateLimit?: RateLimit;
    handle(
      context: RequestContext,
      input: RouteInput<Params, Query, Body>,
    ): Promise<NoInfer<Result>>;
  },
): Route {
  const isWrite = definition.method !== 'get';

  async function handleRequest(dependencies: Dependencies, request: Request): Promise<unknown> {
    const user = await authenticateRequest(dependencies, request);
    if (definition.rateLimit) {
      await dependencies.rateLimiter.consumeRequest(definition.rateLimit, user.id);
    }
    const input = parseRouteInput(definition, request);
    const runHandler = async (context: RequestContext) => {
      const result = await definition.handle(context, input);
      return definition.response?.parse(result);
    };

    if (!isWrite) {
      return runHandler(createRequestContext(dependencies, dependencies.pool, user));
    }
    return runInTransaction(dependencies.pool, (database) => {
      const context = createRequestContext(dependencies, database, user);
      return runIdempotently(context, request, () => runHandler(context));
    });
  }

  return {
    operation: describeOperation(definition, isWrite ? idempotencyHeadersSchema : undefined),
    createHandlers: (dependencies) => [
      parseJsonBody,
      async (request, response) => {
        sendResponse(definition, response, await handleRequest(dependencies, request));
      },
    ],
  };
}

/** A JSON route without authentication. Its handler decides what to commit. */
export function definePublicRoute<Params, Query, Body, Result = void>(
  definition: RouteContract<Params, Query, Body, Result> & {
    handle(
      dependencies: Dependencies,
      input: RouteInput<Params, Query, Body> & { ipAddress: string },
    ): Promise<NoInfer<Result>>;
  },
): Route {
  return {
    operation: { ...describeOperation(definition), security: [] },
    createHandlers: (dependencies) => [
      parseJsonBody,
      async (request, response) => {
        const input = { ...parseRouteInput(definition, request), ipAddress: request.ip ?? '' };
        const result = await definition.handle(dependencies, input);
        sendResponse(definition, response, definition.response?.parse(result));
      },
    ],
  };
}
