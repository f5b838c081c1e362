import { useMutation } from '@tanstack/react-query';
import type { Schema } from '../lib/apiContract';
import { sendWrite } from '../lib/httpClient';
import { refreshProfile } from './session';

export function useCreateOrganisation() {
  return useMutation({
    async mutationFn(body: Schema<'OrganisationInput'>) {
      await sendWrite('post', '/organisations', { body });
      await refreshProfile();
    },
  });
}
