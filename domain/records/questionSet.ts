import uniqBy from 'lodash/uniqBy.js';
import { z } from 'zod';
import { isLead, wholeTeam } from '../access';
import { listOf, requiredText, trackedFields } from '../fields';
import { LIMITS } from '../limits';
import { fieldNames, type RecordRules } from './RecordRules';

export const questionFields = {
  id: requiredText(LIMITS.tag, 'A question needs an id'),
  text: requiredText(LIMITS.line, 'Question required'),
  type: z.enum(['text', 'number', 'yes_no', 'choice'], 'Choose an answer type'),
  options: listOf(requiredText(LIMITS.name, 'An option needs a name'), LIMITS.options),
};

export const questionSchema = z
  .object(questionFields)
  .refine(({ type, options }) => type !== 'choice' || options.length >= 2, {
    error: 'Give at least two options',
    path: ['options'],
  });
export type Question = z.infer<typeof questionSchema>;
export type QuestionType = Question['type'];

export const questionSetFields = {
  name: requiredText(LIMITS.name, 'Name required'),
  questions: z
    .array(questionSchema)
    .max(LIMITS.questions, `A set holds at most ${LIMITS.questions} questions`)
    .refine((all) => uniqBy(all, 'id').length === all.length, 'Each question needs its own id')
    .default([]),
};

const schema = z.object({ ...trackedFields, ...questionSetFields });
export type QuestionSet = z.infer<typeof schema>;

export const questionSetRules: RecordRules<QuestionSet> = {
  noun: 'question set',
  schema,
  links: [],
  audience: wholeTeam,
  writes: {
    editable: fieldNames(questionSetFields),
    mayCreate: isLead,
    mayEdit: isLead,
    mayDelete: isLead,
  },
};
