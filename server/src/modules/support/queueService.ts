import {
  ACTIVE_STATUSES,
  FINISHED_STATUSES,
  SUPPORT_STATUSES,
} from '@consorta/domain/supportStatus';
import type { RequestContext } from '../../http/context';
import { ForbiddenError } from '../../http/errors';
import { countQueueItems, selectQueueItems } from './queueQueries';
import type { QueueFilter, SupportQueuePage } from './schemas';

const PAGE_SIZE = 25;
const UNCLOSED_STATUSES = SUPPORT_STATUSES.filter((status) => status !== 'closed');

export async function getQueuePage(
  { database, user, now }: RequestContext,
  { status, search = '', cursor }: QueueFilter,
): Promise<SupportQueuePage> {
  if (!user.isSupportAgent) {
    throw new ForbiddenError('Only support agents can open the queue.');
  }
  const scope = { now, agentId: user.id, search };
  const rows = await selectQueueItems(database, scope, {
    statuses: status === 'active' ? ACTIVE_STATUSES : [status],
    // Nobody waits for a finished request, so the recent ones matter most.
    ordering:
      status !== 'active' && FINISHED_STATUSES.includes(status) ? 'newestFirst' : 'oldestFirst',
    cursor,
    // The extra row shows whether another page follows.
    limit: PAGE_SIZE + 1,
  });
  const items = rows.slice(0, PAGE_SIZE);
  const nextCursor = rows.length > PAGE_SIZE ? items.at(-1)?.cursor : undefined;
  // Closed requests accumulate without bound, so only a search counts them.
  const counts = await countQueueItems(
    database,
    scope,
    search ? SUPPORT_STATUSES : UNCLOSED_STATUSES,
  );
  return { items, nextCursor: nextCursor ?? null, counts };
}
