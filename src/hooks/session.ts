import { useMutation, useQuery } from '@tanstack/react-query';
import { createContext, use } from 'react';
import type { RequestBody, Schema } from '../lib/apiContract';
import { sendApiRequest, sendWrite } from '../lib/httpClient';
import { terminateSession, activateSession, storeProfile } from '../store/sessionStore';

/** Screens read the user from here, so that they keep it while they unmount after sign-out. */
export const CurrentUserContext = createContext<Schema<'User'> | undefined>(undefined);

export function useCurrentUser(): Schema<'User'> {
  const user = use(CurrentUserContext);
  if (!user) {
    throw new Error('useCurrentUser() was called outside a signed-in screen');
  }
  return user;
}

export async function refreshProfile(): Promise<Schema<'User'>> {
  const user = await sendApiRequest('get', '/me', {});
  await storeProfile(user);
  return user;
}

/** Keeps the stored profile current. An administrator can change the user's role at any time. */
export function useProfileRefresh(userId: string | undefined): void {
  useQuery({
    queryKey: ['profile', userId],
    queryFn: refreshProfile,
    enabled: userId !== undefined,
  });
}

export function useRequestSignInCode() {
  return useMutation({
    mutationFn: (body: RequestBody<'post', '/auth/session'>) =>
      sendApiRequest('post', '/auth/session', { body }),
  });
}

export function useVerifySignInCode() {
  return useMutation({
    mutationFn: async (body: RequestBody<'post', '/auth/verify'>) =>
      activateSession(await sendApiRequest('post', '/auth/verify', { body })),
  });
}

export function useUpdateProfile() {
  return useMutation({
    mutationFn: async (body: RequestBody<'patch', '/me'>) =>
      storeProfile(await sendWrite('patch', '/me', { body })),
  });
}

export function useSignOut() {
  return useMutation({
    mutationFn() {
      // Signing out must work offline. A token that was not revoked is deleted here, and expires.
      sendApiRequest('delete', '/auth/session', {}).catch(() => {});
      return terminateSession('signedOut');
    },
  });
}
