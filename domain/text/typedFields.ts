import { z } from 'zod';
import { amount } from '../fields';
import { parseAmount } from './money';
import { parsePhone } from './phone';

/** A text box whose content is read by `parse`. Left empty, it gives null. */
const typed = <Value>(parse: (text: string) => Value | null, message: string) =>
  z.string().transform((text, context) => {
    if (!text.trim()) return null;
    const value = parse(text);
    if (value === null) context.addIssue(message);
    return value;
  });

export const typedAmount = typed(parseAmount, 'Enter an amount, like 250,000 or 250k').pipe(
  amount.nullable(),
);

export const typedNumber = typed(parseAmount, 'Enter a number');

export const typedPhone = (country: string) =>
  typed((text) => parsePhone(text, country), 'Enter a valid phone number');
