import type { ErrorRequestHandler } from 'express';
import { z } from 'zod';
import { HttpError } from './errors';

export const MAX_BODY_KILOBYTES = 256;

// SQLSTATE: connection failures, server shutdown, lock timeout, deadlock, too many connections.
const TRANSIENT_SQLSTATE_PATTERN = /^(08...|57P0.|55P03|40P01|53300)$/;
const NETWORK_CODE_PATTERN = /^E(CONN\w+|PIPE|TIMEDOUT|HOSTUNREACH|NETUNREACH|NOTFOUND|AI_AGAIN)$/;
// The attachment directory is full, read-only, failing, or not a directory.
const STORAGE_CODE_PATTERN = /^E(ACCES|PERM|ROFS|NOSPC|DQUOT|IO|STALE|NOTDIR|EXIST)$/;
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
  if (STORAGE_CODE_PATTERN.test(code)) {
    return new HttpError(503, 'STORAGE_UNAVAILABLE', 'Files are unavailable. Try again later.');
  }
  if (
    TRANSIENT_SQLSTATE_PATTERN.test(code) ||
    NETWORK_CODE_PATTERN.test(code) ||
    TRANSIENT_MESSAGE_PATTERN.test(message)
  ) {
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
