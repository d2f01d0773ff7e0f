import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { Icon } from '@/components/Icon';
import { Row, Rows } from '@/components/Row';
import { useLinked, useMe, useSave } from '@/sync/hooks';
import { isLead } from '@domain/access';
import type { CustomerRequest } from '@domain/records/request';
import { edits } from '@domain/sync/edits';
import { countOf } from '@domain/text/plural';
import { router } from 'expo-router';
import groupBy from 'lodash/groupBy.js';
import { isGiven } from '../askedQuestions';
import { useQuestionSets } from '../hooks/useQuestionSets';
import { AppliedSetCard } from './AppliedSetCard';

/** A request's Q&A tab. A set that has answers shows even if it was taken off or deleted. */
export function QuestionsPanel({ request }: { request: CustomerRequest }) {
  const save = useSave();
  const sets = useQuestionSets();
  const answers = groupBy(
    useLinked('answer', 'requestId', request.id).filter(isGiven),
    'questionSetId',
  );
  const shownIds = [...new Set([...request.questionSetIds, ...Object.keys(answers)])].filter(
    (id) => answers[id] ?? sets.some((set) => set.id === id),
  );
  const offered = sets.filter(({ id }) => !shownIds.includes(id));
  if (shownIds.length + offered.length === 0) return <NoSets />;

  return (
    <>
      {shownIds.map((id) => (
        <AppliedSetCard
          key={id}
          requestId={request.id}
          questionSetId={id}
          answers={answers[id] ?? []}
        />
      ))}
      {offered.length > 0 && (
        <Card title={shownIds.length > 0 ? 'Apply another set' : 'Apply a question set'}>
          <Rows>
            {offered.map(({ id, name, questions }) => (
              <Row
                key={id}
                icon="help-circle"
                tone="teal"
                title={name}
                detail={countOf(questions.length, 'question')}
                trailing={<Icon name="add-circle" ink="green" size={24} />}
                onPress={() => save(edits.add('request', request.id, { questionSetIds: [id] }))}
              />
            ))}
          </Rows>
        </Card>
      )}
    </>
  );
}

function NoSets() {
  const leads = isLead(useMe());
  return (
    <EmptyState
      icon="help-circle"
      title="No question sets yet"
      hint={
        leads ? 'Write the questions once, and use them on every call.' : 'Ask a lead to add one.'
      }
      action={
        leads && (
          <Button icon="add" label="Add a set" onPress={() => router.push('/question-sets/new')} />
        )
      }
    />
  );
}
