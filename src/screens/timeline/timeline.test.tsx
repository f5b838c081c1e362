import { screen } from '@testing-library/react-native';
import { createAdministrator, createStaffMember } from '../../../test/factories/accounts';
import { createDeliverable, createWorkPackage } from '../../../test/factories/plan';
import { createProject } from '../../../test/factories/projects';
import { pressButton, pressSheetButton } from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';
import { getSpanLayout, listMonthTicks } from './monthScale';

/** WP1 runs in year 1 and has the late D1.1. WP2 runs in year 2. MS1 has no work package. */
async function openTimeline(user = createAdministrator()) {
  const project = createProject(user);
  const { id: workPackageId } = createWorkPackage(project, { endMonth: 12 });
  createWorkPackage(project, { number: 2, title: 'Pilots', startMonth: 13, endMonth: 24 });
  createDeliverable(project, { workPackageId, dueMonth: 9 });
  createDeliverable(project, { kind: 'milestone', number: 'MS1', title: 'Go live', dueMonth: 18 });
  await renderApp({ user, link: `timeline?projectId=${project.id}` });
}

describe('Timeline', () => {
  it('describes a work package and its late deliverables in words', async () => {
    await openTimeline();
    const name = /^WP1 Management, .*, months 1–12, 1 deliverable, 1 late$/;
    expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
  });

  it('gives a milestone without a work package its own lane', async () => {
    await openTimeline();
    const name = 'Across the project, 1 milestone';
    expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
  });

  it('zooms in to the current year', async () => {
    await openTimeline();
    await pressButton('Zoom in to one year');
    expect(screen.getByText('Year 1, months 1–12')).toBeOnTheScreen();
  });

  it('hides the work packages that do not run in the year on screen', async () => {
    await openTimeline();
    await pressButton('Zoom in to one year');
    await pressButton('Next year');
    expect(screen.getByText('WP2 Pilots')).toBeOnTheScreen();
    expect(screen.queryByText('WP1 Management')).toBeNull();
  });

  it("opens a deliverable from its work package's sheet", async () => {
    await openTimeline();
    await pressButton(/^WP1/);
    await pressSheetButton(/^Project handbook/);
    expect(await screen.findByText('Document or report (R)')).toBeOnTheScreen();
  });

  it('does not offer staff to edit a work package', async () => {
    await openTimeline(createStaffMember());
    await pressButton(/^WP2/);
    await screen.findByText('Nothing is due in these months.');
    expect(screen.queryByRole('button', { name: 'Edit work package' })).toBeNull();
  });
});

describe('the month scale', () => {
  it('clips a span to the visible months', () => {
    const layout = getSpanLayout(
      { startMonth: 13, endMonth: 24 },
      { startMonth: 16, endMonth: 40 },
    );
    expect(layout).toEqual({ left: '25%', width: '75%' });
  });

  it('labels each year of 84 months', () => {
    expect(listMonthTicks({ startMonth: 1, endMonth: 84 }, 7)).toEqual([
      12, 24, 36, 48, 60, 72, 84,
    ]);
  });
});
