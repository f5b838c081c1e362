import { sumStatementFigures } from '@consorta/domain/statementFigures';
import { expect, test } from '@playwright/test';
import { createAdministrator, getDemoAccount } from './factories/accounts';
import { createCostItem } from './factories/costs';
import { createPartnerAdministrator } from './factories/people';
import { createDeliverable, createWorkPackage } from './factories/plan';
import { createProject } from './factories/projects';
import { fillField, getButton, getText, openApp, pressButton } from './support/app';

test("the coordinator enters a partner's budget and sees it in the consortium's", async ({
  page,
}) => {
  const coordinator = await createAdministrator();
  const project = await createProject(coordinator);
  await createWorkPackage(coordinator, project);
  const partner = await createPartnerAdministrator(coordinator, project, { shortName: 'Brenholt' });
  await createCostItem(partner, project, { amount: '8000.00' });

  await openApp(page, { account: coordinator, link: `project-home?projectId=${project.id}` });
  await pressButton(page, /^Budget/);
  await pressButton(page, /^Brenholt/);
  await pressButton(page, 'Enter budget');
  await fillField(page, 'C.3 Goods and services', '6.000');
  await fillField(page, 'WP1 Management', '12,5');
  await pressButton(page, 'Save budget');
  await expect(getText(page, '0 of 12.5 used')).toBeVisible();
  await pressButton(page, 'Back');
  await expect(getButton(page, 'Brenholt, €10,000 of €7,500, Over budget')).toBeVisible();
});

test('a late deliverable is named one tap from Project home', async ({ page }) => {
  const coordinator = await createAdministrator();
  const project = await createProject(coordinator);
  await createDeliverable(coordinator, project);
  await openApp(page, { account: coordinator, link: `project-home?projectId=${project.id}` });
  await pressButton(page, /^Timeline/);
  await expect(getButton(page, 'Across the project, 1 deliverable, 1 late')).toBeVisible();
});

test("the demo consortium's budget equals its period reports", async () => {
  const { sendApiRequest } = getDemoAccount('coordinator');
  const { items: projects } = await sendApiRequest('get', '/projects', {});
  const coordinatedProjects = projects.filter(({ role }) => role === 'coordinator');
  expect(coordinatedProjects).toHaveLength(1);

  for (const { id: projectId, periods } of coordinatedProjects) {
    const budget = await sendApiRequest('get', '/projects/{projectId}/budget', {
      path: { projectId },
    });
    const reports = await Promise.all(
      periods.map(({ id: periodId }) =>
        sendApiRequest('get', '/periods/{periodId}/report', { path: { periodId } }),
      ),
    );
    const statements = reports.flatMap((report) => report.statements);
    expect(budget.periods.map(({ actualEur }) => actualEur)).toEqual(
      reports.map(({ totalEur }) => totalEur),
    );
    expect(budget.actual).toEqual(
      sumStatementFigures(statements.flatMap((item) => [item, item.adjustmentFigures])),
    );
  }
});
