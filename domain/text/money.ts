const MULTIPLIERS: Record<string, number> = { '': 1, k: 1e3, m: 1e6 };

const GROUPED = /^[1-9]\d{0,2}(?:([.,])\d{2,3})?(?:\1\d{2,3})*$/;

/** Reads `1.250.000`, `1,250,000.50`, `1 250 000` or `350k`. Null when it is no amount. */
export function parseAmount(typed: string): number | null {
  const compact = typed.toLowerCase().replace(/[\s'’$€£₺₹¥]/g, '');
  const [, sign, digits, suffix = ''] = /^(-?)([\d.,]*\d)[.,]?([km]?)$/.exec(compact) ?? [];
  if (!digits) return null;

  const [, whole = '', mark = '', tail = ''] = /^(.*)([.,])(\d+)$/.exec(digits) ?? [digits, digits];
  const digitsOfWhole = whole.replace(/[.,]/g, '');
  // Three digits after the only kind of mark are thousands, except in `1.250m`.
  const marksThousands =
    whole.includes(mark) || (tail.length === 3 && whole === digitsOfWhole && !suffix);

  let plain = digits;
  if (mark && marksThousands) {
    if (tail.length !== 3 || !GROUPED.test(digits)) return null;
    plain = digitsOfWhole + tail;
  } else if (mark) {
    if (whole !== digitsOfWhole && !GROUPED.test(whole)) return null;
    if (tail.length > 2 && !suffix) return null;
    plain = `${digitsOfWhole}.${tail}`;
  }
  return Number((Number(`${sign}${plain}`) * (MULTIPLIERS[suffix] ?? 1)).toFixed(2));
}

/** Adds in cents, so that a long sum stays exact. */
export const sumAmounts = (amounts: readonly number[]) =>
  amounts.reduce((cents, value) => cents + Math.round(value * 100), 0) / 100;
