import { newAddress, openOffice, PASSWORD, Person, takeCode } from '../support/Person';
import { button, expect, field, goTo, test, text } from './fixtures';

async function signUp(page, server, email) {
  await page.goto(server.url);
  await button(page, 'New here? Sign up').click();
  await field(page, 'Your name').fill('Nina Novak');
  await field(page, 'E-mail').fill(email);
  await field(page, 'Password').fill(PASSWORD);
  await button(page, 'Create account').click();
}

test('a new user creates a team and starts from empty screens @both', async ({ page, server }) => {
  const email = newAddress();
  await signUp(page, server, email);
  await expect(button(page, 'Country: United Kingdom')).toBeVisible();
  await field(page, 'Team name').fill('Novak Homes');
  await button(page, 'Create team').click();

  await expect(button(page, '0 Open requests')).toBeVisible();
  await expect(text(page, 'No new requests')).toBeVisible();

  await button(page, 'Enter code').click();
  await field(page, 'Code').fill(await takeCode(server, email));
  await button(page, 'Confirm').click();
  await expect(text(page, 'Confirm your e-mail')).toBeHidden();

  await goTo(page, 'Requests');
  await expect(text(page, 'No requests yet — add your first')).toBeVisible();
});

test('an agent joins with the invite code, in any letter case', async ({ page, server }) => {
  const { team, lead } = await openOffice(server);
  await lead.create('customer', { name: 'Omar Haddad' });
  await signUp(page, server, newAddress());
  await page.getByRole('tab', { name: 'Join a team' }).click();

  await field(page, 'Invite code').fill('AAAAAAAA');
  await button(page, 'Join team').click();
  await expect(text(page, 'No team has this invite code')).toBeVisible();

  await field(page, 'Invite code').fill(team.inviteCode.toLowerCase());
  await button(page, 'Join team').click();
  await goTo(page, 'Customers');
  await expect(button(page, 'Omar Haddad')).toBeVisible();
});

test('a forgotten password is replaced by code, and the link opened leads on', async ({
  page,
  server,
}) => {
  const { lead } = await openOffice(server);
  await takeCode(server, lead.email);
  const requestId = await lead.logRequest();

  await page.goto(`${server.url}/requests/${requestId}`);
  await field(page, 'E-mail').fill(lead.email);
  await button(page, 'Forgot password?').click();
  await button(page, 'Send code').click();
  await field(page, 'Code').fill(await takeCode(server, lead.email));
  await field(page, 'New password').fill('something else entirely');
  await button(page, 'Save and sign in').click();

  await expect(page.getByRole('heading', { name: 'Maya Collins' })).toBeVisible();
  await expect(Person.signIn(server, lead)).rejects.toThrow('401');
});

test('proving an address from another device asks for a new password', async ({ page, server }) => {
  const { lead } = await openOffice(server);
  await takeCode(server, lead.email);
  await page.goto(server.url);
  await field(page, 'E-mail').fill(lead.email);
  await button(page, 'E-mail me a code').click();
  await button(page, 'Send code').click();
  await field(page, 'Code').fill(await takeCode(server, lead.email));
  await button(page, 'Sign in').click();

  await field(page, 'New password').fill('something else entirely');
  await button(page, 'Save password').click();
  await expect(page.getByRole('heading', { name: 'Home' })).toBeVisible();
});

test('the sign-in and the theme outlast a reload, and signing out ends it', async ({
  openAs,
  server,
}) => {
  const { lead } = await openOffice(server);
  const page = await openAs(lead, '/settings');
  await button(page, /^Theme/).click();
  await button(page, 'Dark').click();
  await button(page, 'Edit profile').click();
  await field(page, 'Name').fill('Lena Marsh');
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Lena Marsh' })).toBeVisible();

  await page.reload();
  await expect(button(page, 'Theme Dark')).toBeVisible();
  await expect(text(page, 'All changes sent')).toBeVisible();
  expect((await lead.get('user', lead.id)).name).toBe('Lena Marsh');

  await button(page, /^Sign out/).click();
  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
});
