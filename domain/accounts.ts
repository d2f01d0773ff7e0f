import { z } from 'zod';
import { email, personName, text } from './fields';
import { LIMITS } from './limits';
import { teamBasics, type Team } from './records/team';
import { ROLES } from './records/user';

export const newPassword = z
  .string('Password required')
  .min(LIMITS.passwordMin, `Use at least ${LIMITS.passwordMin} characters`)
  .max(LIMITS.passwordMax, `Use at most ${LIMITS.passwordMax} characters`);

export const givenPassword = z.string().min(1, 'Password required').max(LIMITS.passwordMax);

export const mailedCode = z
  .string()
  .overwrite((typed) => typed.replace(/\s/g, ''))
  .regex(/^\d{6}$/, 'Enter the six digits from the e-mail');

export const signUpBody = z.object({ name: personName, email, password: newPassword });
export const codeRequestBody = z.object({ email });

export const signInBody = z
  .object({
    email,
    password: givenPassword.optional(),
    code: mailedCode.optional(),
    /** With a code, replaces a forgotten password. */
    newPassword: newPassword.optional(),
  })
  .refine(({ password, code }) => password ?? code, 'Give a password or a code');

export const confirmEmailBody = z.object({ code: mailedCode });
export const setPasswordBody = z.object({
  password: newPassword,
  currentPassword: givenPassword.optional(),
});

export const createTeamBody = z.object({ ...teamBasics, userName: personName.optional() });

export const joinTeamBody = z.object({
  inviteCode: text(LIMITS.tag)
    .overwrite((typed) => typed.replace(/[\s-]/g, '').toUpperCase())
    .length(8, 'An invite code has 8 characters'),
  userName: personName.optional(),
});

/** The signed-in person, with or without a team. */
export const accountUser = z.object({
  id: z.string(),
  name: z.string(),
  email: z.string(),
  teamId: z.string().nullable(),
  role: z.enum(ROLES).nullable(),
  emailConfirmed: z.boolean(),
  hasPassword: z.boolean(),
});
export type AccountUser = z.infer<typeof accountUser>;

export const signedIn = z.object({
  accessToken: z.string(),
  /** Absent when the caller asked for it as a cookie. */
  refreshToken: z.string().optional(),
  user: accountUser,
  /** The address was first proved just now, which ended a password that anyone could have set. */
  passwordEnded: z.boolean().optional(),
});
export type SignedIn = z.infer<typeof signedIn>;

export const signedInDevice = z.object({
  id: z.string(),
  name: z.string(),
  isPhone: z.boolean(),
  isCurrent: z.boolean(),
  signedInAt: z.string(),
  lastUsedAt: z.string(),
});
export type SignedInDevice = z.infer<typeof signedInDevice>;

export interface TeamEntered {
  team: Team;
  user: AccountUser;
}

/** Asks for the refresh token as an HttpOnly cookie. */
export const COOKIE_HEADER = 'x-refresh-cookie';

/** Names the team whose records a device holds, so that it never sends them to another. */
export const TEAM_HEADER = 'x-team';
