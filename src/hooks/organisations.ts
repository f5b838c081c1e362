import { useMutation } from '@tanstack/react-query';
import type { Schema } from '../lib/apiContract';
import { sendWrite } from '../lib/httpClient';
import { refreshProfile, useCurrentUser } from './session';

/** Empty for a user without an organisation, whose requests the server then refuses. */
export function useOrganisationId(): string {
  return useCurrentUser().orgId ?? '';
}

export function useCreateOrganisation() {
  return useMutation({
    async mutationFn(body: Schema<'OrganisationInput'>) {
      await sendWrite('post', '/organisations', { body });
      await refreshProfile();
    },
  });
}
