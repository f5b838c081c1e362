import { useMutation } from '@tanstack/react-query';
import type { RequestBody, Schema } from '../lib/apiContract';
import { sendWrite } from '../lib/httpClient';
import { storeProfile } from '../store/sessionStore';
import { useCurrentUser } from './session';

/** Empty for a user without an organisation, whose requests the server then refuses. */
export function useOrganisationId(): string {
  return useCurrentUser().orgId ?? '';
}

/** `onCreated` finishes before the profile changes, which ends Onboarding. */
export function useCreateOrganisation(
  onCreated: (organisation: Schema<'Organisation'>) => Promise<void>,
) {
  const user = useCurrentUser();
  return useMutation({
    mutationFn: (body: Schema<'OrganisationInput'>) =>
      sendWrite('post', '/organisations', { body }),
    async onSuccess(organisation) {
      await onCreated(organisation);
      await storeProfile({ ...user, orgId: organisation.id, organisation, isAdministrator: true });
    },
  });
}

export function useUpdateOrganisation(orgId: string) {
  const user = useCurrentUser();
  return useMutation({
    mutationFn: (body: RequestBody<'put', '/organisations/{orgId}'>) =>
      sendWrite('put', '/organisations/{orgId}', { path: { orgId }, body }),
    onSuccess: (organisation) => storeProfile({ ...user, organisation }),
  });
}
