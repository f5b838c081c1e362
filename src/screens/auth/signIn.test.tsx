import { screen } from '@testing-library/react-native';
import { fakeServer } from '../../../dev/fakeServer/fakeServer';
import {
  accessTokens,
  FAKE_SIGN_IN_CODE,
  insertUser,
} from '../../../dev/fakeServer/handlers/accounts';
import { insertInvite } from '../../../dev/fakeServer/handlers/people';
import { createAdministrator } from '../../../test/factories/accounts';
import { createProject } from '../../../test/factories/projects';
import { fakeServices } from '../../../test/fakeServices';
import { fillField, pressButton, pressSheetButton, selectOption } from '../../../test/interactions';
import { renderApp, restartApp } from '../../../test/renderApp';

async function signInWithCode(email: string, code = FAKE_SIGN_IN_CODE) {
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

describe('Onboarding', () => {
  async function enterName({ isSupportAgent = false, link = '' } = {}) {
    await renderApp({ user: insertUser({ email: 'new@example.org', isSupportAgent }), link });
    await fillField('Your name', 'Piet Smit');
    await pressButton('Continue');
  }

  async function enterInviteCode(code: string) {
    await enterName();
    await fillField('Invite code', code);
    await pressButton('Join');
  }

  async function fillOrganisationForm() {
    await fillField('Legal name', 'Brenholt Systems BV');
    await fillField('Short name', 'Brenholt');
    await selectOption('Country', 'Austria');
  }

  async function fillFormOfPartnerInvite() {
    const coordinator = createAdministrator();
    await enterInviteCode(insertInvite(coordinator, 'partner', createProject(coordinator).id).code);
    await fillOrganisationForm();
  }

  it('creates an organisation', async () => {
    await enterName();
    await pressButton('Create organisation');
    await fillOrganisationForm();
    await pressButton('Continue');
    expect(await screen.findByRole('button', { name: 'Create project' })).toBeOnTheScreen();
  });

  it('joins an organisation with a staff code', async () => {
    await enterInviteCode(insertInvite(createAdministrator(), 'staff').code);
    await pressSheetButton('Join organisation');
    expect(await screen.findByText('No projects yet')).toBeOnTheScreen();
  });

  it('creates the organisation for a partner code, then joins the project', async () => {
    await fillFormOfPartnerInvite();
    await pressButton('Create and join');
    expect(await screen.findByText('Brenholt joined GRIDX')).toBeOnTheScreen();
  });

  it('reports a partner code that is refused after the organisation was created', async () => {
    const fault = {
      type: 'errorResponse',
      status: 422,
      code: 'INVITE_USED',
      message: 'Used.',
    } as const;
    fakeServer.injectFault('post', '/invites/accept', fault);
    await fillFormOfPartnerInvite();
    await pressButton('Create and join');
    expect(await screen.findByText('Used.')).toBeOnTheScreen();
  });

  it('fills in the code of the link that opened the app', async () => {
    await enterName({ link: 'enter-invite-code?code=K7QM4XR2' });
    expect(await screen.findByLabelText('Invite code')).toHaveDisplayValue('K7QM4XR2');
  });

  describe('of a support agent', () => {
    beforeEach(() => enterName({ isSupportAgent: true, link: 'settings' }));

    it('needs only a name', async () => {
      expect(await screen.findByText('Appearance')).toBeOnTheScreen();
    });

    it('lets them create an organisation later', async () => {
      await pressButton(/^Create organisation/);
      await fillOrganisationForm();
      await pressButton('Continue');
      expect(await screen.findByRole('button', { name: /^Brenholt Systems BV/ })).toBeOnTheScreen();
    });

    it('lets them join an organisation later', async () => {
      const { code } = insertInvite(createAdministrator(), 'staff');
      await pressButton(/^Enter invite code/);
      await fillField('Invite code', code);
      await pressButton('Join');
      await pressSheetButton('Join organisation');
      expect(await screen.findByText('Staff member')).toBeOnTheScreen();
    });
  });
});
