export const INVITE_CODE_LENGTH = 8;
export const INVITE_LIFETIME_DAYS = 14;

/** Without the look-alikes 0, O, 1, I and L. */
export const INVITE_CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

const INVITE_CODE_PATTERN = new RegExp(`^[${INVITE_CODE_ALPHABET}]*$`);
// Phones and mail programs replace a hyphen with the dashes U+2010 to U+2015.
const SEPARATOR_PATTERN = /[\s\u2010-\u2015-]/g;

export function normaliseInviteCode(text: string): string {
  return text.replace(SEPARATOR_PATTERN, '').toUpperCase();
}

/** Returns the message for the field, or undefined when the normalised `code` is well formed. */
export function validateInviteCode(code: string): string | undefined {
  if (code.length !== INVITE_CODE_LENGTH) {
    return `Enter the ${INVITE_CODE_LENGTH} characters of the invite code.`;
  }
  if (!INVITE_CODE_PATTERN.test(code)) {
    return 'Check the code. It has letters and digits only, and never 0, O, 1, I or L.';
  }
  return undefined;
}

/** In two groups, for reading aloud: "K7QM 4XRD". */
export function formatInviteCode(code: string): string {
  const groupLength = INVITE_CODE_LENGTH / 2;
  return `${code.slice(0, groupLength)} ${code.slice(groupLength)}`;
}
