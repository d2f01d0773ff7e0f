import { LeadsOnly } from '@/navigation/LeadsOnly';
import { WithRecordToEdit } from '@/navigation/WithRecordToEdit';
import { QuestionSetForm } from '../form/QuestionSetForm';

export function EditQuestionSetScreen() {
  return (
    <LeadsOnly title="Question sets">
      <WithRecordToEdit type="questionSet" listPath="/question-sets">
        {(set) => <QuestionSetForm set={set} />}
      </WithRecordToEdit>
    </LeadsOnly>
  );
}
