import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { Refused } from './refusal';

const CODES_BY_STATUS: Record<number, string> = { 413: 'too_large', 415: 'unsupported_type' };

function refusalFor(error: FastifyError): Refused | null {
  if (error instanceof Refused) return error;
  const status = error.statusCode ?? 500;
  return status < 500
    ? new Refused(status, CODES_BY_STATUS[status] ?? 'invalid_request', error.message)
    : null;
}

export function answerError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): FastifyReply {
  const refusal = refusalFor(error);
  if (refusal) return reply.code(refusal.status).send(refusal.body);
  // Only the stack and the route's pattern: an error's other fields and the URL can hold personal data.
  request.log.error({ route: request.routeOptions.url, stack: error.stack }, 'A request failed');
  return reply
    .code(500)
    .send({ error: { code: 'server_error', message: 'The server failed, and saved nothing. Try again.' } });
}
