import { queryOptions, useMutation, useQuery } from '@tanstack/react-query';
import type { Schema } from '../lib/apiContract';
import { sendApiRequest, sendWrite } from '../lib/httpClient';
import { queryClient } from '../lib/queryClient';
import { useOrganisationId } from './organisations';
import { refreshProfile } from './session';

type Invite = Schema<'Invite'>;

function getPartnerInvitesQuery(projectId: string) {
  return queryOptions({
    queryKey: ['invites', 'partner', projectId],
    queryFn: async () =>
      (await sendApiRequest('get', '/projects/{projectId}/invites', { path: { projectId } })).items,
  });
}

function getStaffInvitesQuery(orgId: string) {
  return queryOptions({
    queryKey: ['invites', 'staff', orgId],
    queryFn: async () =>
      (await sendApiRequest('get', '/organisations/{orgId}/invites', { path: { orgId } })).items,
  });
}

function prependInvite(queryKey: readonly string[], invite: Invite): void {
  queryClient.setQueryData<Invite[]>(queryKey, (invites = []) => [
    invite,
    ...invites.filter(({ id }) => id !== invite.id),
  ]);
}

export function usePartnerInvites(projectId: string) {
  return useQuery(getPartnerInvitesQuery(projectId));
}

/** All the organisation's open staff invites, or those for `projectId` when it is given. */
export function useStaffInvites(projectId?: string) {
  return useQuery({
    ...getStaffInvitesQuery(useOrganisationId()),
    select: (invites) => invites.filter((invite) => !projectId || invite.projectId === projectId),
  });
}

export function useCreatePartnerInvite(projectId: string) {
  return useMutation({
    mutationFn: () => sendWrite('post', '/projects/{projectId}/invites', { path: { projectId } }),
    onSuccess: (invite) => prependInvite(getPartnerInvitesQuery(projectId).queryKey, invite),
  });
}

export function useCreateStaffInvite(projectId?: string) {
  const orgId = useOrganisationId();
  return useMutation({
    mutationFn: () =>
      sendWrite('post', '/organisations/{orgId}/invites', { path: { orgId }, body: { projectId } }),
    onSuccess: (invite) => prependInvite(getStaffInvitesQuery(orgId).queryKey, invite),
  });
}

export function useRevokeInvite() {
  return useMutation({
    mutationFn: (inviteId: string) =>
      sendWrite('delete', '/invites/{inviteId}', { path: { inviteId } }),
    onSuccess: (_result, inviteId) =>
      queryClient.setQueriesData<Invite[]>({ queryKey: ['invites'] }, (invites) =>
        invites?.filter(({ id }) => id !== inviteId),
      ),
  });
}

export function usePreviewInvite() {
  return useMutation({
    mutationFn: (body: { code: string }) => sendApiRequest('post', '/invites/preview', { body }),
  });
}

export function useAcceptInvite() {
  return useMutation({
    mutationFn: (code: string) => sendWrite('post', '/invites/accept', { body: { code } }),
    // The code is accepted even if this request fails, and the profile query then fetches again.
    onSuccess: () => refreshProfile().catch(() => {}),
  });
}
