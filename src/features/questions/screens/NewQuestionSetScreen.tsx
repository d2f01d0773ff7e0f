import { LeadsOnly } from '@/navigation/LeadsOnly';
import { useRecord } from '@/sync/hooks';
import { useLocalSearchParams } from 'expo-router';
import { QuestionSetForm } from '../form/QuestionSetForm';

export function NewQuestionSetScreen() {
  const original = useRecord('questionSet', useLocalSearchParams<{ copyOf?: string }>().copyOf);
  return (
    <LeadsOnly title="Question sets">
      <QuestionSetForm copyOf={original} />
    </LeadsOnly>
  );
}
