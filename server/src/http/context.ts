import type { Queryable } from '../database/query';
import type { Email } from '../dependencies';

export interface AuthenticatedUser {
  id: string;
  /** The organisation of the user's active membership. */
  orgId: string | null;
  isAdministrator: boolean;
  isSupportAgent: boolean;
  tokenHash: Buffer;
}

/** What a service receives. In a write, `database` is the request's one transaction. */
export interface RequestContext {
  database: Queryable;
  user: AuthenticatedUser;
  now: Date;
  enqueueEmails(emails: readonly Email[]): Promise<void>;
}
