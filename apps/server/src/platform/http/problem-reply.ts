import { STATUS_CODES } from 'node:http';
import { describeIssue, type FieldError, type ProblemBody } from '@swapshelf/contracts/errors';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { ZodError } from 'zod';
import { Problem } from '../problem.ts';
import { preferredLocale, translator } from '../translate.ts';

const MAX_LISTED_ERRORS = 20;
const MAX_DISCARDED_BYTES = 100 * 1024 * 1024;
const retrySoon = { retryAfterSeconds: 2 };

const DISK_FULL = /^(ENOSPC|EDQUOT|53100)$/;
const LOST_RACE = /^(40001|40P01|23505|23503)$/;
const DATABASE_AWAY = /^(ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|08...|57P0.|53300)$/;
// The driver gives these no code.
const CONNECTION_LOST = /^(Connection terminated|Client has encountered a connection error)/;
const POOL_EXHAUSTED = /^timeout exceeded when trying to connect/;

function asProblem(error: FastifyError, request: FastifyRequest): Problem {
  if (error instanceof Problem) return error;
  const { code = '', message, statusCode = 500 } = error;
  if (code === 'FST_ERR_CTP_BODY_TOO_LARGE') {
    const kilobytes = request.routeOptions.bodyLimit / 1024;
    const limit = kilobytes < 1024 ? `${kilobytes} kB` : `${Math.round(kilobytes / 1024)} MB`;
    return new Problem(413, 'common.errors.tooLarge', { values: { limit } });
  }
  if (statusCode === 404) return new Problem(404, 'common.errors.notFound');
  if (statusCode < 500) {
    return new Problem(statusCode, 'common.errors.badRequest', { values: { cause: message } });
  }
  request.log.error({ err: error, route: request.routeOptions.url }, 'A request failed');
  if (DISK_FULL.test(code)) return new Problem(507, 'common.errors.diskFull');
  if (LOST_RACE.test(code)) return new Problem(409, 'common.errors.conflict');
  if (POOL_EXHAUSTED.test(message)) return new Problem(503, 'common.errors.busy', retrySoon);
  if (DATABASE_AWAY.test(code) || CONNECTION_LOST.test(message)) {
    return new Problem(503, 'common.errors.unavailable', retrySoon);
  }
  return new Problem(500, 'common.errors.internal');
}

/** Answers any error as an RFC 9457 problem in the caller's language. */
export function replyWithProblem(error: Error, request: FastifyRequest, reply: FastifyReply) {
  const t = translator(preferredLocale(request.headers['accept-language']));
  const describe = ({ field, code, values }: FieldError) => ({
    field,
    code,
    message: t(code, values),
  });
  const send = (status: number, code: string, detail: string, errors: ProblemBody['errors']) => {
    const title = STATUS_CODES[status] ?? 'Error';
    const body: ProblemBody = { type: 'about:blank', title, status, detail, code, errors };
    return reply.code(status).type('application/problem+json').send(JSON.stringify(body));
  };

  // Services validate too, such as an ad once an edit is merged into it.
  if (error instanceof ZodError) {
    const errors = error.issues.slice(0, MAX_LISTED_ERRORS).map(describeIssue).map(describe);
    const detail = errors.map(({ field, code, message }) =>
      field && code.startsWith('common.') ? `${field}: ${message}` : message,
    );
    return send(400, errors[0]?.code ?? 'common.invalid.format', detail.join('. '), errors);
  }
  const { status, code, details } = asProblem(error as FastifyError, request);
  const { field, values, retryAfterSeconds } = details;
  if (retryAfterSeconds) reply.header('retry-after', retryAfterSeconds);
  // Fastify hangs up on a body that is too large, and a client that is still sending then sees a
  // broken pipe in place of the reason. With the connection kept, Node discards the rest.
  if (status === 413 && Number(request.headers['content-length']) <= MAX_DISCARDED_BYTES) {
    reply.removeHeader('connection');
  }
  if (status === 401) reply.header('www-authenticate', 'Bearer');
  return send(status, code, t(code, values), field ? [describe({ field, code, values })] : []);
}
