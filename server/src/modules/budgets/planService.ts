import { acquireLocks } from '../../database/locks';
import type { Queryable } from '../../database/query';
import type { RequestContext } from '../../http/context';
import { assertCurrentVersion, ForbiddenError, HttpError, RuleError } from '../../http/errors';
import { requireProjectRole } from '../access/service';
import { appendAuditEvent } from '../audit/auditLog';
import { selectWorkPackages } from '../workPackages/queries';
import { replaceBudgetPlan, selectBudgetPlans } from './queries';
import type { BudgetKey, BudgetPlan, BudgetPlanInput } from './schemas';

/** A partner's budget belongs to its administrators and to the coordinator. */
async function assertBudgetAccess(context: RequestContext, key: BudgetKey): Promise<void> {
  const { role, orgId } = await requireProjectRole(context, key.projectId, 'partnerAdmin');
  if (role !== 'coordinator' && orgId !== key.orgId) {
    throw new ForbiddenError("You can only open your own organisation's budget.");
  }
}

async function requireBudgetPlan(database: Queryable, key: BudgetKey): Promise<BudgetPlan> {
  const [plan] = await selectBudgetPlans(database, key.projectId, [key.orgId]);
  if (!plan) {
    const message = 'This organisation is not a beneficiary of the project, so it has no budget.';
    throw new HttpError(404, 'NOT_A_BENEFICIARY', message);
  }
  return plan;
}

async function assertValidWorkPackages(
  database: Queryable,
  projectId: string,
  { workPackages }: BudgetPlanInput,
): Promise<void> {
  const knownIds = new Set((await selectWorkPackages(database, projectId)).map(({ id }) => id));
  const inputIds = workPackages.map(({ workPackageId }) => workPackageId);
  if (!inputIds.every((id) => knownIds.has(id))) {
    throw new RuleError(
      'UNKNOWN_WORK_PACKAGE',
      'One of these work packages is not in the project any more. Check the plan and save again.',
    );
  }
  if (new Set(inputIds).size < inputIds.length) {
    throw new RuleError('INVALID_INPUT', 'Name each work package once.', 'workPackages');
  }
}

export async function getBudgetPlan(context: RequestContext, key: BudgetKey): Promise<BudgetPlan> {
  await assertBudgetAccess(context, key);
  return requireBudgetPlan(context.database, key);
}

export async function saveBudgetPlan(
  context: RequestContext,
  key: BudgetKey,
  input: BudgetPlanInput,
): Promise<BudgetPlan> {
  const { database } = context;
  await assertBudgetAccess(context, key);
  await acquireLocks(database, { exclusiveProjectIds: [key.projectId] });
  const oldPlan = await requireBudgetPlan(database, key);
  assertCurrentVersion('budget', oldPlan.version, input.version);
  await assertValidWorkPackages(database, key.projectId, input);

  await replaceBudgetPlan(database, key, input);
  const newPlan = await requireBudgetPlan(database, key);
  const isNew = oldPlan.version === 0;
  await appendAuditEvent(context, {
    entityType: 'budgetPlan',
    entityId: `${key.projectId}/${key.orgId}`,
    action: isNew ? 'created' : 'updated',
    ...key,
    oldValues: isNew ? undefined : oldPlan,
    newValues: newPlan,
  });
  return newPlan;
}
