import type { Queue } from 'pg-boss';

export type QueueRules = Omit<Queue, 'name'>;

export interface Job<Data extends object> {
  name: string;
  rules: QueueRules;
  data?: Data;
}

const defaultRules: QueueRules = {
  notify: true,
  retryLimit: 20,
  retryDelay: 5,
  // A killed worker's jobs are handed on once their heartbeat stops.
  heartbeatSeconds: 20,
  expireInSeconds: 3600,
  deleteAfterSeconds: 3600,
};

const backoff: QueueRules = { retryBackoff: true, retryDelayMax: 3600 };

/** A kind of job. It may run more than once, so its handler must be safe to repeat. */
export const defineJob = <Data extends object>(
  name: string,
  rules: QueueRules = {},
): Job<Data> => ({
  name,
  rules: { ...defaultRules, ...(rules.retryBackoff !== false && backoff), ...rules },
});
