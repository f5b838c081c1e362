export const SIGN_IN_CODE_LENGTH = 8;
export const SIGN_IN_CODE_LIFETIME_MINUTES = 10;
export const MAX_EMAIL_LENGTH = 254;
export const MAX_DISPLAY_NAME_LENGTH = 100;
export const MAX_LEGAL_NAME_LENGTH = 200;
export const MAX_SHORT_NAME_LENGTH = 40;

export const INVALID_EMAIL_MESSAGE = 'Enter an email address, such as name@organisation.eu.';

export function validateSignInCode(code: string): string | undefined {
  const isValid = /^\d+$/.test(code) && code.length === SIGN_IN_CODE_LENGTH;
  return isValid ? undefined : `Enter the ${SIGN_IN_CODE_LENGTH}-digit code from the email.`;
}
