import { screen } from '@testing-library/react-native';
import { fakeServer } from '../../../dev/fakeServer/fakeServer';
import { projects } from '../../../dev/fakeServer/handlers/projects';
import type { Schema } from '../../lib/apiContract';
import { createAdministrator, createStaffMember } from '../../../test/factories/accounts';
import { createProject, lockPeriod } from '../../../test/factories/projects';
import { setConnection } from '../../../test/fakeServices';
import { fillField, pressButton, pressSheetButton } from '../../../test/interactions';
import { advanceTime, renderApp } from '../../../test/renderApp';

async function fillProjectForm({ grantNumber = '101234567' } = {}) {
  await renderApp({ user: createAdministrator(), link: 'create-project' });
  await fillField('Acronym', 'GRIDX');
  await fillField('Grant number', grantNumber);
  await fillField('Duration', '36');
}

function setOpenTasks(project: Schema<'Project'>, taskCount: number) {
  const items = Array.from({ length: taskCount }, (_, index) => ({
    id: `task-${index}`,
    projectId: project.id,
    title: `Task ${index + 1}`,
    detail: 'Draft',
    urgency: 'normal' as const,
    target: { type: 'newWorkPackage' as const },
  }));
  fakeServer.setResponse('get', '/tasks', { items });
}

async function openProjectHome({ user = createAdministrator(), taskCount = 0 } = {}) {
  const project = createProject(user);
  setOpenTasks(project, taskCount);
  await renderApp({ user, link: `project-home?projectId=${project.id}` });
  await screen.findByText('Periods');
  return project;
}

async function openEditProject() {
  const project = await openProjectHome();
  await pressButton('Project menu');
  await pressButton(/^Edit project/);
  return project;
}

describe('Projects', () => {
  it("counts each project's own open tasks", async () => {
    const user = createAdministrator();
    createProject(user, { acronym: 'SOLARIA' });
    setOpenTasks(createProject(user), 2);
    await renderApp({ user });
    expect(await screen.findByLabelText(/^GRIDX, .*, 2 open tasks$/)).toBeOnTheScreen();
    expect(screen.getByLabelText(/^SOLARIA, .*, No open tasks$/)).toBeOnTheScreen();
  });

  it('welcomes a user who has no projects', async () => {
    await renderApp({ user: createAdministrator() });
    expect(await screen.findByText('Welcome, Marta · Nordvik Energy AB')).toBeOnTheScreen();
  });

  it('takes staff from the add button straight to the invite code', async () => {
    const user = createStaffMember();
    createProject(user);
    await renderApp({ user });
    await pressButton('Add a project');
    expect(await screen.findByLabelText('Invite code')).toBeOnTheScreen();
  });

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
    const fault = {
      type: 'errorResponse',
      status: 500,
      code: 'INTERNAL_ERROR',
      message: 'Failed',
    } as const;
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
    const fault = {
      type: 'errorResponse',
      status: 403,
      code: 'FORBIDDEN',
      message: 'Not allowed',
    } as const;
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

describe('Project home', () => {
  it('opens the screen of a task', async () => {
    await openProjectHome({ taskCount: 1 });
    await pressButton(/^Task 1/);
    expect(await screen.findByRole('button', { name: 'Save work package' })).toBeOnTheScreen();
  });

  it('shows the rest of many tasks on request', async () => {
    await openProjectHome({ taskCount: 6 });
    await pressButton('Show 2 more');
    expect(screen.getByText('Task 6')).toBeOnTheScreen();
  });

  it("gives staff none of the administrators' actions", async () => {
    await openProjectHome({ user: createStaffMember() });
    const name = /^(Invite partner|Reports|Project menu|Personnel rates|Add work package)/;
    expect(screen.queryAllByRole('button', { name })).toEqual([]);
  });

  it('returns to Projects after deleting the project', async () => {
    await openProjectHome();
    await pressButton('Project menu');
    await pressSheetButton('Delete project');
    await pressSheetButton('Delete project');
    expect(await screen.findByText('No projects yet')).toBeOnTheScreen();
  });

  it('does not offer to delete a project that has a submitted period', async () => {
    const user = createAdministrator();
    const project = lockPeriod(createProject(user));
    await renderApp({ user, link: `project-home?projectId=${project.id}` });
    await pressButton('Project menu');
    expect(screen.queryByRole('button', { name: 'Delete project' })).toBeNull();
  });
});

describe('Edit project', () => {
  it('shows an extension on Project home', async () => {
    await openEditProject();
    await fillField('Duration', '42');
    await fillField('Reporting periods end in months', '12, 24, 42');
    await pressButton('Save project');
    expect(await screen.findByText('Month 10 of 42')).toBeOnTheScreen();
  });

  it("offers someone else's change instead of overwriting it", async () => {
    const project = await openEditProject();
    projects.saveItem(project.id, { ...project, acronym: 'GRIDY', version: 2 });
    await fillField('Acronym', 'GRIDZ');
    await pressButton('Save project');
    await pressButton('Reload');
    expect(screen.getByLabelText('Acronym')).toHaveDisplayValue('GRIDY');
  });
});
