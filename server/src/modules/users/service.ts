import type { RequestContext } from '../../http/context';
import { appendAuditEvent } from '../audit/auditLog';
import { selectUser, updateDisplayName } from './queries';
import type { ProfileInput, User } from './schemas';

export function getProfile({ database, user }: RequestContext): Promise<User> {
  return selectUser(database, user.id);
}

export async function updateProfile(context: RequestContext, input: ProfileInput): Promise<User> {
  const profile = await getProfile(context);
  await updateDisplayName(context.database, profile.id, input.displayName);
  await appendAuditEvent(context, {
    entityType: 'user',
    entityId: profile.id,
    action: 'updated',
    oldValues: { displayName: profile.displayName },
    newValues: input,
  });
  return { ...profile, ...input };
}
