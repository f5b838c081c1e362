import { useEffect } from 'react';
import { z } from 'zod';
import { clearPendingLink, usePendingLinkStore } from '../../store/pendingLinkStore';

const inviteRouteSchema = z.object({
  name: z.literal('EnterInviteCode'),
  params: z.object({ code: z.string() }),
});

function getInviteCode({ target }: ReturnType<typeof usePendingLinkStore.getState>) {
  return inviteRouteSchema.safeParse(target?.routes.at(-1)).data?.params.code;
}

function clearPendingInviteLink(): void {
  if (getInviteCode(usePendingLinkStore.getState())) {
    clearPendingLink();
  }
}

/** The code of a pending invite link. Onboarding uses it, so it does not open again afterwards. */
export function useLinkedInviteCode(): string | undefined {
  useEffect(() => clearPendingInviteLink, []);
  return usePendingLinkStore(getInviteCode);
}
