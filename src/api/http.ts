import type { AppServices } from '@/services/AppServices';
import { COOKIE_HEADER } from '@domain/accounts';
import { SECOND } from '@domain/time';
import { create, type AxiosRequestConfig } from 'axios';
import { toApiError } from './ApiError';

export type Http = <Answer>(request: AxiosRequestConfig) => Promise<Answer>;

/** Calls with no sign-in. Failures are `ApiError`s. */
export function createHttp({ apiUrl, httpAdapter, tokenStore: { usesCookie } }: AppServices): Http {
  const client = create({
    baseURL: apiUrl,
    adapter: httpAdapter,
    timeout: 10 * SECOND,
    withCredentials: usesCookie,
    headers: usesCookie ? { [COOKIE_HEADER]: '1' } : {},
  });
  return (request) =>
    client.request(request).then(
      ({ data }) => data,
      (error) => Promise.reject(toApiError(error)),
    );
}
