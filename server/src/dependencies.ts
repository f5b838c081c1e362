import type { Pool } from 'pg';
import type { Logger } from 'pino';
import type { Queryable } from './database/query';
import type { RateLimiter } from './http/rateLimiter';

export interface Clock {
  getTime(): Date;
}

/** Plain text only, so that users' words are never interpreted as markup. */
export interface Email {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  sendEmail(email: Email): Promise<void>;
}

export interface EmailQueue {
  /** One query through `database`, so that the jobs commit or roll back with the transaction. */
  enqueueEmails(database: Queryable, emails: readonly Email[]): Promise<void>;
}

export interface Dependencies {
  pool: Pool;
  clock: Clock;
  mailer: Mailer;
  emailQueue: EmailQueue;
  rateLimiter: RateLimiter;
  logger: Logger;
  attachmentDirectory: string;
}
