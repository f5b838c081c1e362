import { insertUser } from '../../dev/fakeServer/handlers/accounts';
import type { Schema } from '../../src/lib/apiContract';

export const ORGANISATION: Schema<'Organisation'> = {
  id: 'organisation-1',
  legalName: 'Nordvik Energy AB',
  shortName: 'Nordvik Energy',
  country: 'SE',
  version: 1,
};

export function createAdministrator(overrides: Partial<Schema<'User'>> = {}) {
  return insertUser({
    email: 'marta@nordvik.example',
    displayName: 'Marta Lind',
    orgId: ORGANISATION.id,
    organisation: ORGANISATION,
    isAdministrator: true,
    ...overrides,
  });
}

export function createStaffMember(overrides: Partial<Schema<'User'>> = {}) {
  return createAdministrator({
    email: 'jonas@nordvik.example',
    displayName: 'Jonas Weber',
    isAdministrator: false,
    ...overrides,
  });
}
