import { LIMITS } from '@domain/limits';
import { parsePhone } from '@domain/text/phone';
import { splitList } from './lists';

const EXTENSION = / ?\(?(?:x|ext\.?|extension|dahili|#)[\s:]*\d{1,7}\)?$/i;

/** Each number in a cell: as written, and in E.164 or null. */
export function readPhones(cell: string, country: string) {
  if (cell.length > LIMITS.longText) return [{ written: cell, phone: null, hasExtension: false }];
  const text = cell
    .replace(/[^\S\n]+/g, ' ')
    .replace(/\btel:/gi, '')
    .replace(/[,;]\s*ext[.=]?/gi, ' ext. ')
    .replace(/^\d{1,3}(,\d{3})+$/, (grouped) => grouped.replaceAll(',', ''))
    .replace(/^(\d+),(0+|\d+e\+?\d+)$/i, '$1.$2');

  const read = (written: string) => ({
    written,
    phone: readPhone(written.replace(EXTENSION, ''), country),
    hasExtension: EXTENSION.test(written),
  });
  return splitList(text).flatMap((written) => {
    const whole = read(written);
    if (whole.phone) return whole;
    // A slash may also follow an area code, so it parts numbers only where the whole is none.
    const parts = written.split(/\s*\/\s*| or /).map(read);
    return parts.every(({ phone }) => phone) ? parts : whole;
  });
}

/** Also undoes what a spreadsheet does to a phone that it takes for a number. */
function readPhone(written: string, country: string) {
  const [, unit, decimals = '', exponent] = /^(\d)\.(\d+)e\+?(\d+)$/i.exec(written) ?? [];
  // In 9.05321E+11 the last digits are gone, and zeros in their place would ring a stranger.
  if (unit && decimals.length !== Number(exponent)) return null;
  const text = unit ? unit + decimals : written.replace(/^'|(?<=^\d{7,})\.00?$/g, '');
  const mayHaveLostItsPlus = /^[1-9]\d{10,}$/.test(text);
  return parsePhone(text, country) ?? (mayHaveLostItsPlus ? parsePhone(`+${text}`, country) : null);
}
