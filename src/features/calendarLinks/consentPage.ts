import { PHONE_RETURN_URL } from '@domain/appointments/calendarLinks';
import { router } from 'expo-router';
import { openAuthSessionAsync } from 'expo-web-browser';

export const consentPage = {
  device: 'phone',
  async open(url: string) {
    const result = await openAuthSessionAsync(url, PHONE_RETURN_URL);
    // Android may say "dismiss" after a success, but there the link reaches the router by itself.
    if (result.type === 'success')
      router.setParams(Object.fromEntries(new URL(result.url).searchParams));
  },
};
