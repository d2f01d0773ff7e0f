import { Refusal, type RefusalCode } from '@domain/Refusal';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

export class HttpError extends Error {
  readonly headers: Record<string, string> = {};

  constructor(
    readonly statusCode: number,
    readonly code: string,
    message: string,
    readonly field?: string,
  ) {
    super(message);
  }
}

const REFUSAL_STATUS: Record<RefusalCode, number> = {
  invalid: 400,
  forbidden: 403,
  not_found: 404,
  conflict: 409,
};
const STATUS_CODES: Record<number, string> = {
  404: 'not_found',
  413: 'too_large',
  429: 'rate_limited',
};

function asHttpError(error: FastifyError) {
  if (error instanceof HttpError) return error;
  if (error instanceof Refusal) {
    return new HttpError(REFUSAL_STATUS[error.code], error.code, error.message, error.field);
  }
  const [fault] = error.validation ?? [];
  if (fault) {
    return new HttpError(
      400,
      'invalid',
      fault.message ?? 'Not valid',
      fault.instancePath.split('/')[1] || undefined,
    );
  }
  const { statusCode = 500 } = error;
  return statusCode < 500
    ? new HttpError(statusCode, STATUS_CODES[statusCode] ?? 'invalid', error.message)
    : undefined;
}

export function answerWithError(error: FastifyError, request: FastifyRequest, reply: FastifyReply) {
  const known = asHttpError(error);
  const callerLeft = error.code === 'ERR_STREAM_PREMATURE_CLOSE';
  if (!known && !callerLeft) request.log.error({ req: request, err: error });
  const { statusCode, code, message, field, headers } =
    known ?? new HttpError(500, 'server_error', 'The server had a problem. Try again shortly');
  return reply.status(statusCode).headers(headers).send({ code, message, field });
}
