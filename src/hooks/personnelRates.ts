import { useMutation, useQuery } from '@tanstack/react-query';
import type { Schema } from '../lib/apiContract';
import { sendApiRequest, sendWrite } from '../lib/httpClient';
import { queryClient } from '../lib/queryClient';
import { useOrganisationId } from './organisations';

type MemberRate = Schema<'MemberRate'>;

const RATE_PATH = '/organisations/{orgId}/personnel-rates/{userId}/{year}';
const QUERY_KEY = 'personnelRates';

/** A write awaits this, so that the next edit starts from the member's new version. */
function refetchMemberRates(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: [QUERY_KEY] });
}

// Never persisted: it holds other people's pay.
export function useMemberRates(year: number) {
  const orgId = useOrganisationId();
  return useQuery({
    queryKey: [QUERY_KEY, orgId, year],
    queryFn: async () => {
      const parts = { path: { orgId }, query: { year } };
      return (await sendApiRequest('get', '/organisations/{orgId}/personnel-rates', parts)).items;
    },
  });
}

export function useSetPersonnelRate({ userId, version }: MemberRate, year: number) {
  const path = { orgId: useOrganisationId(), userId, year };
  return useMutation({
    mutationFn: (annualCostEur: string) =>
      sendWrite('put', RATE_PATH, { path, body: { annualCostEur, version } }),
    onSuccess: refetchMemberRates,
  });
}

export function useDeletePersonnelRate({ userId, version }: MemberRate, year: number) {
  const path = { orgId: useOrganisationId(), userId, year };
  return useMutation({
    mutationFn: () => sendWrite('delete', RATE_PATH, { path, query: { version } }),
    onSuccess: refetchMemberRates,
  });
}
