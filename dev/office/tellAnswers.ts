import type { Question } from '@domain/records/questionSet';
import { edits } from '@domain/sync/edits';
import { SECOND } from '@domain/time';
import { starterSets } from '@server/features/questions/starterSets';
import type { Dice } from '../Dice';
import type { Story } from './Story';

const VALUATION: Question[] = [
  {
    id: 'reason',
    text: 'Why are you moving on?',
    type: 'choice',
    options: ['More space', 'Downsizing', 'Leaving the area', 'It is an investment'],
  },
  { id: 'empty', text: 'Is the property empty?', type: 'yes_no', options: [] },
  { id: 'valuations', text: 'How many valuations have you had?', type: 'number', options: [] },
];

const ESSENTIALS = [
  'A garden',
  'Off-street parking',
  'A quiet street',
  'A room to work from',
  'Under twenty minutes to Temple Meads',
  'No stairs, as their mother stays often',
  'Somewhere dry for two bicycles',
];

/** The lead adds a set for owners, and agents run through a set on some of their first calls. */
export function tellAnswers(story: Story) {
  const { dice, size } = story;
  const { buyer, tenant } = starterSets(story.teamId);
  const valuation = { id: dice.id(), name: 'Valuation call', questions: VALUATION };
  story.tell(
    story.leadId,
    story.start - SECOND,
    edits.create('questionSet', valuation.id, valuation),
  );

  const odds = size.requests > 1000 ? 0.15 : 0.6;
  for (const { id: requestId, assigneeId, side, transactionType, reached } of story.requests) {
    if (!reached.contacted || !dice.chance(odds)) continue;
    const set = side === 'offering' ? valuation : transactionType === 'sale' ? buyer : tenant;
    let at = reached.contacted + SECOND;
    story.tell(assigneeId, at, edits.add('request', requestId, { questionSetIds: [set.id] }));
    for (const question of set.questions.filter(() => dice.chance(0.85))) {
      const answer = {
        requestId,
        questionSetId: set.id,
        questionId: question.id,
        value: replyTo(question, dice),
      };
      at += dice.int(10, 50) * SECOND;
      story.tell(assigneeId, at, edits.create('answer', dice.id(), answer));
    }
  }
}

function replyTo({ id, type, options }: Question, dice: Dice) {
  if (type === 'yes_no') return dice.chance(id === 'finance' ? 0.7 : 0.35) ? 'yes' : 'no';
  if (type === 'choice') return dice.pick(options.slice(0, dice.int(2, options.length)));
  if (type === 'number')
    return String(id === 'deposit' ? 5000 * (dice.int(2, 16) + dice.int(2, 16)) : dice.int(1, 4));
  return dice.pick(ESSENTIALS);
}
