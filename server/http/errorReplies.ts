import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { Refusal } from '../Refusal';
import { refusalFor } from '../refusalFor';

/** Fastify refuses some requests itself: broken JSON, a bad address, a body that is too large. */
function fastifyRefusal({
  statusCode = 500,
  message,
}: FastifyError): Refusal | undefined {
  if (statusCode === 413) {
    return new Refusal('too_large');
  }
  return statusCode < 500 ? new Refusal('malformed', { message }) : undefined;
}

export function replyWithError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const refusal =
    error instanceof Refusal
      ? error
      : (fastifyRefusal(error) ?? refusalFor(error, request.log));
  reply.code(refusal.status).send(refusal.reply);
}
