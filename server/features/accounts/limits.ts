import { DAY, HOUR, MINUTE } from '@domain/time';
import { clientOf, type RateLimit } from '@server/http/rateLimit';
import type { FastifyRequest } from 'fastify';

// A client may be a whole office behind one router, so its limits are wide and an address's narrow.
// The client's comes first: one that is shut out cannot go on using up other people's.

const wrongGuesses = (request: FastifyRequest): RateLimit => ({
  key: `guesses by ${clientOf(request)}`,
  max: 100,
  per: 15 * MINUTE,
});

export const passwordLimits = (request: FastifyRequest, email: string): RateLimit[] => [
  wrongGuesses(request),
  { key: `passwords for ${email}`, max: 10, per: 15 * MINUTE },
];

/** A code dies after five tries. This stops a guesser who keeps asking for new ones. */
export const codeLimits = (request: FastifyRequest, email: string): RateLimit[] => [
  wrongGuesses(request),
  { key: `codes for ${email}`, max: 30, per: DAY },
];

export const inviteLimits = (request: FastifyRequest): RateLimit[] => [
  wrongGuesses(request),
  { key: `invites by ${request.caller.accountId}`, max: 10, per: 15 * MINUTE },
];

export const clientMailLimit = (request: FastifyRequest): RateLimit => ({
  key: `mail by ${clientOf(request)}`,
  max: 200,
  per: HOUR,
});

export const addressMailLimit = (email: string): RateLimit => ({
  key: `mail to ${email}`,
  max: 10,
  per: HOUR,
});
