import type { Question } from '../records/questionSet';
import { Refusal } from '../Refusal';

const NUMBER = /^-?\d{1,15}(\.\d{1,6})?$/;

function refuse(message: string): never {
  throw new Refusal('invalid', message, 'value');
}

/** Gives the value in the one spelling that is stored, or refuses what does not fit the question. */
export function checkAnswer({ type, options }: Pick<Question, 'type' | 'options'>, value: string) {
  if (value === '') return value;
  switch (type) {
    case 'text':
      return value;
    case 'number':
      return NUMBER.test(value) ? String(Number(value)) : refuse('Enter a number');
    case 'yes_no':
      return /^(yes|no)$/i.test(value) ? value.toLowerCase() : refuse('Answer yes or no');
    case 'choice':
      return options.includes(value) ? value : refuse('Choose one of the options');
  }
}
