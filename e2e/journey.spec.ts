import { expect, test } from '@playwright/test';
import { createAccount } from './factories/accounts';
import {
  acceptProposal,
  addCost,
  markStatementReady,
  openPeriodReport,
  openStatement,
  returnStatement,
  submitPeriod,
} from './journey/reportingSteps';
import {
  addWorkPackage,
  appointSupervisor,
  createInviteCode,
  createProject,
  onboardCoordinator,
  onboardPartner,
  onboardStaffMember,
  openProject,
} from './journey/setUpSteps';
import {
  approveTimesheets,
  enterMissingRate,
  returnTimesheet,
  submitHours,
} from './journey/timesheetSteps';
import { getButton, getText, pressButton } from './support/app';

/*
 * Expected totals in EUR. The daily rate is 64,500 / 215 = 300. Indirect costs are 25% of direct
 * costs other than subcontracting.
 *
 *            Period 1                                      Period 2
 * Nordvik    12 h / 8 * 300 * 1.25         =   562.50      8 h / 8 * 300 * 1.25     =   375.00
 * Brenholt   2,000 * 1.25 + 1,000          = 3,500.00      400 * 1.25               =   500.00
 * Maravel    excluded                      =     0.00      adjustment, 1,200 * 1.25 = 1,500.00
 * Total                                      4,062.50                                 2,375.00
 */
test('three partners report two periods through the screens alone', async ({ page }) => {
  test.slow();
  const coordinator = {
    account: await createAccount(),
    displayName: 'Marta Lind',
    orgName: 'Nordvik',
  };
  const partner = { account: await createAccount(), displayName: 'Piet Smit', orgName: 'Brenholt' };
  const latePartner = {
    account: await createAccount(),
    displayName: 'Ines Rocha',
    orgName: 'Maravel',
  };
  const staffMember = { account: await createAccount(), displayName: 'Jonas Weber' };
  const supervisor = { account: await createAccount(), displayName: 'Ana Costa' };

  await test.step('the coordinator creates the organisation and the project', async () => {
    await onboardCoordinator(page, coordinator);
    await createProject(page);
    await addWorkPackage(page);
  });

  await test.step('two partners onboard by invite code', async () => {
    await pressButton(page, 'Invite partner');
    const firstCode = await createInviteCode(page);
    const secondCode = await createInviteCode(page, firstCode);
    await onboardPartner(page, partner, firstCode);
    await onboardPartner(page, latePartner, secondCode);
  });

  await test.step('two staff members onboard, and one becomes a supervisor', async () => {
    await openProject(page, coordinator);
    await pressButton(page, /^Team, /);
    await pressButton(page, 'Invite staff');
    const staffCode = await createInviteCode(page);
    await onboardStaffMember(page, staffMember, staffCode);
    await onboardStaffMember(page, supervisor, staffCode);
    await openProject(page, coordinator);
    await appointSupervisor(page, supervisor);
  });

  await test.step('the staff member submits a month in each period', async () => {
    await openProject(page, staffMember);
    await pressButton(page, 'Timesheets');
    await submitHours(page, { 'Monday 3 March': '8' });
    await pressButton(page, 'Previous month');
    await submitHours(page, { 'Monday 3 February': '8', 'Tuesday 4 February': '8' });
  });

  await test.step('a timesheet is returned, corrected and approved', async () => {
    await openProject(page, supervisor);
    await returnTimesheet(page, /^Jonas Weber, Feb/, '4 February was a half day.');
    await openProject(page, staffMember);
    await pressButton(page, /^Correct your February 2025 timesheet, .*4 February was a half day/);
    await submitHours(page, { 'Tuesday 4 February': '4' });
    await openProject(page, supervisor);
    await approveTimesheets(page, 2);
  });

  await test.step('the coordinator enters a rate and marks a statement ready', async () => {
    await openProject(page, coordinator);
    await enterMissingRate(page, staffMember.displayName, '64500');
    await pressButton(page, 'Back');
    await pressButton(page, /^Finish your period 1 statement/);
    await markStatementReady(page, '€562.50');
  });

  await test.step('both partners enter period 1 costs, and only one marks ready', async () => {
    await openStatement(page, partner, 1);
    await addCost(page, {
      category: 'Equipment',
      description: 'Oscilloscope',
      date: '2025-01-15',
      amountEur: '2000',
    });
    await markStatementReady(page, '€2,500.00');
    await openStatement(page, latePartner, 1);
    await addCost(page, {
      category: 'Equipment',
      description: 'Sensors',
      date: '2025-02-10',
      amountEur: '1200',
    });
  });

  await test.step('a statement is returned and corrected', async () => {
    await openPeriodReport(page, coordinator, 1);
    await returnStatement(page, partner.orgName, 'The survey is missing.');
    await openProject(page, partner);
    await pressButton(page, /^Correct your period 1 statement, .*The survey is missing/);
    await addCost(page, {
      category: 'Subcontracting',
      description: 'Survey',
      date: '2025-02-20',
      amountEur: '1000',
    });
    await markStatementReady(page, '€3,500.00');
  });

  await test.step('period 1 is submitted without the late partner', async () => {
    await openPeriodReport(page, coordinator, 1);
    await submitPeriod(page, 1);
    await expect(getText(page, '2 of 3 included')).toBeVisible();
    await expect(page.getByLabel('Total, €4,062.50', { exact: true })).toBeVisible();
  });

  await test.step('the late partner claims its costs in period 2', async () => {
    await openStatement(page, latePartner, 2);
    await expect(getText(page, '+€1,500.00 proposed as an adjustment')).toBeVisible();
    await acceptProposal(page, 'Our period 1 statement was late.');
    await markStatementReady(page, '€1,500.00');
  });

  await test.step('period 2 is submitted with all three partners', async () => {
    await openStatement(page, partner, 2);
    await addCost(page, {
      category: 'Equipment',
      description: 'Probes',
      date: '2025-04-07',
      amountEur: '400',
    });
    await markStatementReady(page, '€500.00');
    await openStatement(page, coordinator, 2);
    await markStatementReady(page, '€375.00');
    await pressButton(page, 'Period report');
    await submitPeriod(page, 2);

    await expect(getButton(page, /^Nordvik, .*€375\.00, Locked$/)).toBeVisible();
    await expect(getButton(page, /^Brenholt, .*€500\.00, Locked$/)).toBeVisible();
    await expect(getButton(page, /^Maravel, .*€1,500\.00, Locked$/)).toBeVisible();
    await expect(
      page.getByLabel('Total, €2,375.00, of which adjustments, +€1,500.00', { exact: true }),
    ).toBeVisible();
  });
});
