import { screen } from '@testing-library/react-native';
import { fakeServer } from '../../../dev/fakeServer/fakeServer';
import { projects } from '../../../dev/fakeServer/handlers/projects';
import { createAdministrator, createStaffMember } from '../../../test/factories/accounts';
import { createProject } from '../../../test/factories/projects';
import { setConnection } from '../../../test/fakeServices';
import { fillField, pressButton } from '../../../test/interactions';
import { advanceTime, renderApp } from '../../../test/renderApp';

async function fillProjectForm({ grantNumber = '101234567' } = {}) {
  await renderApp({ user: createAdministrator(), link: 'create-project' });
  await fillField('Acronym', 'GRIDX');
  await fillField('Grant number', grantNumber);
  await fillField('Duration', '36');
}

describe('Projects', () => {
  it("shows each project's role, grant number and month", async () => {
    const user = createAdministrator();
    createProject(user);
    await renderApp({ user });
    expect(
      await screen.findByLabelText(/^GRIDX, Coordinator · Grant 101234567, Month 10 of 36/),
    ).toBeOnTheScreen();
  });

  it('does not offer Create project to staff', async () => {
    await renderApp({ user: createStaffMember() });
    await screen.findByText('No projects yet');
    expect(screen.queryByRole('button', { name: 'Create project' })).toBeNull();
  });

  it('loads the list on Retry after an error', async () => {
    const fault = { type: 'errorResponse', status: 500, code: 'INTERNAL_ERROR', message: 'Failed' };
    fakeServer.injectFault('get', '/projects', fault, 2);
    await renderApp({ user: createAdministrator() });
    await pressButton('Retry');
    expect(await screen.findByText('No projects yet')).toBeOnTheScreen();
  });
});

describe('Create project', () => {
  it('opens Project home after saving', async () => {
    await fillProjectForm();
    await pressButton('Save project');
    expect(await screen.findByText('Grant 101234567 · Coordinator')).toBeOnTheScreen();
  });

  it('names the required length of the grant number', async () => {
    await fillProjectForm({ grantNumber: '12345678' });
    await pressButton('Save project');
    expect(screen.getByText('The grant number must have exactly 9 digits.')).toBeOnTheScreen();
  });

  it('ignores a second tap while saving', async () => {
    fakeServer.injectFault('post', '/projects', { type: 'delay', durationMs: 1000 });
    await fillProjectForm();
    await pressButton('Save project');
    await pressButton('Save project');
    await advanceTime(1000);
    expect(fakeServer.listRequests('post', '/projects')).toHaveLength(1);
  });

  it('creates one project when the user saves again after a lost response', async () => {
    fakeServer.injectFault('post', '/projects', { type: 'droppedResponse' });
    await fillProjectForm();
    await pressButton('Save project');
    await advanceTime(5000);
    await pressButton('Save project');
    await screen.findByText('Grant 101234567 · Coordinator');
    expect(projects.size).toBe(1);
  });

  it('keeps the input after a refusal', async () => {
    const fault = { type: 'errorResponse', status: 403, code: 'FORBIDDEN', message: 'Not allowed' };
    fakeServer.injectFault('post', '/projects', fault);
    await fillProjectForm();
    await pressButton('Save project');
    await screen.findByText('Not allowed');
    expect(screen.getByLabelText('Acronym')).toHaveDisplayValue('GRIDX');
  });

  it('asks before discarding the input', async () => {
    await fillProjectForm();
    await pressButton('Back');
    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('disables saving while offline', async () => {
    await fillProjectForm();
    setConnection(false);
    expect(screen.getByRole('button', { name: 'Save project' })).toBeDisabled();
  });
});
