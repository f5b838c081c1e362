import { validateRatio } from './ratio';

/** An associated partner takes part without EU funding, and files no statement (Article 9.1). */
export const PARTNER_KINDS = ['beneficiary', 'associated'] as const;

export const ASSOCIATED_PARTNER_MESSAGE =
  'Your organisation is an associated partner, so it claims no costs in this project. The coordinator can change its role.';

export const PIC_LENGTH = 9;
const MAX_PARTNER_NUMBER = 999;

export function validatePic(pic: string): string | undefined {
  return /^\d+$/.test(pic) && pic.length === PIC_LENGTH
    ? undefined
    : `A PIC has exactly ${PIC_LENGTH} digits.`;
}

export function validatePartnerNumber(number: number): string | undefined {
  return number >= 1 && number <= MAX_PARTNER_NUMBER
    ? undefined
    : `Enter a number from 1 to ${MAX_PARTNER_NUMBER}.`;
}

/** `fundingRate` is a ratio: "0.70". */
export function validateFundingRate(fundingRate: string): string | undefined {
  return validateRatio(fundingRate, 'a funding rate');
}
