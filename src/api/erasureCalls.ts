import type { deleteMyDataBody, ErasurePreview, LastBackup } from '@domain/erasure/terms';
import { MINUTE } from '@domain/time';
import type { z } from 'zod';
import type { ApiClient } from './ApiClient';

// These go through years of a user's work.
const PATIENT = { timeout: 2 * MINUTE };

export const erasureCalls = (api: ApiClient) => ({
  readMyData: () => api.get<object>('/me/data', PATIENT),
  preview: () => api.get<ErasurePreview>('/me/delete/preview', PATIENT),
  deleteMyData: (body: z.infer<typeof deleteMyDataBody>) => api.post('/me/delete', body, PATIENT),
  eraseCustomer: (id: string) => api.post(`/customers/${id}/erase`),
  lastBackup: () => api.get<LastBackup>('/backups/last'),
});
