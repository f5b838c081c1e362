import type { Queryable } from '../database/query';
import type { Email } from '../dependencies';
import type { ProjectMembership } from '../modules/access/queries';

export interface AuthenticatedUser {
  id: string;
  /** The organisation of the user's active membership. */
  orgId: string | null;
  isAdministrator: boolean;
  isSupportAgent: boolean;
  tokenHash: Buffer;
  /** In the project that a read's path names. It comes with the token, which saves a query. */
  pathMembership?: ProjectMembership | null;
}

/** What a service receives. In a write, `database` is the request's one transaction. */
export interface RequestContext {
  database: Queryable;
  user: AuthenticatedUser;
  now: Date;
  enqueueEmails(emails: readonly Email[]): Promise<void>;
}
