import { Button } from '@/components/Button';
import { SingleChoice } from '@/components/Chip';
import { Column, Inline } from '@/components/layout';
import { Text } from '@/components/Text';
import { formatAnswer } from '@domain/questions/formatAnswer';
import type { Answer } from '@domain/records/answer';
import type { Question } from '@domain/records/questionSet';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { choicesFor } from '../askedQuestions';
import { AnswerBox } from './AnswerBox';
import { AnswerCredit } from './AnswerCredit';

interface Props {
  question: Question;
  answer: Answer | undefined;
  isRemoved: boolean;
  onAnswer(value: string): Promise<void>;
}

export function QuestionEntry(props: Props) {
  const { question, answer, isRemoved, onAnswer } = props;
  const roomForClear = 52 * useWindowDimensions().fontScale;
  const isReworded = answer && answer.questionText !== question.text;
  return (
    <Column gap={6} role="article" aria-label={question.text} style={styles.entry}>
      <Inline>
        <Text variant="item" style={[styles.question, { paddingRight: roomForClear }]}>
          {question.text}
        </Text>
        {answer && !isRemoved && (
          <Button variant="quiet" label="Clear" onPress={() => onAnswer('')} style={styles.clear} />
        )}
      </Inline>
      <AnswerInput {...props} />
      {/* Its room is kept, so that the next question does not move from under a thumb. */}
      <Column style={styles.credit}>
        {answer && (
          <AnswerCredit
            answer={answer}
            remark={
              isRemoved ? 'no longer asked' : isReworded && `asked as “${answer.questionText}”`
            }
          />
        )}
      </Column>
    </Column>
  );
}

function AnswerInput({ question, answer, isRemoved, onAnswer }: Props) {
  const value = answer?.value ?? '';
  if (isRemoved) return <Text selectable>{formatAnswer(question.type, value)}</Text>;
  if (question.type === 'text' || question.type === 'number')
    return <AnswerBox question={question} value={value} onAnswer={onAnswer} />;
  return (
    <SingleChoice
      label={question.text}
      options={choicesFor(question, answer ? [answer] : [])}
      value={value}
      onChange={(chosen) => chosen !== value && onAnswer(chosen)}
    />
  );
}

const styles = StyleSheet.create({
  entry: { paddingTop: 12, paddingBottom: 8 },
  question: { flex: 1 },
  clear: { position: 'absolute', right: -8, top: -12 },
  credit: { minHeight: 17 },
});
