import { Inline } from '@/components/layout';
import { Text } from '@/components/Text';
import { useMemberName } from '@/sync/hooks';
import { WaitingMark } from '@/sync/WaitingMark';
import { formatDayAndTime } from '@/utils/dates';
import type { Answer } from '@domain/records/answer';

/** Who took an answer down, and when. */
export function AnswerCredit({ answer, remark }: { answer: Answer; remark?: string | false }) {
  const parts = [useMemberName(answer.answeredBy), formatDayAndTime(answer.answeredAt), remark];
  return (
    <Inline gap={6}>
      <Text variant="secondary" ink="supporting">
        {parts.filter(Boolean).join(' · ')}
      </Text>
      <WaitingMark recordId={answer.id} />
    </Inline>
  );
}
