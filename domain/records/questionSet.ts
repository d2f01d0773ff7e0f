import { z } from 'zod';
import { isLead, wholeTeam } from '../access';
import { listOf, requiredText, trackedFields } from '../fields';
import { LIMITS } from '../limits';
import { fieldNames, type RecordRules } from './RecordRules';

export const questionId = requiredText(LIMITS.tag, 'A question needs an id');

const question = z.object({
  id: questionId,
  text: requiredText(LIMITS.line, 'Question required'),
  type: z.enum(['text', 'number', 'yes_no', 'choice']),
  options: listOf(requiredText(LIMITS.name, 'An option needs a name'), LIMITS.options),
});

const editable = {
  name: requiredText(LIMITS.name, 'Name required'),
  questions: z.array(question).max(LIMITS.questions).default([]),
};

const schema = z.object({ ...trackedFields, ...editable });
export type QuestionSet = z.infer<typeof schema>;

export const questionSetRules: RecordRules<QuestionSet> = {
  noun: 'question set',
  schema,
  links: [],
  audience: wholeTeam,
  writes: { editable: fieldNames(editable), mayCreate: isLead, mayEdit: isLead, mayDelete: isLead },
};
