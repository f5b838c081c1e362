import type { AxiosError } from 'axios';
import { z } from 'zod';

const errorResponseSchema = z.object({
  code: z.string(),
  message: z.string(),
  fieldErrors: z.record(z.string(), z.string()).optional(),
});

/** A failed request. `message` is for the user; `status` is undefined when no answer arrived. */
export class ApiError extends Error {
  constructor(
    readonly status: number | undefined,
    readonly code: string,
    message: string,
    readonly fieldErrors: Record<string, string> = {},
  ) {
    super(message);
  }

  /** True when the same request may succeed later. */
  get isTransient(): boolean {
    return this.status === undefined || this.status === 429 || this.status >= 500;
  }
}

/** `body` is the response's parsed JSON. Anything but our error format comes from a proxy. */
export function createApiError(status: number | undefined, body: unknown): ApiError {
  const errorResponse = errorResponseSchema.safeParse(body);
  if (!errorResponse.success) {
    const message = 'The server cannot be reached. Check your connection and try again.';
    return new ApiError(undefined, 'SERVER_UNREACHABLE', message);
  }
  const { code, message, fieldErrors } = errorResponse.data;
  return new ApiError(status, code, message, fieldErrors);
}

export function toApiError({ response }: AxiosError): ApiError {
  return createApiError(response?.status, response?.data);
}

export function getErrorMessage(error: unknown): string {
  return error instanceof ApiError ? error.message : 'Something went wrong. Try again.';
}
