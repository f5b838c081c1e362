import { screen } from '@testing-library/react-native';
import { createAdministrator } from '../../test/factories/accounts';
import { pressButton } from '../../test/interactions';
import { renderApp } from '../../test/renderApp';
import * as screenList from './screen/ScreenList';

let logError;
let renderList;

beforeEach(async () => {
  // React logs every error that a boundary catches.
  logError = jest.spyOn(console, 'error').mockImplementation(() => {});
  await renderApp({ user: createAdministrator(), link: 'settings' });
  renderList = jest.spyOn(screenList, 'ScreenList').mockImplementation(() => {
    throw new Error('Render failed');
  });
  await pressButton(/^Unsent changes/);
  await screen.findByText('Something went wrong');
});

afterEach(() => {
  renderList.mockRestore();
  logError.mockRestore();
});

it('returns to the previous screen after a render error', async () => {
  await pressButton('Back');
  expect(await screen.findByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
});

it('renders the screen again on Retry', async () => {
  renderList.mockRestore();
  await pressButton('Retry');
  expect(await screen.findByRole('heading', { name: 'Everything is sent' })).toBeOnTheScreen();
});
