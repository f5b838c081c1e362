import { screen } from '@testing-library/react-native';
import { fakeServer } from '../../../dev/fakeServer/fakeServer';
import { deliverables } from '../../../dev/fakeServer/handlers/plan';
import { createAdministrator, createStaffMember } from '../../../test/factories/accounts';
import { createDeliverable, createWorkPackage } from '../../../test/factories/plan';
import { createProject } from '../../../test/factories/projects';
import { fillField, pressButton, pressControl, selectOption } from '../../../test/interactions';
import { advanceTime, renderApp } from '../../../test/renderApp';
import { queryClient } from '../../lib/queryClient';

/** A project with WP1 in months 1 to 12, and D1.1, which was due last month. */
async function openPlanScreen(screenPath: string, user = createAdministrator()) {
  const project = createProject(user);
  createWorkPackage(project, { endMonth: 12 });
  createDeliverable(project, { dueMonth: 9 });
  await renderApp({ user, link: `${screenPath}?projectId=${project.id}` });
}

describe('Work packages', () => {
  it('lists a new work package under the next number', async () => {
    await openPlanScreen('work-packages');
    await pressButton('Add work package');
    await fillField('Title', 'Pilots');
    await pressButton('Save work package');
    expect(await screen.findByText('WP2 Pilots')).toBeOnTheScreen();
  });

  it('shows which calendar month a month number is', async () => {
    await openPlanScreen('edit-work-package');
    await fillField('Start month', '14');
    expect(screen.getByText('February 2027')).toBeOnTheScreen();
  });

  it('rejects an end before the start at its field', async () => {
    await openPlanScreen('edit-work-package');
    await fillField('Title', 'Pilots');
    await fillField('Start month', '9');
    await fillField('End month', '8');
    await pressButton('Save work package');
    expect(screen.getByText('Choose a month from 9 to 36.')).toBeOnTheScreen();
  });

  it('shows why a work package cannot be deleted', async () => {
    fakeServer.injectFault('delete', '/projects/{projectId}/work-packages/{workPackageId}', {
      type: 'errorResponse',
      status: 422,
      code: 'WORK_PACKAGE_IN_USE',
      message: 'WP1 is in use.',
    });
    await openPlanScreen('work-packages');
    await pressButton(/^WP1/);
    await pressButton('Delete WP1');
    await pressButton('Delete');
    expect(await screen.findByText('WP1 is in use.')).toBeOnTheScreen();
  });

  it('is read-only for staff', async () => {
    await openPlanScreen('work-packages', createStaffMember());
    await screen.findByText('WP1 Management');
    expect(screen.queryAllByRole('button', { name: /^(WP1|Add work package)/ })).toEqual([]);
  });
});

describe('Deliverables', () => {
  it('marks an unsubmitted deliverable as late after its due month', async () => {
    await openPlanScreen('deliverables');
    expect(await screen.findByRole('button', { name: /D1.1, Late$/ })).toBeOnTheScreen();
  });

  it('lists a new milestone', async () => {
    await openPlanScreen('deliverables');
    await pressButton('Add deliverable');
    await pressControl('radio', 'Milestone');
    await fillField('Number', 'MS1');
    await fillField('Title', 'Pilots running');
    await fillField('Due month', '18');
    await pressButton('Save milestone');
    expect(await screen.findByRole('button', { name: /MS1, Planned$/ })).toBeOnTheScreen();
  });

  it("rejects a due month outside the work package's months at its field", async () => {
    await openPlanScreen('edit-deliverable');
    await fillField('Number', 'D1.2');
    await fillField('Title', 'Data plan');
    await fillField('Due month', '18');
    await selectOption('Work package', /^WP1/);
    await pressButton('Save deliverable');
    expect(screen.getByText('Choose a month in which WP1 runs: months 1–12.')).toBeOnTheScreen();
  });

  it('shows the submission date after a status update', async () => {
    await openPlanScreen('deliverables');
    await pressButton(/^Project handbook/);
    await pressButton('Update status');
    await pressControl('radio', 'Submitted');
    await pressButton('Save status');
    expect(await screen.findByText('12 Oct 2026')).toBeOnTheScreen();
  });

  it('does not overwrite a change that arrives while the status sheet is open', async () => {
    await openPlanScreen('deliverables');
    await pressButton(/^Project handbook/);
    await pressButton('Update status');
    deliverables.forEach((item, id) =>
      deliverables.set(id, { ...item, status: 'inProgress', version: item.version + 1 }),
    );
    void queryClient.invalidateQueries();
    await advanceTime(100);
    await pressButton('Save status');
    expect(deliverables.listItems()).toMatchObject([{ status: 'inProgress' }]);
  });

  it('returns to the list after deleting', async () => {
    await openPlanScreen('deliverables');
    await pressButton(/^Project handbook/);
    await pressButton('Delete D1.1');
    await pressButton('Delete');
    expect(await screen.findByText('No deliverables yet')).toBeOnTheScreen();
  });

  it('gives staff the details without the actions', async () => {
    await openPlanScreen('deliverables', createStaffMember());
    await pressButton(/^Project handbook/);
    await screen.findByText('Public (PU)');
    expect(screen.queryAllByRole('button', { name: /^(Update|Edit|Delete)/ })).toEqual([]);
  });
});
