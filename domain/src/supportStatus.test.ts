import { getClosingTime, getNextSupportStatus, isAnswered } from './supportStatus';

describe('getNextSupportStatus', () => {
  it.each([
    ['open', 'userReply', 'open'],
    ['open', 'agentReply', 'inProgress'],
    ['open', 'askForInformation', 'awaitingUser'],
    ['open', 'resolve', 'resolved'],
    ['open', 'close', 'closed'],
    ['awaitingUser', 'userReply', 'inProgress'],
    ['awaitingUser', 'agentReply', 'awaitingUser'],
    ['awaitingUser', 'askForInformation', 'awaitingUser'],
    ['awaitingUser', 'resolve', 'resolved'],
    ['awaitingUser', 'close', 'closed'],
    ['inProgress', 'userReply', 'inProgress'],
    ['inProgress', 'agentReply', 'inProgress'],
    ['inProgress', 'askForInformation', 'awaitingUser'],
    ['inProgress', 'resolve', 'resolved'],
    ['inProgress', 'close', 'closed'],
    ['resolved', 'userReply', 'open'],
    ['resolved', 'agentReply', 'resolved'],
    ['resolved', 'close', 'closed'],
  ] as const)('moves %s on %s to %s', (status, action, expectedStatus) => {
    expect(getNextSupportStatus(status, action)).toBe(expectedStatus);
  });

  it.each([
    ['resolved', 'askForInformation'],
    ['resolved', 'resolve'],
    ['closed', 'userReply'],
    ['closed', 'agentReply'],
    ['closed', 'askForInformation'],
    ['closed', 'resolve'],
    ['closed', 'close'],
  ] as const)('in %s refuses %s', (status, action) => {
    expect(getNextSupportStatus(status, action)).toBeUndefined();
  });
});

it('closes a request 14 days after it was resolved', () => {
  const closingTime = getClosingTime(new Date('2026-10-12T09:00:00Z'));
  expect(closingTime.toISOString()).toBe('2026-10-26T09:00:00.000Z');
});

it.each([
  [[{ fromAgent: false }, { fromAgent: false }], false],
  [[{ fromAgent: false }, { fromAgent: true }], true],
])('counts the thread %j as answered: %s', (messages, expectedResult) => {
  expect(isAnswered(messages)).toBe(expectedResult);
});
