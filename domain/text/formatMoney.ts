import memoize from 'lodash/memoize.js';

const STYLES = {
  whole: { minimumFractionDigits: 0, maximumFractionDigits: 0 },
  exact: { minimumFractionDigits: 2, maximumFractionDigits: 2 },
  rounded: { minimumFractionDigits: 0, maximumFractionDigits: 2 },
};

// Building a formatter costs far more than using one.
const formatterFor = memoize(
  (currency: string, style: keyof typeof STYLES) =>
    new Intl.NumberFormat(undefined, { style: 'currency', currency, ...STYLES[style] }),
  (currency, style) => currency + style,
);

export const formatMoney = (amount: number, currency: string) =>
  formatterFor(currency, Number.isInteger(amount) ? 'whole' : 'exact').format(amount);

/** `€1.25M` or `€350k`, for cards. Intl's own compact notation is missing on iOS. */
export function formatShortMoney(amount: number, currency: string) {
  if (amount < 10_000) return formatMoney(amount, currency);
  const rounded = Number(amount.toPrecision(3));
  const [unit, suffix] = rounded >= 1e9 ? [1e9, 'B'] : rounded >= 1e6 ? [1e6, 'M'] : [1e3, 'k'];
  return formatterFor(currency, 'rounded')
    .format(rounded / unit)
    .replace(/\d(?=\D*$)/, `$&${suffix}`);
}
