import { setAnnualCost } from '../../e2e/factories/costs';
import { createWorkPackage } from '../../e2e/factories/plan';
import { createWeekdayEntries } from '../../e2e/factories/timesheets';
import { createTimesheetScenario } from '../../e2e/support/timesheetEditor';

/** September 2025 with hours on three work packages until the 24th. Nothing is saved yet. */
export async function createFilledMonth() {
  const { member, project, workPackage: management } = await createTimesheetScenario();
  const models = await createWorkPackage(member, project, { number: 2, title: 'Grid models' });
  const pilots = await createWorkPackage(member, project, {
    number: 3,
    title: 'Island pilots and community engagement',
  });
  await setAnnualCost(member, member);
  const entries = [
    ...createWeekdayEntries(management, { startDate: '2025-09-04', endDate: '2025-09-08' }, '1.5'),
    ...createWeekdayEntries(models, { startDate: '2025-09-01', endDate: '2025-09-17' }, '4'),
    ...createWeekdayEntries(pilots, { startDate: '2025-09-03', endDate: '2025-09-12' }, '2'),
    ...createWeekdayEntries(pilots, { startDate: '2025-09-18', endDate: '2025-09-24' }, '7.25'),
  ];
  return { member, approver: member, project, month: '2025-09', entries };
}
