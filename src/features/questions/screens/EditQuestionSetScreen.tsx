import { LeadsOnly } from '@/navigation/LeadsOnly';
import { WithRecord } from '@/navigation/WithRecord';
import { QuestionSetForm } from '../form/QuestionSetForm';

export function EditQuestionSetScreen() {
  return (
    <LeadsOnly title="Question sets">
      <WithRecord type="questionSet" listPath="/question-sets" evenIfDeleted>
        {(set) => <QuestionSetForm set={set} />}
      </WithRecord>
    </LeadsOnly>
  );
}
