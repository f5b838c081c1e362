import { create } from 'axios';
import { getServices } from '../services/registry';
import {
  createRequestConfig,
  type ApiPath,
  type HttpMethod,
  type RequestParts,
  type ResponseBody,
  type UntypedRequestParts,
} from './apiContract';
import { ApiError } from './apiError';

export const REQUEST_TIMEOUT_MS = 20_000;

/** configureApp() sets its address and interceptors. Every failure rejects with an ApiError. */
export const httpClient = create({ timeout: REQUEST_TIMEOUT_MS });

let unansweredWrite: { signature: string; idempotencyKey: string } | undefined;

/** Sends a request as the OpenAPI file describes it. Writes without a key use sendWrite. */
export async function sendApiRequest<Method extends HttpMethod, Path extends ApiPath<Method>>(
  method: Method,
  path: Path,
  parts: RequestParts<Method, Path> & UntypedRequestParts,
  idempotencyKey?: string,
): Promise<ResponseBody<Method, Path>> {
  const response = await httpClient.request<ResponseBody<Method, Path>>({
    ...createRequestConfig(method, path, parts),
    headers: { 'Idempotency-Key': idempotencyKey },
  });
  return response.data;
}

/**
 * Sends a write that the user is waiting for. If they repeat it after its answer was lost, it goes
 * out with the same idempotency key, so the server applies it once.
 */
export async function sendWrite<
  Method extends Exclude<HttpMethod, 'get'>,
  Path extends ApiPath<Method>,
>(
  method: Method,
  path: Path,
  parts: RequestParts<Method, Path> & UntypedRequestParts,
): Promise<ResponseBody<Method, Path>> {
  const signature = JSON.stringify([method, path, parts]);
  const idempotencyKey =
    unansweredWrite?.signature === signature
      ? unansweredWrite.idempotencyKey
      : getServices().createId();
  unansweredWrite = undefined;
  try {
    return await sendApiRequest(method, path, parts, idempotencyKey);
  } catch (error) {
    if (error instanceof ApiError && error.isTransient) {
      unansweredWrite = { signature, idempotencyKey };
    }
    throw error;
  }
}
