import { DAY, MINUTE } from '@domain/time';
import { describe, expect, test } from 'vitest';
import { call, newAddress, openOffice, PASSWORD, Person, takeCode, TEAM } from '../support/Person';
import { serverForFile } from '../support/serverForFile';

const server = await serverForFile();

async function mailedCode(email) {
  await server.runJobs();
  return takeCode(server, email);
}

async function askForCode(email) {
  await call(server, '/auth/code', { email });
  return mailedCode(email);
}

const signIn = (body) => call(server, '/auth/sign-in', body);
const refresh = (refreshToken) => call(server, '/auth/refresh', { refreshToken });

describe('passwords', () => {
  test('an address ignores case and outer spaces', async () => {
    const { email, id } = await Person.signUp(server, 'Ana');
    const typed = `  ${email.toUpperCase()} `;
    expect((await signIn({ email: typed, password: PASSWORD })).body.user.id).toBe(id);
    expect(
      (await call(server, '/auth/sign-up', { name: 'Ana', email: typed, password: PASSWORD }))
        .status,
    ).toBe(409);
  });

  test('a wrong password and an unknown address get the same answer', async () => {
    const { email } = await Person.signUp(server, 'Ana');
    const wrong = await signIn({ email, password: 'not the password' });
    expect(wrong.status).toBe(401);
    expect(await signIn({ email: newAddress(), password: PASSWORD })).toMatchObject({
      status: 401,
      body: wrong.body,
    });
  });

  test('a short one is refused by its field', async () => {
    expect(
      await call(server, '/auth/sign-up', {
        name: 'Ana',
        email: newAddress(),
        password: 'too short',
      }),
    ).toMatchObject({
      status: 400,
      body: { code: 'invalid', field: 'password', message: 'Use at least 10 characters' },
    });
  });
});

describe('codes', () => {
  test('one signs up a new address, once', async () => {
    const email = newAddress();
    const code = await askForCode(email);
    expect((await signIn({ email, code })).body.user).toMatchObject({
      email,
      emailConfirmed: true,
      hasPassword: false,
    });
    expect((await signIn({ email, code })).status).toBe(401);
  });

  test('one lasts ten minutes', async () => {
    const email = newAddress();
    const code = await askForCode(email);
    server.skipAhead(10 * MINUTE);
    expect((await signIn({ email, code })).status).toBe(401);
  });

  test.each([
    [4, 200],
    [5, 401],
  ])('after %i wrong tries the right one gets %i', async (tries, status) => {
    const email = newAddress();
    const code = await askForCode(email);
    await Promise.all(
      Array.from({ length: tries }, () =>
        signIn({ email, code: code === '000000' ? '111111' : '000000' }),
      ),
    );
    expect((await signIn({ email, code })).status).toBe(status);
  });

  test('confirming on the device that signed up keeps the password', async () => {
    const ana = await Person.signUp(server, 'Ana');
    expect(ana.session.user.emailConfirmed).toBe(false);
    await ana.ok('/me/confirm-email', { code: await mailedCode(ana.email) });
    await signIn({ email: ana.email, code: await askForCode(ana.email) });
    expect((await Person.signIn(server, ana)).session.user.emailConfirmed).toBe(true);
    expect((await ana.call('/me')).status).toBe(200);
  });

  test('the owner of an address takes it back from a squatter', async () => {
    const squatter = await Person.signUp(server, 'Ana');
    const { body } = await signIn({
      email: squatter.email,
      code: await askForCode(squatter.email),
    });
    expect(body.passwordEnded).toBe(true);
    expect((await squatter.call('/me')).status).toBe(401);
    expect((await refresh(squatter.session.refreshToken)).status).toBe(401);
    await expect(Person.signIn(server, squatter)).rejects.toThrow('401');
  });
});

describe('tokens', () => {
  test('an access token lasts minutes, and a sign-in ninety days', async () => {
    const ana = await Person.signUp(server, 'Ana');
    server.skipAhead(16 * MINUTE);
    expect((await ana.call('/me')).status).toBe(401);
    await ana.refresh();
    expect((await ana.call('/me')).status).toBe(200);
    server.skipAhead(90 * DAY);
    await expect(ana.refresh()).rejects.toThrow('401');
  });

  test('a refresh survives a lost reply, and a replay after that ends the sign-in', async () => {
    const { refreshToken: first } = (await Person.signUp(server, 'Ana')).session;
    await refresh(first);
    const second = (await refresh(first)).body.refreshToken;
    expect(second).not.toBe(first);
    const third = await refresh(second);
    expect(third.status).toBe(200);

    expect((await refresh(first)).status).toBe(401);
    expect((await refresh(third.body.refreshToken)).status).toBe(401);
  });

  test('the web gets its refresh token as a cookie that only its own calls can spend', async () => {
    const { email } = await Person.signUp(server, 'Ana');
    const asWeb = { 'x-refresh-cookie': '1' };
    const { body, headers } = await call(
      server,
      '/auth/sign-in',
      { email, password: PASSWORD },
      asWeb,
    );
    expect(body.refreshToken).toBeUndefined();
    expect(headers.get('set-cookie')).toMatch(/HttpOnly.*SameSite=Strict/);

    const [cookie] = headers.get('set-cookie').split(';');
    expect((await call(server, '/auth/refresh', {}, { cookie })).status).toBe(401);
    expect((await call(server, '/auth/refresh', {}, { cookie, ...asWeb })).status).toBe(200);
    await call(server, '/auth/sign-out', {}, { cookie, ...asWeb });
    expect((await call(server, '/auth/refresh', {}, { cookie, ...asWeb })).status).toBe(401);
  });
});

describe('teams', () => {
  test('only leads receive the invite code', async () => {
    const { team, lead } = await openOffice(server);
    const tom = await Person.signUp(server, 'Tom');
    const joined = await tom.ok('/teams/join', { inviteCode: ` ${team.inviteCode.toLowerCase()}` });
    expect(joined).toMatchObject({
      team: { id: team.id, inviteCode: null },
      user: { role: 'agent' },
    });
    expect((await tom.get('team', team.id)).inviteCode).toBeNull();
    expect((await lead.get('team', team.id)).inviteCode).toMatch(/^[2-9A-HJKMNP-Z]{8}$/);
  });

  test('a user is in one team, and syncs nothing without one', async () => {
    const { lead } = await openOffice(server);
    expect((await lead.call('/teams', TEAM)).status).toBe(409);
    expect((await (await Person.signUp(server, 'Ana')).call('/sync')).body.code).toBe('no_team');
  });
});
