import ky, { HTTPError, type Options } from 'ky';
import pThrottle from 'p-throttle';
import { OperatorError } from '../../platform/operator-error.ts';

const ATTEMPTS = 6;
/** Wikidata gives a query 60 seconds. */
const TIMEOUT_MS = 70_000;
const MAX_RETRY_AFTER_MS = 5 * 60_000;

export interface Pace {
  /** The least time from the start of one request to the start of the next, retries included. */
  intervalMs: number;
  userAgent: string;
}

/** A client for a public data source. It keeps the source's pace and outlasts its short faults. */
export function createSourceClient({ intervalMs, userAgent }: Pace) {
  const takeTurn = pThrottle({ limit: 1, interval: intervalMs, strict: true })(() => undefined);
  return ky.create({
    headers: { 'user-agent': userAgent },
    timeout: false,
    retry: {
      limit: ATTEMPTS - 1,
      // Their POSTs only read.
      methods: ['get', 'post'],
      maxRetryAfter: MAX_RETRY_AFTER_MS,
      shouldRetry: ({ error }) => (error instanceof HTTPError ? undefined : true),
    },
    // The body is read here, so that a connection that drops halfway is retried as well.
    async fetch(request: Parameters<NonNullable<Options['fetch']>>[0]) {
      await takeTurn();
      const response = await fetch(request, { signal: AbortSignal.timeout(TIMEOUT_MS) });
      return new Response(await response.arrayBuffer(), response);
    },
  });
}

export const statusOf = (error: unknown) =>
  error instanceof HTTPError ? error.response.status : undefined;

/** Says what went wrong without the address, which may hold a secret. */
export function sourceFault(source: string, error: unknown) {
  if (error instanceof OperatorError) return error;
  const status = statusOf(error);
  if (status) return new OperatorError(`${source} answered with status ${status}.`);
  const isUnreadable = error instanceof Error && ['ZodError', 'SyntaxError'].includes(error.name);
  return new OperatorError(
    isUnreadable ? `${source} sent a reply in an unknown form.` : `${source} could not be reached.`,
  );
}
