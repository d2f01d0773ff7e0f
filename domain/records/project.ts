import { z } from 'zod';
import { anyone, leadOr, wholeTeam } from '../access';
import { id, optional, optionalText, requiredText, text, trackedFields } from '../fields';
import { LIMITS } from '../limits';
import { fieldNames, type RecordRules } from './RecordRules';

export const projectFields = {
  name: requiredText(LIMITS.name, 'Name required'),
  location: optionalText(LIMITS.line),
  description: text(LIMITS.longText).default(''),
  ownerId: id,
};

const schema = z.object({
  ...trackedFields,
  ...projectFields,
  imageIds: z.array(id).default([]),
  creatorId: optional(id),
});
export type Project = z.infer<typeof schema>;

export const projectRules: RecordRules<Project> = {
  noun: 'project',
  schema,
  links: [{ field: 'ownerId', to: 'user' }],
  audience: wholeTeam,
  writes: {
    editable: fieldNames(projectFields),
    mayCreate: anyone,
    mayEdit: leadOr('ownerId'),
    mayDelete: leadOr('ownerId'),
    imposed: (actor) => ({ ownerId: actor.id, creatorId: actor.id }),
  },
};
