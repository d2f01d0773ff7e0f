import sortBy from 'lodash/sortBy.js';
import { z } from 'zod';
import { anyone, leadOr, requestAudience } from '../access';
import { pointAtSurvivor } from '../duplicates/followMerges';
import { id, optional, requiredText, trackedFields } from '../fields';
import { LIMITS } from '../limits';
import { Refusal } from '../Refusal';
import type { RecordRules } from './RecordRules';

const MAX_CORRECTIONS = 50;

export const CALL_OUTCOMES = ['reached', 'no_answer', 'call_back'] as const;
export type CallOutcome = (typeof CALL_OUTCOMES)[number];

export const noteText = requiredText(LIMITS.longText, 'Write a note first');

const schema = z.object({
  ...trackedFields,
  parentType: z.enum(['request', 'customer']),
  parentId: id,
  authorId: optional(id),
  text: noteText,
  /** Set on a note that logs a call. */
  callOutcome: optional(z.enum(CALL_OUTCOMES)),
  editedAt: optional(z.string()),
  /** Earlier wordings, oldest first. */
  revisions: z.array(z.object({ text: z.string(), at: z.string() })).default([]),
});
export type Note = z.infer<typeof schema>;

const isOnRequest = (note: Note) => note.parentType === 'request';

export const noteRules: RecordRules<Note> = {
  noun: 'note',
  schema,
  links: [
    { field: 'parentId', to: 'request', parent: true, when: isOnRequest },
    { field: 'parentId', to: 'customer', parent: true, when: (note) => !isOnRequest(note) },
  ],
  audience: (note, records) =>
    isOnRequest(note) ? requestAudience(records.get('request', note.parentId)) : null,
  writes: {
    editable: ['text'],
    fixed: ['parentType', 'parentId', 'callOutcome'],
    mayCreate: anyone,
    mayEdit: (actor, note) => note.authorId === actor.id,
    mayDelete: leadOr('authorId'),
    outlivesAccess: true,
    imposed: (actor) => ({ authorId: actor.id }),
    prepare: (change, deed) =>
      change.set?.parentType === 'customer' ? pointAtSurvivor(change, deed, 'parentId') : change,
    settle(note, { before, lost, deed }) {
      if (!before || (lost.text ?? note.text) === before.text) return note;
      if (note.revisions.length >= MAX_CORRECTIONS) {
        throw new Refusal('invalid', 'This note has too many corrections. Add a new one', 'text');
      }
      const kept = lost.text
        ? { text: lost.text, at: deed.at }
        : { text: before.text, at: before.editedAt ?? before.createdAt };
      return {
        ...note,
        editedAt: lost.text ? note.editedAt : deed.at,
        revisions: sortBy([...note.revisions, kept], 'at'),
      };
    },
  },
};
