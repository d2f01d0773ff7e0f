import { randomUUID } from 'node:crypto';
import { edits } from '@domain/sync/edits';
import { MINUTE, toInstant } from '@domain/time';
import { expect, test } from 'vitest';
import { openOffice } from '../support/Person';
import { serverForFile } from '../support/serverForFile';

const server = await serverForFile();
const {
  lead,
  agents: [tom, priya],
} = await openOffice(server, ['Tom', 'Priya']);
const starters = await tom.list('questionSet');

const QUESTIONS = [
  { id: 'pets', text: 'Any pets?', type: 'yes_no' },
  { id: 'rooms', text: 'How many rooms?', type: 'number' },
  { id: 'when', text: 'When?', type: 'choice', options: ['Now', 'Later'] },
];

async function interview() {
  const questionSetId = await lead.create('questionSet', {
    name: 'First call',
    questions: QUESTIONS,
  });
  const requestId = await tom.logRequest();
  const its = async (type) =>
    (await lead.list(type)).filter((record) => record.requestId === requestId);
  const answer = (questionId, value, more = {}) =>
    edits.create('answer', randomUUID(), { requestId, questionSetId, questionId, value, ...more });
  return { questionSetId, its, answer };
}

test('a new team starts with a set for buyers and one for tenants', () => {
  expect(starters.map(({ name }) => name).sort()).toEqual(['Buyer questions', 'Tenant questions']);
});

test('devices that answer one question leave one answer: the latest given', async () => {
  const { its, answer } = await interview();
  const givenAgo = (minutes, value) => ({
    ...answer('rooms', value),
    at: toInstant(Date.now() - minutes * MINUTE),
  });
  await tom.apply(givenAgo(5, '2'));
  await lead.apply(givenAgo(9, '1'));
  expect(await its('answer')).toMatchObject([{ value: '2', answeredBy: tom.id }]);

  const latest = givenAgo(1, '3');
  await lead.apply(latest);
  expect(await priya.push(answer('rooms', '9'))).toMatchObject([{ code: 'not_found' }]);
  expect(await its('answer')).toMatchObject([
    { value: '3', answeredBy: lead.id, answeredAt: latest.at },
  ]);
  const told = (await its('historyEvent')).filter(({ kind }) => kind === 'answer');
  expect(told.map(({ payload }) => payload.value).sort()).toEqual(['1', '2', '3']);
});

test('answers and sets that make no sense are refused', async () => {
  const { answer } = await interview();
  const set = (...questions) =>
    edits.create('questionSet', randomUUID(), { name: 'Odd', questions });
  const results = await lead.push(
    answer('pets', 'maybe'),
    answer('rooms', 'three'),
    answer('when', 'Never'),
    answer('unasked', 'yes'),
    set(QUESTIONS[0], QUESTIONS[0]),
    set({ ...QUESTIONS[2], options: ['Now', 'Now'] }),
  );
  expect(results.map(({ message }) => message)).toEqual([
    'Answer yes or no',
    'Enter a number',
    'Choose one of the options',
    'This question is no longer asked',
    'Each question needs its own id',
    'Give at least two options',
  ]);
});

test('an answer keeps its question as it was asked, even if it arrives after the removal', async () => {
  const { questionSetId, its, answer } = await interview();
  await tom.apply(answer('pets', 'Yes'));
  await lead.apply(
    edits.update('questionSet', questionSetId, {
      questions: [{ ...QUESTIONS[0], text: 'A dog?' }],
    }),
  );
  await tom.apply(answer('when', 'Now', { questionText: 'When?', questionType: 'choice' }));
  const read = (await its('answer')).map(({ questionText, value }) => `${questionText} ${value}`);
  expect(read.sort()).toEqual(['Any pets? yes', 'When? Now']);
});

test('an edit leaves a deleted answer deleted, but the question can be answered anew', async () => {
  const { its, answer } = await interview();
  const first = answer('rooms', '1');
  await tom.apply(first, edits.delete('answer', first.recordId));
  await tom.apply(edits.update('answer', first.recordId, { value: '2', deletedAt: null }));
  expect(await its('answer')).toMatchObject([{ value: '2', deletedAt: expect.any(String) }]);
  await tom.apply(answer('rooms', '3'));
  expect(await its('answer')).toMatchObject([{ value: '3', deletedAt: null }]);
});
