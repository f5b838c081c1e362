import { ASSOCIATED_PARTNER_MESSAGE } from '@consorta/domain/partnerRules';
import { queryOptionalRow } from '../../database/query';
import type { RequestContext } from '../../http/context';
import { RuleError } from '../../http/errors';

/** Call it under the project's lock, which a change of the partner's kind takes exclusively. */
export async function assertClaimsCosts(
  { database }: RequestContext,
  { projectId, orgId }: { projectId: string; orgId: string },
): Promise<void> {
  const associatedPartner = await queryOptionalRow(
    database,
    `SELECT FROM partners WHERE project_id = $1 AND org_id = $2 AND kind = 'associated'`,
    [projectId, orgId],
  );
  if (associatedPartner) {
    throw new RuleError('ASSOCIATED_PARTNER', ASSOCIATED_PARTNER_MESSAGE);
  }
}
