import { PgBoss, type Clock, type ConstructorOptions } from 'pg-boss';
import type { Log } from '../log.ts';

export async function startQueue(
  connection: ConstructorOptions,
  { doesJobs, log, clock }: { doesJobs: boolean; log: Log; clock?: Clock },
) {
  const boss = new PgBoss({
    ...connection,
    ...(clock && { clock }),
    useListenNotify: doesJobs,
    schedule: doesJobs,
    supervise: doesJobs,
    superviseIntervalSeconds: 15,
    monitorIntervalSeconds: 15,
    maintenanceIntervalSeconds: 3600,
    registerInstance: false,
    openTelemetry: { enabled: false },
  });
  boss.on('error', (err) => log.error({ err }, 'The job queue reported a fault'));
  return boss.start();
}
