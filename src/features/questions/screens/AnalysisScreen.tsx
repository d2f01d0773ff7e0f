import { SingleChoice } from '@/components/Chip';
import { EmptyState } from '@/components/EmptyState';
import { Column, Columns } from '@/components/layout';
import { PeriodChips } from '@/components/period/PeriodChips';
import { formatSpan, type PeriodChoice } from '@/components/period/periods';
import { usePeriod } from '@/components/period/usePeriod';
import { goBack, Screen } from '@/components/Screen';
import { Skeleton } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { LeadsOnly } from '@/navigation/LeadsOnly';
import { WithRecord } from '@/navigation/WithRecord';
import { useIsFilling, useRecords } from '@/sync/hooks';
import { optionsFrom } from '@/utils/options';
import { TRANSACTION_LABELS } from '@domain/labels';
import type { QuestionSet } from '@domain/records/questionSet';
import { countOf } from '@domain/text/plural';
import { useMemo, useState } from 'react';
import { analyseAnswers } from '../analyseAnswers';
import { QuestionChart } from '../components/QuestionChart';
import { QuestionSetActions } from '../components/QuestionSetActions';

const TRANSACTIONS = optionsFrom<string>({ any: 'Any', ...TRANSACTION_LABELS });

export function AnalysisScreen() {
  return (
    <LeadsOnly title="Question sets">
      <WithRecord type="questionSet" listPath="/question-sets">
        {(set) => <Analysis set={set} />}
      </WithRecord>
    </LeadsOnly>
  );
}

function Analysis({ set }: { set: QuestionSet }) {
  const [choice, setChoice] = useState<PeriodChoice>('quarter');
  const [transaction, setTransaction] = useState('any');
  return (
    <Screen
      title={set.name}
      subtitle={countOf(set.questions.length, 'question')}
      backTo="/question-sets"
      actions={<QuestionSetActions set={set} onDeleted={() => goBack('/question-sets')} />}
    >
      <Column gap={0}>
        <PeriodChips value={choice} onChange={setChoice} />
        <SingleChoice
          label="Transaction type"
          options={TRANSACTIONS}
          value={transaction}
          onChange={setTransaction}
        />
      </Column>
      {useIsFilling() ? (
        <Skeleton />
      ) : (
        <Charts
          set={set}
          choice={choice}
          transaction={transaction === 'any' ? null : transaction}
        />
      )}
    </Screen>
  );
}

function Charts({
  set,
  choice,
  transaction,
}: {
  set: QuestionSet;
  choice: PeriodChoice;
  transaction: string | null;
}) {
  const records = useRecords();
  const period = usePeriod(choice);
  const { requestCount, questions } = useMemo(
    () => analyseAnswers(records, set, period, transaction),
    [records, set, period, transaction],
  );
  if (requestCount === 0) {
    return (
      <EmptyState
        icon="pie-chart"
        title="No answers in this period"
        hint="Choose a longer one or another type, or ask these questions from a request’s Q&A tab."
      />
    );
  }
  return (
    <>
      <Text
        variant="secondary"
        ink="supporting"
      >{`${formatSpan(period)}: answers on ${countOf(requestCount, 'request')}`}</Text>
      <Columns minWidth={340}>
        {questions.map((asked) => (
          <QuestionChart key={`${asked.question.id} ${asked.question.type}`} {...asked} />
        ))}
      </Columns>
    </>
  );
}
