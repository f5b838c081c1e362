import { screen } from '@testing-library/react-native';
import { fakeServer } from '../../dev/fakeServer/fakeServer';
import { createAdministrator } from '../../test/factories/accounts';
import { fillField, pressButton, pressSheetButton, signInWithCode } from '../../test/interactions';
import { receiveLink, renderApp } from '../../test/renderApp';

describe('while signed out', () => {
  it('opens the link that started the app after sign-in', async () => {
    await renderApp({ link: 'staff' });
    await signInWithCode(createAdministrator().email);
    expect(await screen.findByRole('heading', { name: 'Staff' })).toBeOnTheScreen();
  });

  it('opens a link that arrived later with Projects under it', async () => {
    await renderApp();
    await receiveLink('staff');
    await signInWithCode(createAdministrator().email);
    await pressButton('Back');
    expect(await screen.findByText('No projects yet')).toBeOnTheScreen();
  });

  it('opens a link only once', async () => {
    await renderApp({ link: 'settings' });
    const { email } = createAdministrator();
    await signInWithCode(email);
    await pressButton('Sign out');
    await pressSheetButton('Sign out');
    await signInWithCode(email);
    expect(await screen.findByText('No projects yet')).toBeOnTheScreen();
  });

  it("hands an invite link to a new user's Onboarding", async () => {
    await renderApp();
    await receiveLink('enter-invite-code?code=K7QM4XR2');
    await signInWithCode('new@nordvik.example');
    await fillField('Your name', 'Jonas Weber');
    await pressButton('Continue');
    expect(await screen.findByDisplayValue(/K7QM.?4XR2/)).toBeOnTheScreen();
  });

  it('ignores a link to a sign-in step', async () => {
    await renderApp({ link: 'sign-in-code' });
    expect(await screen.findByLabelText('Work email')).toBeOnTheScreen();
  });
});

describe('while signed in', () => {
  it('opens a link that arrives while the app runs', async () => {
    await renderApp({ user: createAdministrator() });
    await receiveLink('staff');
    expect(await screen.findByRole('heading', { name: 'Staff' })).toBeOnTheScreen();
  });

  it('opens Projects for an unknown link', async () => {
    await renderApp({ user: createAdministrator(), link: 'no-such-screen' });
    expect(await screen.findByText('No projects yet')).toBeOnTheScreen();
  });

  it.each(['project-home', 'timesheet', 'deliverable', 'expense-report', 'statement'])(
    'shows an error for a link to %s without parameters',
    async (link) => {
      await renderApp({ user: createAdministrator(), link });
      expect(await screen.findByText('This could not be loaded')).toBeOnTheScreen();
    },
  );

  it("shows the server's refusal of a linked record", async () => {
    const message = 'You are not a member of this project.';
    const fault = { type: 'errorResponse', status: 403, code: 'FORBIDDEN', message } as const;
    fakeServer.injectFault('get', '/expense-reports/{reportId}', fault);
    await renderApp({ user: createAdministrator(), link: 'expense-review?reportId=r1' });
    expect(await screen.findByText(message)).toBeOnTheScreen();
  });
});
