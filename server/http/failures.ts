import type { FastifyReply } from 'fastify';

import type { ErrorReply } from '@/features/account/domain/api';

import { Refusal } from '../refusal';

export const BODY_LIMIT_BYTES = 16 * 1024;

const UNREADABLE: Record<number, string> = {
  413: `A request holds at most ${BODY_LIMIT_BYTES} bytes.`,
  415: 'The request has the wrong content type.',
};

/** A library's own message is never passed on: a parser's can quote the body. */
function asRefusal(error: unknown): Refusal {
  if (error instanceof Refusal) return error;
  const { statusCode: status = 500 } = error as { statusCode?: number };
  return status < 500
    ? new Refusal('invalid', { status, message: UNREADABLE[status] })
    : new Refusal('serverFault');
}

/** Sets the status and headers for a failure, and says what to tell the caller. */
export function prepareFailure(error: unknown, reply: FastifyReply): Refusal {
  const refusal = asRefusal(error);
  if (refusal.kind === 'serverFault') reply.log.error({ err: error }, 'request failed');
  if (refusal.kind === 'refused') reply.header('WWW-Authenticate', 'Bearer');
  const { retryAfterSeconds } = refusal.details;
  if (retryAfterSeconds) reply.header('Retry-After', retryAfterSeconds);
  reply.code(refusal.status);
  return refusal;
}

export function sendFailure(error: unknown, reply: FastifyReply): FastifyReply {
  const { kind, message } = prepareFailure(error, reply);
  return reply.send({ error: kind, message } satisfies ErrorReply);
}
