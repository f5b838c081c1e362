import { screen } from '@testing-library/react-native';
import { fakeServer } from '../../../dev/fakeServer/fakeServer';
import { assignments, insertInvite, partnerDetails } from '../../../dev/fakeServer/handlers/people';
import {
  createAdministrator,
  createStaffMember,
  ORGANISATION,
} from '../../../test/factories/accounts';
import { createProject } from '../../../test/factories/projects';
import { fakeServices, setConnection } from '../../../test/fakeServices';
import { fillField, pressButton, pressControl, pressSheetButton } from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';

async function openProjectScreen(screenLink: string) {
  const user = createAdministrator();
  const project = createProject(user);
  await renderApp({ user, link: `${screenLink}?projectId=${project.id}` });
}

/** Chooses `action` in the row's menu, and confirms it. */
async function runRowAction(rowName: string, action: string) {
  await pressButton(new RegExp(`^${rowName}`));
  await pressSheetButton(new RegExp(`^${action}`));
  await pressSheetButton(action);
}

describe('Invite partner', () => {
  beforeEach(async () => {
    await openProjectScreen('invite-partner');
    await pressButton('Create invite code');
  });

  it('shows the new code with its expiry', async () => {
    expect(await screen.findByText('K7QM 4XR2')).toBeOnTheScreen();
    expect(screen.getByText('Expires 26 Oct 2026')).toBeOnTheScreen();
  });

  it('copies the code', async () => {
    await pressButton('Copy');
    expect(fakeServices.copyText).toHaveBeenLastCalledWith('K7QM4XR2');
  });

  it('shares a message with a link', async () => {
    await pressButton('Share');
    expect(fakeServices.shareText).toHaveBeenLastCalledWith(
      expect.stringMatching(/GRIDX[^]*consorta:\/\/enter-invite-code\?code=K7QM4XR2$/),
    );
  });

  it('revokes an older code', async () => {
    await pressButton('Create another code');
    await runRowAction('K7QM 4XR2', 'Revoke code');
    expect(screen.queryByText('K7QM 4XR2')).toBeNull();
  });

  it('disables creating a code while offline', async () => {
    setConnection(false);
    expect(await screen.findByRole('button', { name: 'Create another code' })).toBeDisabled();
  });
});

describe('Enter invite code', () => {
  it('opens the project after joining from a link', async () => {
    const administrator = createAdministrator();
    const { code } = insertInvite(administrator, 'staff', createProject(administrator).id);
    await renderApp({ user: createStaffMember(), link: `enter-invite-code?code=${code}` });
    await pressButton('Join');
    await pressSheetButton('Join project');
    expect(await screen.findByText(/^Grant 101234567 · /)).toBeOnTheScreen();
  });

  it('shows a refusal and keeps the typed code', async () => {
    await renderApp({ user: createAdministrator() });
    await fillField('Invite code', 'abcd-2345');
    await pressButton('Join');
    expect(await screen.findByText('No invite has this code.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Invite code')).toHaveDisplayValue('abcd-2345');
  });

  it('warns that a staff code leaves the current organisation', async () => {
    const { code } = insertInvite(createAdministrator({ orgId: 'organisation-2' }), 'staff');
    await renderApp({ user: createAdministrator(), link: `enter-invite-code?code=${code}` });
    await pressButton('Join');
    expect(await screen.findByText(/You leave Nordvik Energy AB/)).toBeOnTheScreen();
  });
});

describe('Staff', () => {
  beforeEach(async () => {
    createStaffMember();
    await renderApp({ user: createAdministrator(), link: 'staff' });
  });

  it('promotes a member', async () => {
    await runRowAction('Jonas Weber', 'Make administrator');
    expect(await screen.findByLabelText(/^Jonas Weber, .*, Administrator$/)).toBeOnTheScreen();
  });

  it('deactivates a member', async () => {
    await runRowAction('Jonas Weber', 'Deactivate');
    expect(await screen.findByLabelText(/^Jonas Weber, .*, Deactivated$/)).toBeOnTheScreen();
  });

  it("shows the server's refusal in the confirmation", async () => {
    const fault = {
      type: 'errorResponse',
      status: 422,
      code: 'REFUSED',
      message: 'Not possible.',
    } as const;
    fakeServer.injectFault('patch', '/organisations/{orgId}/members/{userId}', fault);
    await runRowAction('Jonas Weber', 'Deactivate');
    expect(await screen.findByText('Not possible.')).toBeOnTheScreen();
  });

  it('offers the last administrator no way to step down', async () => {
    await screen.findByText('You are the only administrator');
    expect(screen.queryByRole('button', { name: /^Marta Lind/ })).toBeNull();
  });
});

describe('Project team', () => {
  async function openTeamWithStaff({ isAdministrator = true } = {}) {
    const administrator = createAdministrator();
    const member = createStaffMember();
    const { id } = createProject(administrator);
    assignments.set(`${id}/${member.id}`, { canApprove: false });
    const user = isAdministrator ? administrator : member;
    await renderApp({ user, link: `project-team?projectId=${id}` });
  }

  it('adds a colleague as staff', async () => {
    createStaffMember();
    await openProjectScreen('project-team');
    await pressButton('Add colleague');
    await pressControl('radio', /^Jonas Weber/);
    expect(await screen.findByLabelText(/^Jonas Weber, .*, Staff$/)).toBeOnTheScreen();
  });

  it('makes a member a supervisor', async () => {
    await openTeamWithStaff();
    await runRowAction('Jonas Weber', 'Make supervisor');
    expect(await screen.findByLabelText(/^Jonas Weber, .*, Supervisor$/)).toBeOnTheScreen();
  });

  it('removes a member', async () => {
    await openTeamWithStaff();
    await runRowAction('Jonas Weber', 'Remove from project');
    await screen.findByRole('button', { name: 'Add colleague' });
    expect(screen.queryByText('Jonas Weber')).toBeNull();
  });

  it('offers staff no actions', async () => {
    await openTeamWithStaff({ isAdministrator: false });
    await screen.findByText('Jonas Weber (you)');
    expect(screen.queryByRole('button', { name: /^(Invite staff|Jonas Weber)/ })).toBeNull();
  });
});

describe('Partners', () => {
  it("shows each partner's number, names, country and role", async () => {
    await openProjectScreen('partners');
    const label = '1. Nordvik Energy, Nordvik Energy AB, Sweden, Coordinator, Your team';
    expect(await screen.findByLabelText(label)).toBeOnTheScreen();
  });

  it("opens a partner's details from Project home", async () => {
    await openProjectScreen('project-home');
    await pressButton(/^Nordvik Energy, Coordinator/);
    expect(await screen.findByText('In the grant agreement')).toBeOnTheScreen();
  });

  it("offers someone else's change to the grant terms instead of overwriting it", async () => {
    await openProjectScreen('partners');
    await pressButton(/^1. Nordvik Energy/);
    await pressButton('Funding rate, 100%');
    partnerDetails.set(ORGANISATION.id, { fundingRate: '0.70', version: 2 });
    await fillField('Funding rate', '60');
    await pressButton('Save details');
    await pressButton('Reload');
    expect(screen.getByLabelText('Funding rate')).toHaveDisplayValue('70');
  });
});
