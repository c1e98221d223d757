import type { TextValues } from '@swapshelf/contracts/errors';

interface ProblemDetails {
  /** The request field at fault. */
  field?: string;
  values?: TextValues;
  retryAfterSeconds?: number;
}

/** A refusal that the caller can understand. `code` is the key of its sentence in the texts. */
export class Problem extends Error {
  readonly status: number;
  readonly code: string;
  readonly details: ProblemDetails;

  constructor(status: number, code: string, details: ProblemDetails = {}) {
    super(code);
    this.status = status;
    this.code = code;
    this.details = details;
  }
}

export const notFound = () => new Problem(404, 'common.errors.notFound');
