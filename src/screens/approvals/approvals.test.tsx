import type { ApprovalStatus } from '@consorta/domain/approvalStatus';
import { screen } from '@testing-library/react-native';
import { fakeServer } from '../../../dev/fakeServer/fakeServer';
import { readTimesheet, writeTimesheet } from '../../../dev/fakeServer/handlers/timesheets';
import { createAdministrator, createStaffMember } from '../../../test/factories/accounts';
import { createWorkPackage } from '../../../test/factories/plan';
import { createProject, lockPeriod } from '../../../test/factories/projects';
import { setConnection } from '../../../test/fakeServices';
import { fillField, pressButton, pressControl } from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';
import { createTimesheetScenario, enterHours, submitMonth } from '../../../test/timesheetEditor';

/** Jonas Weber has submitted 8 hours in each of August and September 2026. */
function setUpTeam() {
  const user = createAdministrator();
  const member = createStaffMember();
  const project = createProject(user);
  const workPackage = createWorkPackage(project);
  const getKey = (month: string, userId = member.id) => ({ projectId: project.id, userId, month });
  const saveMonth = (month: string, status: ApprovalStatus, userId = member.id) =>
    writeTimesheet(getKey(month, userId), {
      status,
      submittedAt: '2026-10-01T12:00:00.000Z',
      entries: [{ date: `${month}-03`, wpId: workPackage.id, hours: '8' }],
    });
  saveMonth('2026-08', 'submitted');
  saveMonth('2026-09', 'submitted');

  return {
    user,
    project,
    saveMonth,
    getStatus: (month: string) => readTimesheet(getKey(month)).status,
    openOverview: () => renderApp({ user, link: `timesheet-approvals?projectId=${project.id}` }),
    openReview: (month: string) =>
      renderApp({
        user,
        link: `timesheet-review?projectId=${project.id}&userId=${member.id}&month=${month}`,
      }),
  };
}

describe('Team timesheets', () => {
  it('shows a month that exists only on the phone as waiting to send', async () => {
    const { user, getLink } = createTimesheetScenario(createAdministrator());
    await renderApp({ user, link: getLink() });
    await pressButton('Team timesheets');
    await screen.findByRole('radio', { name: 'All months' });
    await pressButton('Back');
    setConnection(false);
    await enterHours('Tuesday 1 September', '8');
    await submitMonth();
    await pressButton('Team timesheets');
    await pressControl('radio', 'All months');
    expect(
      await screen.findByLabelText('Marta Lind, September 2026, Waiting to send'),
    ).toBeOnTheScreen();
  });

  it('approves only the selected months', async () => {
    const { openOverview, getStatus } = setUpTeam();
    await openOverview();
    await pressControl('checkbox', 'Select Jonas Weber, September 2026');
    await pressButton('Approve 1');
    await pressButton('Approve and sign');
    expect([getStatus('2026-08'), getStatus('2026-09')]).toEqual(['submitted', 'approved']);
  });

  it('shows the refusal when a selected month changed before it was signed', async () => {
    const { openOverview, saveMonth } = setUpTeam();
    await openOverview();
    await pressButton('Select all');
    await pressButton('Approve 2');
    saveMonth('2026-09', 'submitted');
    await pressButton('Approve and sign');
    expect(await screen.findByText(/changed somewhere else/)).toBeOnTheScreen();
  });

  it("leaves the user's own month out of Select all while there is another approver", async () => {
    const { openOverview, saveMonth, user } = setUpTeam();
    createAdministrator({ email: 'piet@nordvik.example', displayName: 'Piet Smit' });
    saveMonth('2026-09', 'submitted', user.id);
    await openOverview();
    await pressButton('Select all');
    expect(screen.getByRole('button', { name: 'Approve 2' })).toBeOnTheScreen();
  });

  it('tells a sole approver that their own month will be marked as self-approved', async () => {
    const { openOverview, saveMonth, user } = setUpTeam();
    saveMonth('2026-09', 'submitted', user.id);
    await openOverview();
    await pressButton('Select all');
    await pressButton('Approve 3');
    expect(await screen.findByText(/recorded as self-approved/)).toBeOnTheScreen();
  });

  it('does not count the months of a locked period as waiting', async () => {
    const { openOverview, project } = setUpTeam();
    lockPeriod(project);
    await openOverview();
    expect(await screen.findByRole('radio', { name: 'Waiting (0)' })).toBeOnTheScreen();
  });

  it('pages back to earlier months', async () => {
    const { openOverview, saveMonth } = setUpTeam();
    saveMonth('2026-01', 'approved');
    await openOverview();
    await pressControl('radio', 'All months');
    await pressButton('Previous months');
    expect(screen.getByLabelText('Jonas Weber, January 2026, 8 h, Approved')).toBeOnTheScreen();
  });
});

describe('Timesheet review', () => {
  it('opens the next waiting month after an approval', async () => {
    await setUpTeam().openReview('2026-08');
    await pressButton('Approve');
    await pressButton('Review next');
    expect(await screen.findByText('GRIDX · September 2026')).toBeOnTheScreen();
  });

  it('shows the comment of a month that was returned', async () => {
    await setUpTeam().openReview('2026-08');
    await pressButton('Return');
    await fillField('What needs to change', 'You were on leave.');
    await pressButton('Return timesheet');
    expect(await screen.findByText('You were on leave.')).toBeOnTheScreen();
  });

  it('keeps the comment when returning fails', async () => {
    await setUpTeam().openReview('2026-08');
    fakeServer.injectFault('post', '/projects/{projectId}/timesheets/{userId}/{month}/return', {
      type: 'errorResponse',
      status: 503,
      code: 'UNAVAILABLE',
      message: 'The server is busy.',
    });
    await pressButton('Return');
    await fillField('What needs to change', 'You were on leave.');
    await pressButton('Return timesheet');
    await screen.findByText('The server is busy.');
    expect(screen.getByDisplayValue('You were on leave.')).toBeOnTheScreen();
  });

  it("lists a day's hours by work package", async () => {
    await setUpTeam().openReview('2026-08');
    await pressButton(/^Monday 3 August/);
    expect(await screen.findByText(/^WP1 \w/)).toBeOnTheScreen();
  });

  it('offers no action in a locked period', async () => {
    const { openReview, project } = setUpTeam();
    lockPeriod(project);
    await openReview('2026-08');
    await screen.findByText(/period 1/i);
    expect(screen.queryByRole('button', { name: /Approve|Return/ })).toBeNull();
  });
});
