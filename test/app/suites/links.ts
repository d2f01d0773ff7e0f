import { PHONE_RETURN_URL } from '@domain/appointments/calendarLinks';
import { screen } from 'expo-router/testing-library';
import { openAuthSessionAsync } from 'expo-web-browser';
import { followLink, happen, IS_ANDROID, press, see, type } from '../actions';
import { openOfficeAt, smallOffice } from '../office';
import { openApp } from '../openApp';

const CONSENT_PAGE = 'https://consent.example/';

function officeWithGoogle() {
  const office = smallOffice();
  const finish = jest.fn(() => ({
    isGoogleSetUp: true,
    googleEmail: 'lena@mail.example',
    feedUrl: null,
  }));
  office.server.routes['POST /google/link'] = ({ device }) => ({ url: CONSENT_PAGE + device });
  office.server.routes['POST /google/link/finish'] = finish;
  return { ...office, finish };
}

async function expectLinkedOnce({ finish }, state) {
  await see('lena@mail.example');
  expect(finish.mock.calls.map(([body]) => body)).toEqual([{ state, code: '4/0Ab' }]);
}

describe('links', () => {
  test('one that reaches the running app opens its screen, with a way back', async () => {
    const { pathTo } = await openOfficeAt('/tasks');
    await followLink(`keyturn:/${pathTo('/requests/:request?tab=notes')}`);
    await see('Wants a balcony');
    await press('button', 'Back');
    expect(screen).toHavePathname('/tasks');
  });

  test('one that starts a new install waits through the introduction and the sign-in', async () => {
    const { server, lena, pathTo } = smallOffice();
    await openApp(server, pathTo('/requests/:request?tab=notes'));
    await press('button', 'Skip');
    await type('E-mail', lena.user.email);
    await type('Password', 'a long enough phrase');
    await press('button', 'Sign in');
    await see('Wants a balcony');
  });

  // Android also hands the answer to the router, and may then call the browser dismissed.
  test.each(IS_ANDROID ? ['success', 'dismiss'] : ['success'])(
    'Google is linked once when the browser reports “%s”',
    async (outcome) => {
      const office = await openOfficeAt('/settings/calendar', officeWithGoogle());
      let closeBrowser;
      openAuthSessionAsync.mockReturnValueOnce(new Promise((resolve) => (closeBrowser = resolve)));
      await press('button', 'Link Google account');
      expect(openAuthSessionAsync).toHaveBeenCalledWith(`${CONSENT_PAGE}phone`, PHONE_RETURN_URL);

      const url = `${PHONE_RETURN_URL}?attempt=phone.${outcome}&code=4%2F0Ab`;
      if (IS_ANDROID) await followLink(url);
      await happen(() => closeBrowser({ type: outcome, url }));
      await expectLinkedOnce(office, `phone.${outcome}`);
    },
  );

  test('Google is linked though the system ended the app behind the browser', async () => {
    const path = '/settings/calendar?attempt=phone.late&code=4%2F0Ab';
    await expectLinkedOnce(await openOfficeAt(path, officeWithGoogle()), 'phone.late');
  });
});
