import type { ErrorRequestHandler } from 'express';
import { z } from 'zod';
import { HttpError } from './errors';

export const MAX_BODY_KILOBYTES = 256;

// SQLSTATE: connection failures, server shutdown, lock timeout, deadlock, too many connections.
const TRANSIENT_CODE_PATTERN = /^(08...|57P0.|55P03|40P01|53300|ECONNREFUSED|ECONNRESET)$/;
// pg gives these errors no code.
const TRANSIENT_MESSAGE_PATTERN = /Connection terminated|timeout exceeded|not queryable/;

const errorPropertiesSchema = z
  .object({ message: z.string(), code: z.string().default(''), status: z.number().default(500) })
  .catch({ message: '', code: '', status: 500 });

function toHttpError(error: unknown): HttpError {
  if (error instanceof HttpError) {
    return error;
  }
  const { message, code, status } = errorPropertiesSchema.parse(error);
  if (status === 413) {
    const limit = `${MAX_BODY_KILOBYTES} KB`;
    return new HttpError(422, 'REQUEST_TOO_LARGE', `The request is larger than ${limit}.`);
  }
  if (status < 500) {
    return new HttpError(422, 'MALFORMED_REQUEST', 'The request could not be read.');
  }
  if (TRANSIENT_CODE_PATTERN.test(code) || TRANSIENT_MESSAGE_PATTERN.test(message)) {
    return new HttpError(503, 'UNAVAILABLE', 'The server is busy. Try again in a moment.');
  }
  return new HttpError(500, 'INTERNAL_ERROR', 'Something went wrong on our side. Try again.');
}

export const handleError: ErrorRequestHandler = (error: unknown, request, response, next) => {
  if (response.headersSent) {
    next(error);
    return;
  }
  const { status, code, message, fieldErrors } = toHttpError(error);
  if (status >= 500) {
    request.log.error({ err: error }, 'Request failed');
  }
  response.status(status).json({ code, message, fieldErrors });
};
