import { formatInviteCode, normaliseInviteCode, validateInviteCode } from './inviteCode';

it.each(['k7qm4xrd', ' K7QM 4XRD ', 'K7QM-4XRD', 'K7QM\u20134XRD'])('normalises "%s"', (text) => {
  expect(normaliseInviteCode(text)).toBe('K7QM4XRD');
});

it('accepts a well-formed code', () => {
  expect(validateInviteCode('K7QM4XRD')).toBeUndefined();
});

it('names the length of a code that is too short', () => {
  expect(validateInviteCode('K7QM4XR')).toBe('Enter the 8 characters of the invite code.');
});

it.each(['0', 'O', '1', 'I', 'L'])('rejects the look-alike %s', (character) => {
  expect(validateInviteCode(`K7QM4XR${character}`)).toMatch(/^Check the code/);
});

it('formats a code in two groups', () => {
  expect(formatInviteCode('K7QM4XRD')).toBe('K7QM 4XRD');
});
