import type { Fact } from '@/components/Facts';
import type { RecordView } from '@/sync/SyncState';
import { REQUEST_FIELD_LABELS as LABELS } from '@domain/labels';
import type { CustomerRequest } from '@domain/records/request';
import { describeBudget, describeNeed } from '@domain/requests/describeRequest';
import { searchText } from '@domain/text/search';
import groupBy from 'lodash/groupBy.js';
import orderBy from 'lodash/orderBy.js';
import sortBy from 'lodash/sortBy.js';
import uniqBy from 'lodash/uniqBy.js';
import { isGiven } from './askedQuestions';

type Bound = 'budgetMin' | 'budgetMax' | 'minRooms' | 'minAreaM2';

/** Folds requests for the same kind of deal, in the same currency, into one need each. */
export function sumUpNeeds(requests: readonly CustomerRequest[]) {
  const alike = groupBy(
    requests,
    ({ side, transactionType, currency }) => `${side} ${transactionType} ${currency}`,
  );
  return Object.entries(alike).map(([key, group]) => ({
    key,
    title: [...new Set(group.map(describeNeed))].join(' · '),
    facts: factsOf(group),
  }));
}

function factsOf(group: CustomerRequest[]): Fact[] {
  const budgeted = group.filter((request) => describeBudget(request));
  function widest(field: Bound) {
    const stated = group.flatMap((request) => request[field] ?? []);
    const isOpenEnded = field.startsWith('budget') && stated.length < budgeted.length;
    if (stated.length === 0 || isOpenEnded) return null;
    return (field === 'budgetMax' ? Math.max : Math.min)(...stated);
  }
  const areas = group
    .flatMap(({ targetArea }) => targetArea?.split(',') ?? [])
    .map((area) => area.trim());
  return [
    [
      'Budget',
      group[0] &&
        describeBudget({
          ...group[0],
          budgetMin: widest('budgetMin'),
          budgetMax: widest('budgetMax'),
        }),
    ],
    ['Areas', uniqBy(areas.filter(Boolean), (area) => searchText(area)).join(', ')],
    [LABELS.minRooms, widest('minRooms')?.toLocaleString()],
    [LABELS.minAreaM2, widest('minAreaM2')?.toLocaleString()],
  ];
}

/** The latest answer to each question on any of these requests, in the order they are asked. */
export function latestAnswers(records: RecordView, requests: readonly CustomerRequest[]) {
  const given = requests
    .flatMap(({ id }) => records.where('answer', 'requestId', id))
    .filter(isGiven);
  const latest = uniqBy(
    orderBy(given, 'answeredAt', 'desc'),
    (answer) => `${answer.questionSetId} ${answer.questionId}`,
  );
  return sortBy(latest, 'questionSetId', ({ questionSetId, questionId }) =>
    records.get('questionSet', questionSetId)?.questions.findIndex(({ id }) => id === questionId),
  );
}
