import { expect, test } from '@playwright/test';
import { getReviewLink, setUpSubmittedMonth } from './factories/approvals';
import { setAnnualCost } from './factories/costs';
import { createStaffMember } from './factories/people';
import { fillField, getButton, getText, openApp, pressButton } from './support/app';

test('an administrator approves several months at once', async ({ page }) => {
  const { administrator, project, submitMonth } = await setUpSubmittedMonth();
  await submitMonth(await createStaffMember(administrator, project, { displayName: 'Ana Costa' }));
  const link = `timesheet-approvals?projectId=${project.id}`;
  await openApp(page, { account: administrator, link });

  await pressButton(page, 'Select all');
  await pressButton(page, 'Approve 2');
  await pressButton(page, 'Approve and sign');

  await expect(getText(page, 'Nothing to approve')).toBeVisible();
});

test("approving a month shows the approver's signature", async ({ page }) => {
  const { administrator, timesheet } = await setUpSubmittedMonth();
  await openApp(page, { account: administrator, link: getReviewLink(timesheet) });

  await pressButton(page, 'Approve');

  await expect(getText(page, 'Approved by Marta Lind')).toBeVisible();
});

test('a returned month reaches the person with its comment', async ({ page }) => {
  const { administrator, project, member, timesheet } = await setUpSubmittedMonth();
  await openApp(page, { account: administrator, link: getReviewLink(timesheet) });

  await pressButton(page, 'Return');
  await fillField(page, 'What needs to change', 'You were on leave on 4 March.');
  await pressButton(page, 'Return timesheet');
  await getText(page, 'Timesheet returned').waitFor();
  await openApp(page, { account: member, link: `timesheet?projectId=${project.id}&month=2025-03` });

  await expect(getText(page, /You were on leave on 4 March/)).toBeVisible();
});

test("an administrator sees the month's cost", async ({ page }) => {
  const { administrator, member, timesheet } = await setUpSubmittedMonth();
  await setAnnualCost(administrator, member);

  await openApp(page, { account: administrator, link: getReviewLink(timesheet) });

  await expect(getText(page, '€600.00')).toBeVisible();
});

test('a supervisor reviews a month without its cost', async ({ page }) => {
  const { administrator, project, member, timesheet } = await setUpSubmittedMonth();
  await setAnnualCost(administrator, member);
  const supervisor = await createStaffMember(administrator, project, { canApprove: true });

  await openApp(page, { account: supervisor, link: getReviewLink(timesheet) });

  await expect(getButton(page, 'Approve')).toBeVisible();
  await expect(getText(page, /€/)).toHaveCount(0);
});
