import type { IndexKind } from '../../adapters/search/search-index.ts';
import type { Db } from '../../platform/db/database.ts';
import { defineJob } from '../../platform/jobs/job.ts';
import type { Jobs } from '../../platform/jobs/jobs.ts';
import type { IndexWriter } from './index-writer.ts';

// A job only wakes the writer; the backlog remembers what to write. So a job may give up after a
// minute, and the schedule takes over for as long as an outage lasts.
const wakeWriter = defineJob('search.index', { retryLimit: 12, retryDelay: 1, retryDelayMax: 5 });

export function searchJobs(jobs: Jobs, writer: IndexWriter) {
  jobs.workInBatches(wakeWriter, 1000, () => writer.catchUp());
  jobs.schedule('search.catch-up', '* * * * *', () => writer.catchUp());
  const wake = (db: Db) => jobs.enqueue(db, wakeWriter, {});

  return {
    wake,
    async noteChange(trx: Db, kind: IndexKind, ids: readonly string[]) {
      await writer.addToBacklog(trx, kind, ids);
      await wake(trx);
    },
  };
}
