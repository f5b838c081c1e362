import { createDeepLink } from './deepLinks';

it('puts the route name in kebab case and the parameters in the query', () => {
  expect(createDeepLink('ExpenseReport', { projectId: 'p1', tripId: 't1' })).toBe(
    'consorta://expense-report?projectId=p1&tripId=t1',
  );
});

it('omits an empty query', () => {
  expect(createDeepLink('Settings', {})).toBe('consorta://settings');
});

it('percent-encodes parameter values', () => {
  expect(createDeepLink('EnterInviteCode', { code: 'A&B C' })).toBe(
    'consorta://enter-invite-code?code=A%26B%20C',
  );
});
