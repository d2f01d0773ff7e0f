import type { AppServices } from '@/services/AppServices';
import { TEAM_HEADER, type AccountUser, type SignedIn } from '@domain/accounts';
import { SECOND } from '@domain/time';
import type { AxiosRequestConfig } from 'axios';
import { jwtDecode } from 'jwt-decode';
import { ApiError, hasCode } from './ApiError';
import { createHttp, type Http } from './http';

const EXPIRY_MARGIN = 30 * SECOND;

export interface AccessEvents {
  /** A refresh brought the account as it now stands. */
  onUser(user: AccountUser): void;
  /** The server refused the sign-in or the membership. Never a timeout or a server fault. */
  onAccessEnded(error: ApiError): void;
}

/** Calls for one user in one team. On a 401 it refreshes once and tries again. */
export class ApiClient {
  private readonly http: Http;
  private refreshing: Promise<string> | undefined;
  private expiry: { token: string; at: number } | undefined;
  private closed = false;

  constructor(
    private readonly services: AppServices,
    private readonly user: Pick<AccountUser, 'id' | 'teamId'>,
    private readonly events: AccessEvents,
  ) {
    this.http = createHttp(services);
  }

  get<Answer>(url: string, options?: AxiosRequestConfig) {
    return this.call<Answer>({ ...options, url });
  }

  post<Answer = void>(url: string, data: unknown = {}, options?: AxiosRequestConfig) {
    return this.call<Answer>({ ...options, url, data, method: 'POST' });
  }

  /** A token that is not about to expire, and is not the one that was just `rejected`. */
  async accessToken(rejected?: string) {
    const { accessToken } = await this.services.tokenStore.read();
    this.assertOpen();
    if (accessToken && accessToken !== rejected && !this.isExpiring(accessToken))
      return accessToken;
    return (this.refreshing ??= this.refresh().finally(() => (this.refreshing = undefined)));
  }

  /** From now on nothing is sent, since the stored tokens may be the next user's. */
  close() {
    this.closed = true;
  }

  private async call<Answer>(request: AxiosRequestConfig) {
    const send = (token: string) =>
      this.http<Answer>({
        ...request,
        headers: {
          ...request.headers,
          authorization: `Bearer ${token}`,
          [TEAM_HEADER]: this.user.teamId ?? undefined,
        },
      }).catch((error) => this.rethrow(error, 'removed'));

    const token = await this.accessToken();
    try {
      return await send(token);
    } catch (error) {
      if (!(error instanceof ApiError) || error.status !== 401) throw error;
      return send(await this.accessToken(token));
    }
  }

  private refresh() {
    const { tabs, tokenStore } = this.services;
    return tabs.withLock('keyturn/refresh', async () => {
      const data = { refreshToken: (await tokenStore.read()).refreshToken };
      const { accessToken, refreshToken, user } = await this.http<SignedIn>({
        method: 'POST',
        url: '/auth/refresh',
        data,
      }).catch((error) => this.rethrow(error, 'removed', 'unauthorized'));
      this.assertOpen();
      // Another tab may have signed in as someone else, whose token must not send this queue.
      if (user.id !== this.user.id) this.close();
      await tokenStore.write({ accessToken, refreshToken });
      this.events.onUser(user);
      this.assertOpen();
      return accessToken;
    });
  }

  private rethrow(error: unknown, ...endingCodes: string[]): never {
    if (!this.closed && hasCode(error, ...endingCodes)) this.events.onAccessEnded(error);
    throw error;
  }

  // Counted from when the token was first seen, as the device's clock may be far off.
  private isExpiring(token: string) {
    const now = this.services.clock();
    if (this.expiry?.token !== token) {
      const { exp = 0, iat = 0 } = jwtDecode(token);
      this.expiry = { token, at: now + (exp - iat) * SECOND };
    }
    return now > this.expiry.at - EXPIRY_MARGIN;
  }

  private assertOpen() {
    if (this.closed) throw new ApiError('signed_out', 'Sign in again');
  }
}
