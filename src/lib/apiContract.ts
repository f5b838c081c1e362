import type { AxiosRequestConfig } from 'axios';
import type { components, paths } from './apiTypes.generated';

export type Schema<Name extends keyof components['schemas']> = components['schemas'][Name];

export type HttpMethod = 'get' | 'post' | 'put' | 'patch' | 'delete';

/** The paths that have an operation for `Method`. */
export type ApiPath<Method extends HttpMethod> = {
  [Path in keyof paths]: paths[Path] extends Record<Method, object> ? Path : never;
}[keyof paths];

type JsonContent<Body> = { content: { 'application/json': Body } };

type Operation<Method extends HttpMethod, Path extends keyof paths> = paths[Path][Method];

export type RequestBody<Method extends HttpMethod, Path extends keyof paths> =
  Operation<Method, Path> extends { requestBody: JsonContent<infer Body> } ? Body : undefined;

export type ResponseBody<Method extends HttpMethod, Path extends keyof paths> =
  Operation<Method, Path> extends {
    responses: { 200: JsonContent<infer Body> } | { 201: JsonContent<infer Body> };
  }
    ? Body
    : void;

/** `path`, `query` and `body`, each required where the operation requires it. */
export type RequestParts<Method extends HttpMethod, Path extends keyof paths> = Pick<
  NonNullable<Operation<Method, Path>>['parameters'],
  'path' | 'query'
> &
  (RequestBody<Method, Path> extends undefined
    ? { body?: undefined }
    : { body: RequestBody<Method, Path> });

export interface UntypedRequestParts {
  path?: Record<string, string | number>;
  query?: object;
  body?: unknown;
}

export function createRequestConfig(
  method: HttpMethod,
  pathTemplate: string,
  { path = {}, query, body }: UntypedRequestParts,
): AxiosRequestConfig {
  const url = pathTemplate.replace(/\{(\w+)\}/g, (_placeholder, name: string) =>
    encodeURIComponent(String(path[name])),
  );
  return { method, url, params: query, data: body };
}
