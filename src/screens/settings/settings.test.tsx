import { act, fireEvent, screen } from '@testing-library/react-native';
import { fakeServer } from '../../../dev/fakeServer/fakeServer';
import { users } from '../../../dev/fakeServer/handlers/accounts';
import { createAdministrator } from '../../../test/factories/accounts';
import { backButtonListeners } from '../../../test/fakeServices';
import { fillField, pressButton, pressControl, pressSheetButton } from '../../../test/interactions';
import { advanceTime, renderApp, restartApp } from '../../../test/renderApp';
import { queryClient } from '../../lib/queryClient';
import { navigationRef } from '../../navigation/linking';

beforeEach(() => renderApp({ user: createAdministrator(), link: 'settings' }));

it('shows the app version', async () => {
  expect(await screen.findByText('Consorta 1.2.3 · Test')).toBeOnTheScreen();
});

it('changes the display name', async () => {
  await pressButton(/^Marta Lind/);
  await fillField('Your name', 'Marta Berg');
  await pressButton('Save');
  expect(await screen.findByText('Marta Berg')).toBeOnTheScreen();
});

it('releases the back button while another screen covers an open sheet', async () => {
  await pressButton(/^Marta Lind/);
  act(() => navigationRef.navigate('OfflineQueue'));
  await advanceTime(100);
  expect(backButtonListeners.size).toBe(0);
});

it('keeps the chosen appearance after a restart', async () => {
  await pressControl('radio', 'Dark');
  await restartApp('settings');
  expect(await screen.findByRole('radio', { name: 'Dark' })).toBeChecked();
});

it('returns to Sign-in after signing out', async () => {
  await pressButton('Sign out');
  await pressSheetButton('Sign out');
  expect(await screen.findByLabelText('Work email')).toBeOnTheScreen();
});

it('renames the organisation', async () => {
  await pressButton(/^Nordvik Energy AB/);
  await fillField('Legal name', 'Nordvik Power AB');
  await pressButton('Save');
  expect(await screen.findByText('Nordvik Power AB')).toBeOnTheScreen();
});

it('does not overwrite an organisation change that arrives while the form is open', async () => {
  await pressButton(/^Nordvik Energy AB/);
  await fillField('Legal name', 'Nordvik Power AB');
  users.forEach((user) => {
    const organisation = user.organisation && { ...user.organisation, version: 9 };
    users.set(user.id, { ...user, organisation });
  });
  void queryClient.invalidateQueries();
  await advanceTime(100);
  await pressButton('Save');
  expect(await screen.findByText('Changed somewhere else')).toBeOnTheScreen();
});

it('leads an administrator to Personnel rates', async () => {
  await pressButton(/^Personnel rates/);
  expect(await screen.findByRole('heading', { name: 'Personnel rates' })).toBeOnTheScreen();
});

describe('an email topic', () => {
  async function turnOffWeeklySummary() {
    fireEvent(await screen.findByRole('switch', { name: 'Weekly summary' }), 'valueChange', false);
    await advanceTime(100);
  }

  it('can be turned off', async () => {
    await turnOffWeeklySummary();
    expect(screen.getByRole('switch', { name: 'Weekly summary' })).not.toBeChecked();
  });

  it('stays on when saving fails', async () => {
    fakeServer.injectFault('patch', '/me/email-preferences', { type: 'networkFailure' });
    await turnOffWeeklySummary();
    expect(screen.getByRole('switch', { name: 'Weekly summary' })).toBeChecked();
  });
});
