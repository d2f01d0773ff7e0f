import { randomUUID } from 'node:crypto';

export const httpError = (status, code, message = code) =>
  Object.assign(new Error(message), { status, code });

/** A user table in memory that issues unsigned tokens. */
export class MemoryAccounts {
  users = new Map();
  passwords = new Map();
  accessTokens = new Map();
  refreshTokens = new Map();

  signUp({ name, email, password }) {
    if (this.users.has(email)) throw httpError(409, 'email_taken');
    this.users.set(email, {
      id: randomUUID(),
      name,
      email,
      teamId: null,
      role: null,
      emailConfirmed: true,
      hasPassword: true,
    });
    this.passwords.set(email, password);
    return this.signIn({ email, password });
  }

  signIn({ email, password }) {
    if (this.passwords.get(email) !== password)
      throw httpError(401, 'wrong_credentials', 'The e-mail or password is wrong');
    return this.issue(this.users.get(email));
  }

  refresh({ refreshToken }) {
    return this.issue(this.holderOf(this.refreshTokens, refreshToken));
  }

  userOf(accessToken) {
    return this.holderOf(this.accessTokens, accessToken);
  }

  holderOf(tokens, token) {
    if (!tokens.has(token)) throw httpError(401, 'unauthorized');
    return tokens.get(token);
  }

  issue(user) {
    const accessToken = `fake.${Buffer.from(JSON.stringify({ iat: 0, exp: 900 })).toString('base64url')}.${randomUUID()}`;
    const refreshToken = randomUUID();
    this.accessTokens.set(accessToken, user);
    this.refreshTokens.set(refreshToken, user);
    return { accessToken, refreshToken, user };
  }
}
