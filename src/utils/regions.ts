import { getAllCountries, getAllTimezones, getCountry } from 'countries-and-timezones';
import countryToCurrency from 'country-to-currency';
import { getCalendars, getLocales } from 'expo-localization';
import { isSupportedCountry } from 'libphonenumber-js';
import memoize from 'lodash/memoize.js';
import sortBy from 'lodash/sortBy.js';
import type { Option } from './options';

const CURRENCY_OF: Record<string, string> = countryToCurrency;

/** Keeps `timeZone` if the country uses it. */
export function regionFor(country: string, timeZone: string) {
  const zones: readonly string[] = getCountry(country)?.timezones ?? [];
  return {
    country,
    currency: CURRENCY_OF[country] ?? 'USD',
    timeZone: zones.includes(timeZone) ? timeZone : (zones[0] ?? timeZone),
  };
}

/** The clock's zone tells where a device is better than its language does. */
export function deviceRegion() {
  const timeZone = getCalendars()[0].timeZone ?? 'UTC';
  const spoken = getLocales()[0].regionCode ?? '';
  const zones: Record<string, { countries: string[] } | undefined> = getAllTimezones({
    deprecated: true,
  });
  const nearby = zones[timeZone]?.countries ?? [];
  const country =
    (nearby.includes(spoken) ? [spoken] : [...nearby, spoken]).find((code) =>
      isSupportedCountry(code),
    ) ?? 'US';
  return { ...regionFor(country, timeZone), timeZone };
}

export const countryOptions = memoize((): Option[] =>
  sortBy(Object.values(getAllCountries()), 'name')
    .filter(({ id }) => isSupportedCountry(id))
    .map(({ id, name }) => ({ value: id, label: name })),
);

const withFirst = (first: string, values: string[]) => [...new Set([first, ...values.sort()])];

// A phone's engine has no such names, and shows the codes alone.
const currencyNames = memoize(() =>
  'DisplayNames' in Intl
    ? new Intl.DisplayNames('en', { type: 'currency', fallback: 'none' })
    : undefined,
);

export const currencyOptions = memoize((current: string): Option[] =>
  withFirst(current, Object.values(CURRENCY_OF)).map((code) => ({
    value: code,
    label: code,
    hint: currencyNames()?.of(code),
  })),
);

export const timeZoneOptions = memoize((current: string): Option[] =>
  withFirst(current, Object.keys(getAllTimezones())).map((zone) => ({
    value: zone,
    label: zone.replaceAll('_', ' '),
  })),
);
