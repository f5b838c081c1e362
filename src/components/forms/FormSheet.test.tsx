import { act, fireEvent, screen } from '@testing-library/react-native';
import { fakeServer } from '../../../dev/fakeServer/fakeServer';
import { createAdministrator } from '../../../test/factories/accounts';
import { backButtonListeners } from '../../../test/fakeServices';
import { fillField, pressButton, pressSheetButton } from '../../../test/interactions';
import { advanceTime, receiveLink, renderApp } from '../../../test/renderApp';

async function pressBackButton(): Promise<void> {
  act(() => [...backButtonListeners].at(-1)?.());
  await advanceTime(0);
}

beforeEach(async () => {
  await renderApp({ user: createAdministrator(), link: 'settings' });
  await pressButton(/^Marta Lind/);
});

it('hides the screen under it from screen readers', () => {
  expect(screen.queryByRole('button', { name: 'Sign out' })).toBeNull();
});

it('lets a deep link open while nothing is typed', async () => {
  await receiveLink('staff');
  expect(await screen.findByRole('heading', { name: 'Staff' })).toBeOnTheScreen();
});

describe('after a refusal', () => {
  const message = 'Your account is deactivated.';

  beforeEach(async () => {
    fakeServer.injectFault('patch', '/me', {
      type: 'errorResponse',
      status: 403,
      code: 'FORBIDDEN',
      message,
    });
    await fillField('Your name', 'Marta Berg');
    await pressButton('Save');
    await screen.findByText(message);
  });

  it('keeps the message when the field loses focus', async () => {
    fireEvent(screen.getByLabelText('Your name'), 'blur');
    await advanceTime(0);
    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  it('removes the message on the next edit', async () => {
    await fillField('Your name', 'Marta Berglund');
    expect(screen.queryByText(message)).toBeNull();
  });
});

describe('with typed text', () => {
  beforeEach(() => fillField('Your name', 'Marta Berg'));

  it('asks before the back button closes it', async () => {
    await pressBackButton();
    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('keeps the text when the user declines a deep link', async () => {
    await receiveLink('staff');
    await pressSheetButton('Keep editing');
    expect(screen.getByDisplayValue('Marta Berg')).toBeOnTheScreen();
  });

  it('opens a deep link after Discard', async () => {
    await receiveLink('staff');
    await pressSheetButton('Discard');
    expect(await screen.findByRole('heading', { name: 'Staff' })).toBeOnTheScreen();
  });

  it('gives the back button to the upper of two sheets', async () => {
    await receiveLink('staff');
    await pressBackButton();
    expect(screen.queryByText('Discard your changes?')).toBeNull();
  });
});
