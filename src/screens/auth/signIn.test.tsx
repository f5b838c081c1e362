import { screen } from '@testing-library/react-native';
import { fakeServer } from '../../../dev/fakeServer/fakeServer';
import { accessTokens, FAKE_SIGN_IN_CODE } from '../../../dev/fakeServer/handlers/accounts';
import { createAdministrator } from '../../../test/factories/accounts';
import { fakeServices } from '../../../test/fakeServices';
import { fillField, pressButton } from '../../../test/interactions';
import { renderApp, restartApp } from '../../../test/renderApp';

async function signInWithCode(email, code = FAKE_SIGN_IN_CODE) {
  await renderApp();
  await fillField('Work email', email);
  await pressButton('Sign in');
  await fillField('Sign-in code', code);
  await pressButton('Continue');
}

it('leads a new user to onboarding', async () => {
  await signInWithCode('new@nordvik.example');
  expect(await screen.findByLabelText('Your name')).toBeOnTheScreen();
});

it('leads a known user to Projects', async () => {
  await signInWithCode(createAdministrator().email);
  expect(await screen.findByText('No projects yet')).toBeOnTheScreen();
});

it('shows an invalid email at its field', async () => {
  await renderApp();
  await fillField('Work email', 'marta@');
  await pressButton('Sign in');
  expect(await screen.findByText(/Enter an email address/)).toBeOnTheScreen();
});

it("shows the server's refusal of a code", async () => {
  await signInWithCode('new@nordvik.example', '00000000');
  expect(await screen.findByText(/This code is not right/)).toBeOnTheScreen();
});

it('sends a new code on request', async () => {
  await signInWithCode('new@nordvik.example', '00000000');
  await pressButton('Send a new code');
  expect(fakeServer.listRequests('post', '/auth/session')).toHaveLength(2);
});

it('stays signed in after a restart', async () => {
  await signInWithCode(createAdministrator().email);
  await restartApp();
  expect(await screen.findByText('No projects yet')).toBeOnTheScreen();
});

describe('when the server answers 401', () => {
  beforeEach(async () => {
    await renderApp({ user: createAdministrator() });
    accessTokens.clear();
    await restartApp();
  });

  it('returns to Sign-in with the reason', async () => {
    expect(await screen.findByText(/You were signed out/)).toBeOnTheScreen();
  });

  it('deletes the token', async () => {
    await screen.findByLabelText('Work email');
    expect(await fakeServices.tokenStore.readToken()).toBeNull();
  });
});
