import type { ScheduledJob } from '../../jobs/jobQueue';
import { mergeInputChanges, selectOutdatedKeys } from './queries';
import { loadOpenSummaries } from './service';

/** Keeps reports fast: a request then calculates only the partners that changed since this ran. */
export const refreshSummariesJob: ScheduledJob = {
  name: 'refresh-stored-summaries',
  cron: '* * * * *',
  async run({ pool }) {
    await mergeInputChanges(pool);
    // One partner at a time, so that requests are answered in between.
    for (const { periodId, orgId } of await selectOutdatedKeys(pool)) {
      await loadOpenSummaries(pool, periodId, orgId);
    }
  },
};
