import type {
  AccountUser,
  createTeamBody,
  joinTeamBody,
  SignedIn,
  SignedInDevice,
  signInBody,
  signUpBody,
  setPasswordBody,
  TeamEntered,
} from '@domain/accounts';
import type { z } from 'zod';
import type { ApiClient } from './ApiClient';
import type { Http } from './http';

export function signInCalls(http: Http) {
  const post = <Answer>(url: string, data: object) => http<Answer>({ method: 'POST', url, data });
  return {
    signUp: (body: z.infer<typeof signUpBody>) => post<SignedIn>('/auth/sign-up', body),
    signIn: (body: z.infer<typeof signInBody>) => post<SignedIn>('/auth/sign-in', body),
    mailCode: (email: string) => post<void>('/auth/code', { email }),
    signOut: (refreshToken?: string) => post<void>('/auth/sign-out', { refreshToken }),
  };
}

export const accountCalls = (api: ApiClient) => ({
  read: () => api.get<{ user: AccountUser }>('/me'),
  confirmEmail: (code: string) => api.post<{ user: AccountUser }>('/me/confirm-email', { code }),
  setPassword: (body: z.infer<typeof setPasswordBody>) =>
    api.post<{ user: AccountUser }>('/me/password', body),
  listDevices: () => api.get<{ devices: SignedInDevice[] }>('/me/devices'),
  signOutDevice: (id: string) => api.post(`/me/devices/${id}/sign-out`),
  signOutOtherDevices: () => api.post('/me/devices/sign-out-others'),
  createTeam: (body: z.infer<typeof createTeamBody>) => api.post<TeamEntered>('/teams', body),
  joinTeam: (body: z.infer<typeof joinTeamBody>) => api.post<TeamEntered>('/teams/join', body),
});
