import { z } from 'zod';
import { create } from 'zustand';
import type { Schema } from '../lib/apiContract';
import {
  deleteStoredValue,
  getStorageKey,
  readStoredValue,
  writeStoredValue,
} from '../lib/storage';
import { closeAccountData, deleteAccountData, openAccountData } from '../offline/accountData';
import { resetQueryCache } from '../offline/persistedQueries';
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
  if (session) {
    await openAccountData(session.user);
  }
  useSessionStore.setState({ session, hasExpired: false });
}

export async function activateSession(session: Session): Promise<void> {
  // The process may have ended before the previous session's files were deleted.
  await getServices().fileStore.clearCache();
  await getServices().tokenStore.writeToken(session.accessToken);
  await writeStoredValue(PROFILE_STORAGE_KEY, session.user);
  await openAccountData(session.user);
  useSessionStore.setState({ session, hasExpired: false });
}

export async function storeProfile(user: User): Promise<void> {
  const { session } = useSessionStore.getState();
  if (session?.user.id !== user.id) {
    return;
  }
  const cacheReset = session.user.orgId === user.orgId ? undefined : resetQueryCache(user);
  useSessionStore.setState({ session: { ...session, user } });
  await Promise.all([writeStoredValue(PROFILE_STORAGE_KEY, user), cacheReset]);
}

/** An expired session keeps the account's drafts, queue and queries, but no downloaded file. */
export async function terminateSession(reason: 'signedOut' | 'expired'): Promise<void> {
  useSessionStore.setState({ session: undefined, hasExpired: reason === 'expired' });
  await Promise.all([
    reason === 'signedOut' ? deleteAccountData() : closeAccountData(),
    deleteStoredValue(PROFILE_STORAGE_KEY),
    getServices().tokenStore.deleteToken(),
    getServices().fileStore.clearCache(),
  ]);
}
