import { queryOptions, useMutation, useQuery } from '@tanstack/react-query';
import type { Schema } from '../lib/apiContract';
import { sendApiRequest, sendWrite } from '../lib/httpClient';
import { PERSISTED_QUERY_OPTIONS, queryClient } from '../lib/queryClient';
import { useOrganisationId } from './organisations';

function getMemberListQuery(orgId: string) {
  return queryOptions({
    queryKey: ['members', orgId],
    queryFn: async () =>
      (await sendApiRequest('get', '/organisations/{orgId}/members', { path: { orgId } })).items,
    ...PERSISTED_QUERY_OPTIONS,
  });
}

/** The members of the user's organisation, deactivated ones included. */
export function useMembers() {
  return useQuery(getMemberListQuery(useOrganisationId()));
}

export function useUpdateMember() {
  const orgId = useOrganisationId();
  return useMutation({
    mutationFn: ({ userId, ...body }: Schema<'MemberUpdate'> & { userId: string }) =>
      sendWrite('patch', '/organisations/{orgId}/members/{userId}', {
        path: { orgId, userId },
        body,
      }),
    onSuccess: (member) =>
      queryClient.setQueryData(getMemberListQuery(orgId).queryKey, (members) =>
        members?.map((item) => (item.userId === member.userId ? member : item)),
      ),
  });
}
