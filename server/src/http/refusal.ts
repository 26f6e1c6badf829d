import type { Refusal } from '@workforce/core/api';

type Details = Omit<Refusal, 'code' | 'message'>;

/** Throw it to answer with a 4xx. Inside a write, nothing of that write is kept. */
export class Refused extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly details: Details = {},
  ) {
    super(message);
  }

  get body(): { error: Refusal } {
    return { error: { code: this.code, message: this.message, ...this.details } };
  }
}

export const invalidField = (field: string, problem: string): Refused =>
  new Refused(400, 'invalid_request', `${field}: ${problem}`, { field });

export const forbidden = (message = 'You may not do that.'): Refused =>
  new Refused(403, 'forbidden', message);

export const notFound = (what: string): Refused => new Refused(404, 'not_found', `There is no such ${what}.`);

/** A well-formed request that the product's rules turn down. */
export const againstRules = (code: string, message: string, details?: Details): Refused =>
  new Refused(409, code, message, details);
