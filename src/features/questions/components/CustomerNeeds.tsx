import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { Facts } from '@/components/Facts';
import { Column } from '@/components/layout';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { useSelect } from '@/sync/hooks';
import { formatAnswer } from '@domain/questions/formatAnswer';
import { isOpen, type CustomerRequest } from '@domain/records/request';
import { latestAnswers, sumUpNeeds } from '../sumUpNeeds';
import { AnswerCredit } from './AnswerCredit';

/** What a customer is after, from their requests and what they have answered. */
export function CustomerNeeds({ requests }: { requests: readonly CustomerRequest[] }) {
  const answers = useSelect((records) => latestAnswers(records, requests));
  const open = requests.filter(isOpen);
  if (requests.length === 0) {
    return (
      <EmptyState
        icon="compass"
        title="Nothing known yet"
        hint="Add a request, and what they are after is summed up here."
      />
    );
  }
  return (
    <>
      {open.length === 0 && (
        <Notice
          tone="grey"
          title="No request is open"
          detail="This is what they were after before."
        />
      )}
      {sumUpNeeds(open.length > 0 ? open : requests).map(({ key, title, facts }) => (
        <Card key={key} title={title}>
          {facts.some(([, value]) => value) ? (
            <Facts facts={facts} />
          ) : (
            <Text ink="supporting">No budget or area given yet.</Text>
          )}
        </Card>
      ))}
      <Card title="What they told us">
        {answers.map((answer) => (
          <Column key={answer.id} gap={2}>
            <Text ink="supporting">{answer.questionText}</Text>
            <Text variant="item" selectable>
              {formatAnswer(answer.questionType, answer.value)}
            </Text>
            <AnswerCredit answer={answer} />
          </Column>
        ))}
        {answers.length === 0 && (
          <Text ink="supporting">Answers from a request’s Q&A tab will show here.</Text>
        )}
      </Card>
    </>
  );
}
