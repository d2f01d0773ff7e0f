import { z } from 'zod';
import { anyone, audienceOfItsRequest, leadOr } from '../access';
import { id, text, trackedFields } from '../fields';
import { LIMITS } from '../limits';
import { questionId } from './questionSet';
import type { RecordRules } from './RecordRules';

const schema = z.object({
  ...trackedFields,
  requestId: id,
  questionSetId: id,
  questionId,
  value: text(LIMITS.longText),
  answeredBy: id,
  answeredAt: z.string(),
});
export type Answer = z.infer<typeof schema>;

export const answerRules: RecordRules<Answer> = {
  noun: 'answer',
  schema,
  links: [{ field: 'requestId', to: 'request', parent: true }],
  audience: audienceOfItsRequest,
  writes: {
    editable: ['value'],
    fixed: ['requestId', 'questionSetId', 'questionId'],
    mayCreate: anyone,
    mayEdit: anyone,
    mayDelete: leadOr('answeredBy'),
    outlivesAccess: true,
    imposed: (actor, deed) => ({ answeredBy: actor.id, answeredAt: deed.at }),
  },
};
