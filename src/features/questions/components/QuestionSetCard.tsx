import { Button } from '@/components/Button';
import { PressableCard } from '@/components/Card';
import { IconBadge } from '@/components/IconBadge';
import { Column, Inline } from '@/components/layout';
import { Text } from '@/components/Text';
import { WaitingMark } from '@/sync/WaitingMark';
import type { QuestionSet } from '@domain/records/questionSet';
import { countOf } from '@domain/text/plural';
import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { QuestionSetActions } from './QuestionSetActions';

const PREVIEWED = 3;

export function QuestionSetCard({ set }: { set: QuestionSet }) {
  const { id, name, questions } = set;
  const open = () => router.push(`/question-sets/${id}`);
  return (
    <PressableCard aria-label={name} onPress={open} style={styles.fill}>
      <Inline>
        <IconBadge icon="help-circle" tone="teal" size={40} />
        <Column gap={1} grow>
          <Text variant="section" level={2} numberOfLines={2}>
            {name}
          </Text>
          <Text variant="secondary" ink="supporting">
            {countOf(questions.length, 'question')}
          </Text>
        </Column>
        <WaitingMark recordId={id} />
        <QuestionSetActions set={set} />
      </Inline>
      <Column gap={4} style={styles.fill}>
        {questions.slice(0, PREVIEWED).map((question, index) => (
          <Text
            key={question.id}
            ink="supporting"
            numberOfLines={1}
          >{`${index + 1}. ${question.text}`}</Text>
        ))}
      </Column>
      <Button variant="outlined" icon="pie-chart" label="See the answers" onPress={open} />
    </PressableCard>
  );
}

const styles = StyleSheet.create({ fill: { flexGrow: 1 } });
