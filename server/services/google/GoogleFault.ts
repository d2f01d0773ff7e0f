import { z } from 'zod';

export const ACCESS_ENDED = 'Google access has ended. Link the account again';

const LIMIT_REASONS = ['rateLimitExceeded', 'userRateLimitExceeded', 'quotaExceeded'];

/** A failed call to Google. Its message is written for the user, and it carries no token. */
export class GoogleFault extends Error {
  constructor(
    readonly kind: 'temporary' | 'revoked' | 'refused',
    message: string,
    readonly status?: number,
  ) {
    super(message);
  }
}

export const hasStatus = (error: unknown, ...statuses: number[]) =>
  error instanceof GoogleFault && statuses.some((status) => status === error.status);

const answered = z.object({
  response: z.object({ status: z.number(), data: z.unknown().optional() }),
});
const oauthError = z.object({ error: z.string() });
const apiError = z.object({
  error: z.object({
    message: z.string(),
    errors: z.array(z.object({ reason: z.string() })).default([]),
  }),
});

function faultOf(error: unknown) {
  const { status, data } = answered.safeParse(error).data?.response ?? {};
  if (status === undefined || status === 408 || status >= 500) {
    return new GoogleFault('temporary', 'Google is not answering', status);
  }
  const code = oauthError.safeParse(data).data?.error;
  const { message = code ?? `Error ${status}`, errors = [] } =
    apiError.safeParse(data).data?.error ?? {};
  if (status === 429 || errors.some(({ reason }) => LIMIT_REASONS.includes(reason))) {
    return new GoogleFault('temporary', 'Google is limiting requests', status);
  }
  // The client has already refreshed once after a 401. With a `code`, it is our own id that is refused.
  if (code === 'invalid_grant' || (status === 401 && !code))
    return new GoogleFault('revoked', ACCESS_ENDED, status);
  return new GoogleFault('refused', `Google refused: ${message}`, status);
}

export const askGoogle = <Answer>(call: Promise<Answer>) =>
  call.catch((error) => Promise.reject(faultOf(error)));

/** For a job's `catch`: swallows a fault that no later attempt could get past. */
export function ignoreIfFinal(error: unknown) {
  if (!(error instanceof GoogleFault) || error.kind === 'temporary') throw error;
}
