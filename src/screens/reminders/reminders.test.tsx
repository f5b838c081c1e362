import { screen } from '@testing-library/react-native';
import { fakeServer } from '../../../dev/fakeServer/fakeServer';
import { createAdministrator } from '../../../test/factories/accounts';
import { createProject } from '../../../test/factories/projects';
import { pressButton } from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';
import type { Schema } from '../../lib/apiContract';

const PATH = '/projects/{projectId}/reminders/{subject}';

function setReminder(method: 'get' | 'post', status: Schema<'Reminder'>['status']) {
  const items = [{ id: 'u1', name: 'Jonas Weber', lateItems: ['March 2026 timesheet'], status }];
  fakeServer.setResponse(method, PATH, { items });
}

function openTeamTimesheets() {
  const user = createAdministrator();
  return renderApp({ user, link: `timesheet-approvals?projectId=${createProject(user).id}` });
}

it.each([
  ['sent', 'Reminded now'],
  ['alreadySent', 'Already reminded today'],
] as const)('reports the outcome %s after one tap', async (status, expectedLabel) => {
  setReminder('get', 'notSent');
  setReminder('post', status);
  await openTeamTimesheets();
  await pressButton('Remind');
  expect(await screen.findByText(expectedLabel)).toBeOnTheScreen();
});

it('offers no second reminder on the same day', async () => {
  setReminder('get', 'alreadySent');
  await openTeamTimesheets();
  await screen.findByText('Reminded today');
  expect(screen.queryByRole('button', { name: 'Remind' })).toBeNull();
});

it('shows a failure to send', async () => {
  setReminder('get', 'notSent');
  const message = 'Try again soon.';
  fakeServer.injectFault('post', PATH, {
    type: 'errorResponse',
    status: 503,
    code: 'BUSY',
    message,
  });
  await openTeamTimesheets();
  await pressButton('Remind');
  expect(await screen.findByText(message)).toBeOnTheScreen();
});
