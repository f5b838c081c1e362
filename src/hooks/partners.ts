import { queryOptions, useMutation, useQuery } from '@tanstack/react-query';
import type { Schema } from '../lib/apiContract';
import { sendApiRequest, sendWrite } from '../lib/httpClient';
import { PERSISTED_QUERY_OPTIONS, queryClient } from '../lib/queryClient';

const PARTNER_PATH = '/projects/{projectId}/partners/{orgId}';

function getPartnersQuery(projectId: string) {
  return queryOptions({
    queryKey: ['partners', projectId],
    queryFn: async () =>
      (await sendApiRequest('get', '/projects/{projectId}/partners', { path: { projectId } }))
        .items,
    ...PERSISTED_QUERY_OPTIONS,
  });
}

export function usePartners(projectId: string) {
  return useQuery(getPartnersQuery(projectId));
}

export function useUpdatePartner(projectId: string, { orgId, version }: Schema<'Partner'>) {
  return useMutation({
    mutationFn: (changes: Omit<Schema<'PartnerChanges'>, 'version'>) =>
      sendWrite('patch', PARTNER_PATH, {
        path: { projectId, orgId },
        body: { ...changes, version },
      }),
    onSuccess: (saved) =>
      queryClient.setQueryData(getPartnersQuery(projectId).queryKey, (partners) =>
        partners?.map((partner) => (partner.orgId === orgId ? saved : partner)),
      ),
  });
}

/** For the partner's own administrators. Never persisted: it derives from pay. */
export function useMethodComparison(projectId: string, orgId: string) {
  const path = { projectId, orgId };
  return useQuery({
    queryKey: ['methodComparison', projectId, orgId],
    queryFn: async () =>
      (await sendApiRequest('get', `${PARTNER_PATH}/method-comparison`, { path })).items,
  });
}

/** The people of the user's own organisation on the project. */
export function useTeam(projectId: string) {
  return useQuery({
    queryKey: ['team', projectId],
    queryFn: async () =>
      (await sendApiRequest('get', '/projects/{projectId}/team', { path: { projectId } })).items,
    ...PERSISTED_QUERY_OPTIONS,
  });
}

export function useSaveAssignment(projectId: string) {
  return useMutation({
    mutationFn: ({ userId, canApprove }: { userId: string; canApprove: boolean }) =>
      sendWrite('put', '/projects/{projectId}/team/{userId}', {
        path: { projectId, userId },
        body: { canApprove },
      }),
  });
}

export function useDeleteAssignment(projectId: string) {
  return useMutation({
    mutationFn: (userId: string) =>
      sendWrite('delete', '/projects/{projectId}/team/{userId}', { path: { projectId, userId } }),
  });
}
