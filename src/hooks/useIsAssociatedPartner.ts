import { useOrganisationId } from './organisations';
import { usePartners } from './partners';

/** Whether the user's organisation claims no costs in the project. False until that is known. */
export function useIsAssociatedPartner(projectId: string): boolean {
  const orgId = useOrganisationId();
  const ownPartner = usePartners(projectId).data?.find((partner) => partner.orgId === orgId);
  return ownPartner?.kind === 'associated';
}
