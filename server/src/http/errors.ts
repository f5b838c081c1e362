export type FieldErrors = Record<string, string>;

/** An error for the client. `code` is stable; `message` is shown to the user, in their words. */
export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly fieldErrors?: FieldErrors,
  ) {
    super(message);
  }
}

export class ForbiddenError extends HttpError {
  constructor(message: string, code = 'FORBIDDEN') {
    super(403, code, message);
  }
}

export class NotFoundError extends HttpError {
  constructor(recordName: string) {
    super(404, 'NOT_FOUND', `This ${recordName} does not exist, or was deleted.`);
  }
}

export class ConflictError extends HttpError {
  constructor(code: string, message: string) {
    super(409, code, message);
  }
}

/** Invalid input or a broken business rule. With `fieldName`, forms show it at that field. */
export class RuleError extends HttpError {
  constructor(code: string, message: string, fieldName?: string) {
    super(422, code, message, fieldName ? { [fieldName]: message } : undefined);
  }
}

export function assertCurrentVersion(
  recordName: string,
  currentVersion: number,
  requestVersion: number,
): void {
  if (currentVersion !== requestVersion) {
    throw new ConflictError(
      'VERSION_CONFLICT',
      `This ${recordName} was changed somewhere else in the meantime. Check it and try again.`,
    );
  }
}
