import { screen } from '@testing-library/react-native';
import { fakeServer } from '../../../dev/fakeServer/fakeServer';
import { createAdministrator } from '../../../test/factories/accounts';
import { createProject } from '../../../test/factories/projects';
import { pressButton, pressSheetButton } from '../../../test/interactions';
import { advanceTime, renderApp } from '../../../test/renderApp';
import { REQUEST_TIMEOUT_MS } from '../../lib/httpClient';

it('shows a failure that arrives after the user closed the sheet', async () => {
  const user = createAdministrator();
  await renderApp({ user, link: `project-home?projectId=${createProject(user).id}` });
  fakeServer.injectFault('delete', '/projects/{projectId}', { type: 'delay', durationMs: 60_000 });
  await pressButton('Project menu');
  await pressSheetButton('Delete project');
  await pressSheetButton('Delete project');
  await pressSheetButton('Close');
  await advanceTime(REQUEST_TIMEOUT_MS);
  expect(screen.getByText(/Check your connection and try again/)).toBeOnTheScreen();
});
