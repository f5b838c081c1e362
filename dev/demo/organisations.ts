import type { Schema } from '../../src/lib/apiContract';
import { signInAccount, type ApiAccount } from '../stack/apiAccount';
import type { Backend } from '../stack/backend';
import { DEMO_LOGINS } from './logins';

export interface DemoPerson extends ApiAccount {
  orgId: string;
  /** Their organisation's administrator. Undefined for that person. */
  administrator?: DemoPerson;
  annualCostEur: string;
}

type PersonDetails = [email: string, displayName: string, annualCostEur: string];

async function signInPerson(backend: Backend, email: string, displayName: string) {
  const account = await signInAccount(backend, email);
  await account.sendApiRequest('patch', '/me', { body: { displayName } });
  return account;
}

/** Five invented organisations and their people. */
export async function createPeople(backend: Backend) {
  async function createAdministrator(
    [email, displayName, annualCostEur]: PersonDetails,
    organisation: Schema<'OrganisationInput'>,
  ): Promise<DemoPerson> {
    const account = await signInPerson(backend, email, displayName);
    const { id } = await account.sendApiRequest('post', '/organisations', { body: organisation });
    return { ...account, orgId: id, annualCostEur };
  }

  async function createStaffMember(
    [email, displayName, annualCostEur]: PersonDetails,
    administrator: DemoPerson,
  ): Promise<DemoPerson> {
    const { orgId } = administrator;
    const account = await signInPerson(backend, email, displayName);
    const { code } = await administrator.sendApiRequest('post', '/organisations/{orgId}/invites', {
      path: { orgId },
      body: {},
    });
    await account.sendApiRequest('post', '/invites/accept', { body: { code } });
    return { ...account, orgId, administrator, annualCostEur };
  }

  const [marta, tiago, piet, tereza, eleni] = await Promise.all([
    createAdministrator([DEMO_LOGINS.coordinator.email, 'Marta Lind', '64500.00'], {
      legalName: 'Nordvik Energy AB',
      shortName: 'Nordvik Energy',
      country: 'SE',
    }),
    createAdministrator([DEMO_LOGINS.partnerAdministrator.email, 'Tiago Furtado', '47300.00'], {
      legalName: 'Maravel Islands Energia, Lda.',
      shortName: 'Maravel Islands',
      country: 'PT',
    }),
    createAdministrator(['piet@brenholt.example', 'Piet Smit', '98400.00'], {
      legalName: 'Brenholt Technologies BV',
      shortName: 'Brenholt Tech',
      country: 'NL',
    }),
    createAdministrator(['tereza@jiskrava.example', 'Tereza Dvořáková', '52150.00'], {
      legalName: 'Jiskrava Labs s.r.o.',
      shortName: 'Jiskrava Labs',
      country: 'CZ',
    }),
    createAdministrator(['eleni@kymera.example', 'Ελένη Παππά', '44800.00'], {
      legalName: 'Kymera Grid IKE',
      shortName: 'Kymera Grid',
      country: 'GR',
    }),
  ]);
  const [jonas, amara, elin, rita] = await Promise.all([
    createStaffMember([DEMO_LOGINS.staff.email, 'Jonas Weber', '71250.00'], marta),
    createStaffMember([DEMO_LOGINS.supervisor.email, 'Amara Okafor', '43450.00'], marta),
    createStaffMember([DEMO_LOGINS.staffAtDayCap.email, 'Elin Sjöberg', '68000.00'], marta),
    createStaffMember(['rita@maravel.example', 'Rita Amaral', '39600.00'], tiago),
  ]);
  return { marta, jonas, amara, elin, tiago, rita, piet, tereza, eleni };
}

export type DemoPeople = Awaited<ReturnType<typeof createPeople>>;
