import { insertUser } from '../../dev/fakeServer/handlers/accounts';
import { saveSupportRequest, supportRequests } from '../../dev/fakeServer/handlers/support';
import type { Schema } from '../../src/lib/apiContract';

type SupportRequest = Schema<'SupportRequest'>;

/** An agent without an organisation. */
export function createSupportAgent() {
  return insertUser({
    email: 'ines@consorta.example',
    displayName: 'Inês Carvalho',
    isSupportAgent: true,
  });
}

export function createSupportRequest(
  user: Schema<'User'>,
  overrides: Partial<SupportRequest> = {},
): SupportRequest {
  const request = saveSupportRequest(user, {
    subject: 'Exchange rate',
    category: 'costs',
    description: 'Which rate should I enter?',
    appVersion: '1.2.0',
    platform: 'iOS 19',
  });
  return supportRequests.saveItem(request.id, { ...request, ...overrides });
}
