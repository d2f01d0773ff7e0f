import type { Change } from '@domain/sync/change';
import type { Page, PushAnswer } from '@domain/sync/wire';
import type { ApiClient } from './ApiClient';
import { ApiError } from './ApiError';

interface PageRequest {
  cursor: string | undefined;
  limit: number;
}

export type SyncCalls = ReturnType<typeof syncCalls>;

// A hotel's or a train's sign-on page answers every call with a 200 of its own.
function ours<Answer>(answer: Answer, key: keyof Answer) {
  if (!answer?.[key]) throw new ApiError('offline', 'Something other than the server answered');
  return answer;
}

export const syncCalls = (api: ApiClient) => ({
  pull: async (params: PageRequest) => ours(await api.get<Page>('/sync', { params }), 'cursor'),
  push: async (changes: Change[], next: PageRequest) =>
    ours(await api.post<PushAnswer>('/sync', { ...next, changes }), 'results'),
});
