import { MINUTE } from '@domain/time';
import type { ApiClient } from './ApiClient';

// Years of one agent's requests change hands in this one call.
const HAND_OVER_TIMEOUT = MINUTE;

export const teamCalls = (api: ApiClient) => ({
  replaceInviteCode: () => api.post('/teams/invite-code'),
  replaceIntakeKey: () => api.post('/teams/intake-key'),
  removeMember: (memberId: string, successorId: string) =>
    api.post(`/members/${memberId}/remove`, { successorId }, { timeout: HAND_OVER_TIMEOUT }),
});
