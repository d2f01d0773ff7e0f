import { Card } from '@/components/Card';
import { BarList } from '@/components/charts/BarList';
import { RingChart } from '@/components/charts/RingChart';
import { Facts } from '@/components/Facts';
import { openListSheet } from '@/components/list/openListSheet';
import { ShowMore } from '@/components/ShowMore';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { RequestRow } from '@/features/requests/components/RequestRow';
import { RADIUS, TOUCH } from '@/theme/metrics';
import { themedStyles } from '@/theme/useTheme';
import { formatPart, medianOf } from '@/utils/figures';
import type { Question } from '@domain/records/questionSet';
import { countOf } from '@domain/text/plural';
import { formatNumber, rangeOf, spreadOf, type Reply } from '../analyseAnswers';

interface Props {
  question: Question;
  answers: readonly Reply[];
}

export function QuestionChart({ isRemoved, ...asked }: Props & { isRemoved: boolean }) {
  const { question, answers } = asked;
  return (
    <Card title={question.text} style={useStyles().card}>
      <Text variant="secondary" ink="supporting">
        {`${countOf(answers.length, 'answer')}${isRemoved ? ' · no longer asked' : ''}`}
      </Text>
      {answers.length > 0 && <Spread {...asked} />}
    </Card>
  );
}

function Spread({ question, answers }: Props) {
  const styles = useStyles();
  const bars = spreadOf(question, answers).map(({ label, items }) => ({
    label,
    value: items.length,
    text: formatPart(items.length, answers.length),
    onPress: () =>
      openListSheet({
        title: question.text,
        summary: `${question.type === 'text' ? 'This answer' : label}: ${countOf(items.length, 'request')}`,
        items,
        renderRow: ({ request }) => <RequestRow request={request} />,
      }),
  }));

  if (question.type === 'yes_no') return <RingChart slices={bars} caption="answered" />;
  if (question.type === 'text') {
    return (
      <ShowMore items={bars} step={5}>
        {({ label, value, onPress }) => (
          <Touchable key={label} onPress={onPress} style={styles.quote}>
            <Text>{label}</Text>
            {value > 1 && (
              <Text variant="item" style={styles.count}>{`× ${value.toLocaleString()}`}</Text>
            )}
          </Touchable>
        )}
      </ShowMore>
    );
  }
  const median =
    question.type === 'number' ? medianOf(answers.map(({ value }) => Number(value))) : null;
  return (
    <>
      {median !== null && (
        <Facts
          facts={[
            ['Median', formatNumber(median)],
            ['Range', rangeOf(answers).label],
          ]}
        />
      )}
      <BarList bars={bars} whole={answers.length} />
    </>
  );
}

const useStyles = themedStyles((theme) => ({
  card: { flexGrow: 1, gap: 8 },
  quote: {
    minHeight: TOUCH,
    padding: 12,
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: 8,
    borderRadius: RADIUS.inset,
    backgroundColor: theme.inset,
  },
  count: { flexShrink: 0 },
}));
