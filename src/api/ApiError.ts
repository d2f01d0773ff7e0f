import { isAxiosError } from 'axios';
import { z } from 'zod';

/** A failed call. With no `status`, the server was never heard. */
export class ApiError extends Error {
  constructor(
    readonly code: string,
    message: string,
    readonly status?: number,
    readonly field?: string,
  ) {
    super(message);
  }
}

export const hasCode = (error: unknown, ...codes: string[]): error is ApiError =>
  error instanceof ApiError && codes.includes(error.code);

const errorBody = z.object({ code: z.string(), message: z.string(), field: z.string().optional() });

export function toApiError(error: unknown) {
  if (!isAxiosError(error)) return error;
  const { response } = error;
  if (!response?.status) {
    return error.code === 'ECONNABORTED'
      ? new ApiError('timeout', 'The server took too long. Try again')
      : new ApiError('offline', 'This needs a connection. Try again when you are online');
  }
  const { data } = errorBody.safeParse(response.data);
  const code = data?.code ?? (response.status === 413 ? 'too_large' : 'server_error');
  return new ApiError(
    code,
    data?.message ?? 'The server had a problem. Try again shortly',
    response.status,
    data?.field,
  );
}
