import { Fraction } from '@consorta/domain/fraction';
import { calculateDailyRate } from '@consorta/domain/personnelCost';
import { acquireLocks } from '../../database/locks';
import type { RequestContext } from '../../http/context';
import { NotFoundError } from '../../http/errors';
import { requireAdministrator, requireMember } from '../access/service';
import { appendAuditEvent, type AuditEvent } from '../audit/auditLog';
import { invalidateStatements } from '../periodLock/service';
import * as queries from './queries';
import type { MemberRate, PersonnelRate, PersonnelRateKey } from './schemas';

function toPersonnelRate(key: PersonnelRateKey, annualCostEur: string): PersonnelRate {
  return { ...key, annualCostEur, dailyRateEur: calculateDailyRate(annualCostEur).toFixed(2) };
}

async function getAnnualCost({ database }: RequestContext, key: PersonnelRateKey) {
  const row = await queries.findAnnualCost(database, key);
  if (!row) {
    throw new NotFoundError('person');
  }
  return row.annualCostEur;
}

/**
 * The organisation's lock fixes its set of projects, so it is taken before they are read. The two
 * calls keep the global lock order.
 */
async function lockPay({ database }: RequestContext, { orgId, userId }: PersonnelRateKey) {
  await acquireLocks(database, { orgIds: [orgId] });
  const projects = await queries.selectProjectsOfOrganisation(database, orgId);
  await acquireLocks(database, {
    sharedProjectIds: projects.map((project) => project.id),
    userIds: [userId],
  });
}

async function recordRateChange(
  context: RequestContext,
  key: PersonnelRateKey,
  change: Pick<AuditEvent, 'action' | 'oldValues' | 'newValues'>,
): Promise<void> {
  await appendAuditEvent(context, {
    entityType: 'personnelRate',
    entityId: `${key.orgId}/${key.userId}/${key.year}`,
    orgId: key.orgId,
    ...change,
  });
  for (const scope of await queries.selectAffectedScopes(context.database, key)) {
    await invalidateStatements(context, scope, `A personnel rate for ${key.year} was changed.`);
  }
}

export async function listMemberRates(
  context: RequestContext,
  orgId: string,
  year: number,
): Promise<MemberRate[]> {
  requireAdministrator(context, orgId);
  const rows = await queries.selectMemberRates(context.database, orgId, year);
  return rows.map(({ annualCostEur, ...member }) => ({
    ...member,
    rate:
      annualCostEur === null
        ? null
        : toPersonnelRate({ orgId, userId: member.userId, year }, annualCostEur),
  }));
}

export async function getPersonnelRate(
  context: RequestContext,
  key: PersonnelRateKey,
): Promise<PersonnelRate> {
  if (key.userId === context.user.id) {
    requireMember(context, key.orgId);
  } else {
    requireAdministrator(context, key.orgId);
  }
  const annualCostEur = await getAnnualCost(context, key);
  if (annualCostEur === null) {
    throw new NotFoundError('personnel rate');
  }
  return toPersonnelRate(key, annualCostEur);
}

export async function setPersonnelRate(
  context: RequestContext,
  key: PersonnelRateKey,
  inputCostEur: string,
): Promise<PersonnelRate> {
  requireAdministrator(context, key.orgId);
  await lockPay(context, key);

  const annualCostEur = Fraction.from(inputCostEur).toFixed(2);
  const oldCostEur = await getAnnualCost(context, key);
  if (annualCostEur !== oldCostEur) {
    await queries.upsertPersonnelRate(context.database, key, annualCostEur);
    await recordRateChange(context, key, {
      action: oldCostEur === null ? 'created' : 'updated',
      oldValues: oldCostEur === null ? undefined : { annualCostEur: oldCostEur },
      newValues: { annualCostEur },
    });
  }
  return toPersonnelRate(key, annualCostEur);
}

export async function deletePersonnelRate(
  context: RequestContext,
  key: PersonnelRateKey,
): Promise<void> {
  requireAdministrator(context, key.orgId);
  await lockPay(context, key);

  const { annualCostEur } = await getPersonnelRate(context, key);
  await queries.deletePersonnelRate(context.database, key);
  await recordRateChange(context, key, { action: 'deleted', oldValues: { annualCostEur } });
}
