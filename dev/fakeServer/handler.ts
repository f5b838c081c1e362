import type {
  ApiPath,
  HttpMethod,
  RequestBody,
  ResponseBody,
  Schema,
} from '../../src/lib/apiContract';

export interface FakeRequest<Body = unknown> {
  /** Path and query parameters. */
  params: Record<string, string>;
  body: Body;
  user: Schema<'User'>;
}

export interface Handler {
  method: HttpMethod;
  path: string;
  handle(request: FakeRequest): unknown;
}

/** Thrown by a handler to respond with an error. */
export class FakeHttpError extends Error {
  constructor(
    readonly status: number,
    readonly body: Schema<'ErrorResponse'>,
  ) {
    super(body.message);
  }
}

export class FakeNotFoundError extends FakeHttpError {
  constructor() {
    super(404, { code: 'NOT_FOUND', message: 'This record does not exist.' });
  }
}

export function defineHandler<Method extends HttpMethod, Path extends ApiPath<Method>>(
  method: Method,
  path: Path,
  handle: (request: FakeRequest<RequestBody<Method, Path>>) => ResponseBody<Method, Path>,
): Handler {
  return { method, path, handle };
}

export function assertVersion(record: { version: number }, requestVersion: number): void {
  if (record.version !== requestVersion) {
    const message = 'This was changed somewhere else in the meantime.';
    throw new FakeHttpError(409, { code: 'VERSION_CONFLICT', message });
  }
}
