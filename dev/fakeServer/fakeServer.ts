import type { ApiPath, HttpMethod, ResponseBody, Schema } from '../../src/lib/apiContract';
import { clearCollections, Collection } from './collection';
import { FakeHttpError, type Handler } from './handler';
import { handlers } from './handlers';
import { authenticateUser } from './handlers/accounts';

export type Fault =
  | { type: 'delay'; durationMs: number }
  /** The request never arrives. */
  | { type: 'networkFailure' }
  /** The server applies the request, and its response never arrives. */
  | { type: 'droppedResponse' }
  | ({ type: 'errorResponse'; status: number } & Schema<'ErrorResponse'>);

interface IncomingRequest {
  method: string;
  url: string;
  query?: Record<string, string>;
  body?: unknown;
  authorization?: string;
  idempotencyKey?: string;
}

interface FakeResponse {
  status: number;
  body: unknown;
}

const storedResponses = new Collection<{ signature: string; response: FakeResponse }>();
let stubHandlers: Handler[] = [];
let faults: { method: HttpMethod; path: string; fault: Fault; remainingCount: number }[] = [];
let requestLog: IncomingRequest[] = [];

/** Returns the path parameters, or undefined when `request` is for another operation. */
function matchRequest(
  { method, path }: Pick<Handler, 'method' | 'path'>,
  request: IncomingRequest,
) {
  const match = new RegExp(`^${path.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`).exec(request.url);
  return method === request.method && match ? { ...match.groups } : undefined;
}

function consumeFault(request: IncomingRequest): Fault | undefined {
  const entry = faults.find((item) => item.remainingCount > 0 && matchRequest(item, request));
  if (entry) {
    entry.remainingCount -= 1;
  }
  return entry?.fault;
}

function runHandler(request: IncomingRequest): FakeResponse {
  const handler = [...stubHandlers, ...handlers].find((item) => matchRequest(item, request));
  if (!handler) {
    throw new Error(`The fake server has no handler: method=${request.method}, url=${request.url}`);
  }
  const body = handler.handle({
    params: { ...request.query, ...matchRequest(handler, request) },
    body: request.body,
    get user() {
      return authenticateUser(request.authorization);
    },
  });
  // A copy, as the network would make.
  return { status: 200, body: body === undefined ? undefined : JSON.parse(JSON.stringify(body)) };
}

function runIdempotently(request: IncomingRequest): FakeResponse {
  if (!/^\/(auth|health)/.test(request.url)) {
    authenticateUser(request.authorization);
  }
  if (request.idempotencyKey === undefined) {
    return runHandler(request);
  }
  const signature = JSON.stringify([request.method, request.url, request.body]);
  const stored =
    storedResponses.get(request.idempotencyKey) ??
    storedResponses.saveItem(request.idempotencyKey, { signature, response: runHandler(request) });
  if (stored.signature !== signature) {
    const message = 'This was already sent with different content.';
    throw new FakeHttpError(422, { code: 'IDEMPOTENCY_KEY_REUSED', message });
  }
  return stored.response;
}

function createResponse(request: IncomingRequest): FakeResponse {
  try {
    return runIdempotently(request);
  } catch (error) {
    if (error instanceof FakeHttpError) {
      return { status: error.status, body: error.body };
    }
    throw error;
  }
}

/** The API in memory, for the app's tests. It has none of the server's permission logic. */
export const fakeServer = {
  isReachable: true,

  /** Resolves to undefined when no response reaches the client within `timeoutMs`. */
  async handleRequest(
    request: IncomingRequest,
    timeoutMs = Infinity,
  ): Promise<FakeResponse | undefined> {
    requestLog.push(request);
    const fault = fakeServer.isReachable
      ? consumeFault(request)
      : { type: 'networkFailure' as const };
    switch (fault?.type) {
      case 'networkFailure':
        return undefined;
      case 'errorResponse':
        return { status: fault.status, body: fault };
      case 'droppedResponse':
        createResponse(request);
        return undefined;
      case 'delay': {
        const response = createResponse(request);
        await new Promise((resolve) => setTimeout(resolve, Math.min(fault.durationMs, timeoutMs)));
        return fault.durationMs < timeoutMs ? response : undefined;
      }
      default:
        return createResponse(request);
    }
  },

  /** Applies `fault` to the next `count` requests of the operation. */
  injectFault<Method extends HttpMethod>(
    method: Method,
    path: ApiPath<Method>,
    fault: Fault,
    count = 1,
  ) {
    faults.push({ method, path, fault, remainingCount: count });
  },

  clearFaults() {
    faults = [];
  },

  /** Responds to the operation with `body`, instead of running its handler. */
  setResponse<Method extends HttpMethod, Path extends ApiPath<Method>>(
    method: Method,
    path: Path,
    body: ResponseBody<Method, Path>,
  ) {
    stubHandlers.unshift({ method, path, handle: () => body });
  },

  listRequests<Method extends HttpMethod>(method: Method, path: ApiPath<Method>) {
    return requestLog.filter((request) => matchRequest({ method, path }, request));
  },

  reset() {
    fakeServer.isReachable = true;
    stubHandlers = [];
    faults = [];
    requestLog = [];
    clearCollections();
  },
};
