import { z } from 'zod';
import { create } from 'zustand';
import type { Schema } from '../lib/apiContract';
import { queryClient } from '../lib/queryClient';
import {
  deleteStoredValue,
  getStorageKey,
  readStoredValue,
  writeStoredValue,
} from '../lib/storage';
import { getServices } from '../services/registry';

type User = Schema<'User'>;
type Session = Schema<'Session'>;

const PROFILE_STORAGE_KEY = getStorageKey('profile', 1);

const storedProfileSchema: z.ZodType<User> = z.object({
  id: z.string(),
  email: z.string(),
  displayName: z.string(),
  orgId: z.string().nullable(),
  organisation: z
    .object({
      id: z.string(),
      legalName: z.string(),
      shortName: z.string(),
      country: z.string(),
      version: z.number(),
    })
    .nullable(),
  isAdministrator: z.boolean(),
  isSupportAgent: z.boolean(),
  createdAt: z.string(),
});

interface SessionState {
  session?: Session;
  /** True when the server, not the user, ended the last session. */
  hasExpired: boolean;
}

export const useSessionStore = create<SessionState>(() => ({ hasExpired: false }));

export async function restoreSession(): Promise<void> {
  // iOS keeps the keychain after an uninstall, so a token without a profile is not a session.
  const [accessToken, user] = await Promise.all([
    getServices().tokenStore.readToken(),
    readStoredValue(PROFILE_STORAGE_KEY, storedProfileSchema),
  ]);
  const session = accessToken && user ? { accessToken, user } : undefined;
  useSessionStore.setState({ session, hasExpired: false });
}

export async function startSession(session: Session): Promise<void> {
  await getServices().tokenStore.writeToken(session.accessToken);
  await writeStoredValue(PROFILE_STORAGE_KEY, session.user);
  useSessionStore.setState({ session, hasExpired: false });
}

export async function storeProfile(user: User): Promise<void> {
  const { session } = useSessionStore.getState();
  if (session?.user.id !== user.id) {
    return;
  }
  if (session.user.orgId !== user.orgId) {
    queryClient.removeQueries({ type: 'inactive' });
  }
  useSessionStore.setState({ session: { ...session, user } });
  await writeStoredValue(PROFILE_STORAGE_KEY, user);
}

export async function endSession(reason: 'signedOut' | 'expired'): Promise<void> {
  useSessionStore.setState({ session: undefined, hasExpired: reason === 'expired' });
  queryClient.clear();
  await deleteStoredValue(PROFILE_STORAGE_KEY);
  await getServices().tokenStore.deleteToken();
}
