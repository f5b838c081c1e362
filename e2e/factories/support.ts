import type { ApiAccount } from '../../dev/stack/apiAccount';
import type { Schema } from '../../src/lib/apiContract';

export function createSupportRequest(
  requester: ApiAccount,
  overrides: Partial<Schema<'SupportRequestInput'>> = {},
) {
  return requester.sendApiRequest('post', '/support-requests', {
    body: {
      subject: 'Exchange rate',
      category: 'costs',
      description: 'Which rate should I enter?',
      appVersion: '0.1.0',
      platform: 'iOS 19.2',
      ...overrides,
    },
  });
}

export function createSupportMessage(
  author: ApiAccount,
  requestId: string,
  body: Schema<'SupportMessageInput'>,
) {
  const path = { requestId };
  return author.sendApiRequest('post', '/support-requests/{requestId}/messages', { path, body });
}
