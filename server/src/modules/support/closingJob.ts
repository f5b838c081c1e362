import type { ScheduledJob } from '../../jobs/jobQueue';
import { closeDueRequests } from './queries';

export const closeResolvedRequestsJob: ScheduledJob = {
  name: 'close-resolved-support-requests',
  cron: '5 * * * *',
  run: ({ pool, clock }) => closeDueRequests(pool, clock.getTime()),
};
