import { queryOptions, useMutation, useQuery } from '@tanstack/react-query';
import type { Schema } from '../lib/apiContract';
import { sendApiRequest, sendWrite } from '../lib/httpClient';
import { queryClient } from '../lib/queryClient';
import { useOrganisationId } from './organisations';

type PersonnelYear = Schema<'PersonnelYear'>;
type PersonYearKey = Pick<PersonnelYear, 'orgId' | 'userId' | 'year'>;

const YEAR_PATH = '/organisations/{orgId}/personnel-years/{userId}/{year}';

function toPath({ orgId, userId, year }: PersonYearKey): PersonYearKey {
  return { orgId, userId, year };
}

// Never persisted: it holds another person's pay.
function getPersonnelYearQuery(key: PersonYearKey) {
  return queryOptions({
    queryKey: ['personnelYears', key.orgId, key.userId, key.year],
    queryFn: () => sendApiRequest('get', YEAR_PATH, { path: toPath(key) }),
  });
}

function cachePersonnelYear(record: PersonnelYear): void {
  queryClient.setQueryData(getPersonnelYearQuery(record).queryKey, record);
}

export function usePersonnelYear(userId: string, year: number) {
  return useQuery(getPersonnelYearQuery({ orgId: useOrganisationId(), userId, year }));
}

export function useSaveCostEntries(record: PersonnelYear) {
  return useMutation({
    mutationFn: (items: Schema<'PersonnelCostEntry'>[]) =>
      sendWrite('put', `${YEAR_PATH}/cost-entries`, {
        path: toPath(record),
        body: { items, version: record.version },
      }),
    onSuccess: cachePersonnelYear,
  });
}

export function useSaveOutsideDays(record: PersonnelYear) {
  return useMutation({
    mutationFn: (days: string) =>
      sendWrite('put', `${YEAR_PATH}/outside-days`, {
        path: toPath(record),
        body: { days, version: record.version },
      }),
    onSuccess: cachePersonnelYear,
  });
}

export function useSaveWorkingTime(record: PersonnelYear) {
  const { orgId, userId, version } = record;
  return useMutation({
    mutationFn: (changes: Partial<Pick<PersonnelYear, 'employments' | 'parentalLeaves'>>) => {
      const { employments, parentalLeaves } = { ...record, ...changes };
      return sendWrite('put', '/organisations/{orgId}/employments/{userId}', {
        path: { orgId, userId },
        body: { items: employments, parentalLeaves, version },
      });
    },
    onSuccess: ({ items, ...saved }) =>
      cachePersonnelYear({ ...record, ...saved, employments: items }),
  });
}
