import type { Schema } from '../lib/apiContract';

export function getSessionStage(
  session: Schema<'Session'> | undefined,
): 'signedOut' | 'onboarding' | 'ready' {
  if (!session) {
    return 'signedOut';
  }
  // Support agents need no organisation.
  const { displayName, orgId, isSupportAgent } = session.user;
  return displayName && (orgId || isSupportAgent) ? 'ready' : 'onboarding';
}
