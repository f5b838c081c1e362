import { queryOptions, useMutation, useQuery } from '@tanstack/react-query';
import type { Schema } from '../lib/apiContract';
import { sendRequest, sendWrite } from '../lib/httpClient';
import { queryClient } from '../lib/queryClient';
import { useOrganisationId } from './organisations';

type PersonnelRate = Schema<'PersonnelRate'>;

const RATE_PATH = '/organisations/{orgId}/personnel-rates/{userId}/{year}';

// Never persisted: it holds other people's pay.
function getMemberRatesQuery(orgId: string, year: number) {
  return queryOptions({
    queryKey: ['personnelRates', orgId, year],
    queryFn: async () => {
      const parts = { path: { orgId }, query: { year } };
      return (await sendRequest('get', '/organisations/{orgId}/personnel-rates', parts)).items;
    },
  });
}

function cacheRate(
  { orgId, userId, year }: Pick<PersonnelRate, 'orgId' | 'userId' | 'year'>,
  rate: PersonnelRate | null,
) {
  queryClient.setQueryData(getMemberRatesQuery(orgId, year).queryKey, (members) =>
    members?.map((member) =>
      member.userId === userId
        ? { ...member, rate, hasHoursWithoutRate: !rate && member.hours !== '0' }
        : member,
    ),
  );
}

export function useMemberRates(year: number) {
  return useQuery(getMemberRatesQuery(useOrganisationId(), year));
}

export function useSetPersonnelRate(userId: string, year: number) {
  const path = { orgId: useOrganisationId(), userId, year };
  return useMutation({
    mutationFn: (body: Schema<'PersonnelRateInput'>) => sendWrite('put', RATE_PATH, { path, body }),
    onSuccess: (rate) => cacheRate(path, rate),
  });
}

export function useDeletePersonnelRate(userId: string, year: number) {
  const path = { orgId: useOrganisationId(), userId, year };
  return useMutation({
    mutationFn: () => sendWrite('delete', RATE_PATH, { path }),
    onSuccess: () => cacheRate(path, null),
  });
}
