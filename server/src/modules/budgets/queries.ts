import { calculatePlannedFigures, hasPlannedCosts } from '@consorta/domain/budgetFigures';
import { STATEMENT_CATEGORIES } from '@consorta/domain/statementFigures';
import { executeStatement, queryRows, type Queryable } from '../../database/query';
import type { BudgetKey, BudgetPlan, BudgetPlanInput } from './schemas';

/** Every beneficiary's plan, or only those of `orgIds`. An unsaved plan is all zeros. */
export function selectBudgetPlans(
  database: Queryable,
  projectId: string,
  orgIds?: readonly string[],
) {
  return queryRows<BudgetPlan>(
    database,
    `SELECT project_id AS "projectId", org_id AS "orgId", short_name AS "orgShortName",
       COALESCE(plans.version, 0) AS version,
       json_build_object(
         'personnel', COALESCE(personnel_eur, 0.00)::text,
         'subcontracting', COALESCE(subcontracting_eur, 0.00)::text,
         'travel', COALESCE(travel_eur, 0.00)::text,
         'equipment', COALESCE(equipment_eur, 0.00)::text,
         'otherGoods', COALESCE(other_goods_eur, 0.00)::text,
         'otherCategory', COALESCE(other_category_eur, 0.00)::text
       ) AS "costsEur",
       (
         SELECT COALESCE(json_agg(json_build_object(
           'workPackageId', work_package_id, 'personMonths', person_months::text
         ) ORDER BY work_packages.number), '[]')
         FROM planned_person_months planned JOIN work_packages ON id = work_package_id
         WHERE (planned.project_id, planned.org_id) = (partners.project_id, partners.org_id)
       ) AS "workPackages"
     FROM partners
     LEFT JOIN budget_plans plans USING (project_id, org_id)
     JOIN organisations ON organisations.id = org_id
     WHERE project_id = $1 AND kind = 'beneficiary' AND ($2::uuid[] IS NULL OR org_id = ANY($2))
     ORDER BY partners.number`,
    [projectId, orgIds],
  );
}

/** Planned totals with indirect costs, by organisation ID. Partners without a budget are absent. */
export async function selectPlannedTotals(
  database: Queryable,
  projectId: string,
  orgIds: readonly string[],
): Promise<Map<string, string>> {
  const plans = await selectBudgetPlans(database, projectId, orgIds);
  return new Map(
    plans
      .filter(({ costsEur }) => hasPlannedCosts(costsEur))
      .map(({ orgId, costsEur }) => [orgId, calculatePlannedFigures(costsEur).totalEur]),
  );
}

export async function replaceBudgetPlan(
  database: Queryable,
  { projectId, orgId }: BudgetKey,
  { costsEur, workPackages, version }: BudgetPlanInput,
): Promise<void> {
  await executeStatement(
    database,
    'DELETE FROM budget_plans WHERE project_id = $1 AND org_id = $2',
    [projectId, orgId],
  );
  await executeStatement(
    database,
    `INSERT INTO budget_plans (project_id, org_id, version, personnel_eur, subcontracting_eur,
       travel_eur, equipment_eur, other_goods_eur, other_category_eur)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)`,
    [projectId, orgId, version + 1, ...STATEMENT_CATEGORIES.map((category) => costsEur[category])],
  );
  await executeStatement(
    database,
    `INSERT INTO planned_person_months (project_id, org_id, work_package_id, person_months)
     SELECT $1, $2, * FROM json_to_recordset($3) AS ("workPackageId" uuid, "personMonths" numeric)
     WHERE "personMonths" > 0`,
    [projectId, orgId, JSON.stringify(workPackages)],
  );
}
