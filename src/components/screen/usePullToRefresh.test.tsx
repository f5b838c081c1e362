import { act, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { fakeServer } from '../../../dev/fakeServer/fakeServer';
import { createAdministrator } from '../../../test/factories/accounts';
import { createProject } from '../../../test/factories/projects';
import { advanceTime, renderApp } from '../../../test/renderApp';

async function openProjectList() {
  const user = createAdministrator();
  await renderApp({ user });
  await screen.findByText('No projects yet');
  return user;
}

async function pullToRefresh() {
  act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
  await advanceTime(0);
}

it('shows a record that was added elsewhere', async () => {
  const project = createProject(await openProjectList());
  await pullToRefresh();
  expect(await screen.findByText(project.acronym)).toBeOnTheScreen();
});

it('shows why the refresh failed', async () => {
  await openProjectList();
  const message = 'You are no longer a member of this organisation.';
  const fault = { type: 'errorResponse', status: 403, code: 'FORBIDDEN', message } as const;
  fakeServer.injectFault('get', '/projects', fault);
  await pullToRefresh();
  expect(await screen.findByText(message)).toBeOnTheScreen();
});
