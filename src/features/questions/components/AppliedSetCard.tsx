import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Column } from '@/components/layout';
import { ProgressBar } from '@/components/ProgressBar';
import { Rows } from '@/components/Row';
import { Text } from '@/components/Text';
import { useRecord, useSave } from '@/sync/hooks';
import { answerIdFor, type Answer } from '@domain/records/answer';
import type { Question } from '@domain/records/questionSet';
import { edits } from '@domain/sync/edits';
import { withAnswers } from '../askedQuestions';
import { QuestionEntry } from './QuestionEntry';

interface Props {
  requestId: string;
  questionSetId: string;
  answers: readonly Answer[];
}

export function AppliedSetCard({ requestId, questionSetId, answers }: Props) {
  const save = useSave();
  const set = useRecord('questionSet', questionSetId);
  const questions = set && !set.deletedAt ? set.questions : [];
  const asked = withAnswers(questions, answers);
  const done = asked.filter((entry) => !entry.isRemoved && entry.answers.length > 0).length;
  const progress = `${done} of ${questions.length} answered`;

  // Always a create: if the question has an answer by the time it arrives, it edits that one.
  function answer({ id: questionId, text, type }: Question, value: string, id?: string) {
    const subject = { requestId, questionSetId, questionId };
    return save(
      edits.create('answer', id ?? answerIdFor(subject), {
        ...subject,
        questionText: text,
        questionType: type,
        value,
      }),
    );
  }
  const takeOff = () =>
    save(edits.remove('request', requestId, { questionSetIds: [questionSetId] }));

  return (
    <Card
      title={set?.name ?? 'Earlier questions'}
      action={answers.length === 0 && <Button variant="quiet" label="Take off" onPress={takeOff} />}
    >
      {questions.length > 0 && (
        <Column gap={6}>
          <ProgressBar label={progress} share={done / questions.length} />
          <Text variant="secondary" ink="supporting">
            {progress}
          </Text>
        </Column>
      )}
      <Rows>
        {asked.map(({ question, isRemoved, answers: [given] }) => (
          <QuestionEntry
            key={`${question.id} ${question.type}`}
            question={question}
            answer={given}
            isRemoved={isRemoved}
            onAnswer={(value) => answer(question, value, given?.id)}
          />
        ))}
      </Rows>
    </Card>
  );
}
