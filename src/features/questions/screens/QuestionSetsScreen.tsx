import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { Columns } from '@/components/layout';
import { Screen } from '@/components/Screen';
import { LeadsOnly } from '@/navigation/LeadsOnly';
import { countOf } from '@domain/text/plural';
import { router } from 'expo-router';
import { QuestionSetCard } from '../components/QuestionSetCard';
import { useQuestionSets } from '../hooks/useQuestionSets';

const addSet = () => router.push('/question-sets/new');

export function QuestionSetsScreen() {
  const sets = useQuestionSets();
  return (
    <LeadsOnly title="Question sets">
      <Screen
        title="Question sets"
        subtitle={countOf(sets.length, 'set')}
        actions={
          <IconButton icon="add" variant="filled" label="New question set" onPress={addSet} />
        }
      >
        {sets.length > 0 ? (
          <Columns minWidth={310}>
            {sets.map((set) => (
              <QuestionSetCard key={set.id} set={set} />
            ))}
          </Columns>
        ) : (
          <EmptyState
            icon="help-circle"
            title="No question sets yet"
            hint="Write the questions once, and every agent can run through them on a call."
            action={<Button icon="add" label="Add a set" onPress={addSet} />}
          />
        )}
      </Screen>
    </LeadsOnly>
  );
}
