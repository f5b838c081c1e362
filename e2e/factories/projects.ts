import type { ApiAccount } from '../../dev/stack/apiAccount';
import type { Schema } from '../../src/lib/apiContract';

/** By default 2025 to 2027, with one period per calendar year, so that period 1 has ended. */
export function createProject(
  coordinator: ApiAccount,
  overrides: Partial<Schema<'ProjectInput'>> = {},
) {
  return coordinator.sendApiRequest('post', '/projects', {
    body: {
      acronym: 'GRIDX',
      title: 'Flexible grids for island communities',
      grantNumber: '101234567',
      startDate: '2025-01-01',
      durationMonths: 36,
      periodEndMonths: [12, 24, 36],
      ...overrides,
    },
  });
}
