import type { Refusal } from '@workforce/core/api';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { isDiskFull } from '../database/engines';
import { Refused } from './refusal';

type Failure = Error & Pick<FastifyError, 'statusCode'>;

interface Answer {
  status: number;
  body: { error: Refusal };
}

const CODES_BY_STATUS: Record<number, string> = { 413: 'too_large', 415: 'unsupported_type' };

// Both are 5xx, so a phone keeps its write and sends it again.
const SERVER_ERROR: Answer = {
  status: 500,
  body: { error: { code: 'server_error', message: 'The server failed, and saved nothing. Try again.' } },
};
const DISK_FULL: Answer = {
  status: 507,
  body: {
    error: {
      code: 'disk_full',
      message: 'The server’s disk is full, so nothing was saved. Free some space.',
    },
  },
};

/** A failure that is not the caller's doing is logged as well. */
export function answerTo(error: Failure, request: FastifyRequest): Answer {
  if (error instanceof Refused) return error;
  const status = error.statusCode ?? 500;
  if (status < 500) return new Refused(status, CODES_BY_STATUS[status] ?? 'invalid_request', error.message);
  const answer = isDiskFull(error) ? DISK_FULL : SERVER_ERROR;
  // Only the stack and the route's pattern: an error's other fields and the URL can hold personal data.
  request.log.error({ route: request.routeOptions.url, stack: error.stack }, 'A request failed');
  return answer;
}

export function answerError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): FastifyReply {
  const { status, body } = answerTo(error, request);
  // A download that fails before its first byte has already named its type and file.
  return reply.code(status).type('application/json').removeHeader('content-disposition').send(body);
}
