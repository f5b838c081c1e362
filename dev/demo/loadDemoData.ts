import { signInAccount, type ApiAccount } from '../stack/apiAccount';
import type { Backend } from '../stack/backend';
import { DEMO_LOGINS, type DemoLoginName } from './logins';

/** Creates the demo consortium through the API, and returns the accounts of DEMO_LOGINS. */
export async function loadDemoData(backend: Backend): Promise<Record<DemoLoginName, ApiAccount>> {
  const coordinator = await signInAccount(backend, DEMO_LOGINS.coordinator.email);
  await coordinator.sendRequest('patch', '/me', { body: { displayName: 'Marta Lind' } });
  await coordinator.sendRequest('post', '/organisations', {
    body: { legalName: 'Nordvik Energy AB', shortName: 'Nordvik Energy', country: 'SE' },
  });
  await coordinator.sendRequest('post', '/projects', {
    body: {
      acronym: 'GRIDX',
      title: 'Flexible grids for island communities',
      grantNumber: '101234567',
      startDate: '2025-12-01',
      durationMonths: 36,
      periodEndMonths: [12, 24, 36],
    },
  });
  return { coordinator };
}
