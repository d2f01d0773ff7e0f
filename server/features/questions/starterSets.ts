import { derivedId } from '@domain/derivedId';
import type { Question, QuestionType } from '@domain/records/questionSet';

const ask = (id: string, text: string, type: QuestionType, ...options: string[]): Question => ({
  id,
  text,
  type,
  options,
});

/** What a new team can ask from its first call on. */
export const starterSets = (teamId: string) => ({
  buyer: {
    id: derivedId('questionSet', teamId, 'buyer'),
    name: 'Buyer questions',
    questions: [
      ask(
        'timing',
        'When do you want to move?',
        'choice',
        'Within 3 months',
        '3 to 6 months',
        'Later',
        'Just looking',
      ),
      ask(
        'purpose',
        'What is the property for?',
        'choice',
        'Own home',
        'Investment',
        'Second home',
      ),
      ask('finance', 'Is your financing in place?', 'yes_no'),
      ask('deposit', 'How much can you put down?', 'number'),
      ask('selling', 'Do you need to sell first?', 'yes_no'),
      ask('bedrooms', 'How many bedrooms do you need?', 'number'),
      ask('essentials', 'What can you not do without?', 'text'),
    ],
  },
  tenant: {
    id: derivedId('questionSet', teamId, 'tenant'),
    name: 'Tenant questions',
    questions: [
      ask(
        'timing',
        'When do you want to move in?',
        'choice',
        'Straight away',
        'Within a month',
        'Later',
      ),
      ask('term', 'How long do you plan to stay?', 'choice', 'Under a year', 'A year', 'Longer'),
      ask('household', 'How many people will live there?', 'number'),
      ask('furnished', 'Do you need it furnished?', 'yes_no'),
      ask('pets', 'Do you have pets?', 'yes_no'),
      ask('essentials', 'What matters most in the home?', 'text'),
    ],
  },
});
