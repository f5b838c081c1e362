import type { ApiAccount } from '../../dev/stack/apiAccount';
import type { Backend } from '../../dev/stack/backend';

interface TestEnvironment {
  backend: Backend;
  previewUrl: string;
  demoAccounts: Record<string, Omit<ApiAccount, 'sendApiRequest'>>;
}

// Playwright's workers inherit the environment variables that the global set-up sets.
export function publishTestEnvironment(environment: TestEnvironment): void {
  process.env.TEST_ENVIRONMENT = JSON.stringify(environment);
}

export function getTestEnvironment(): TestEnvironment {
  return JSON.parse(process.env.TEST_ENVIRONMENT ?? '');
}
