import { Column, Inline } from '@/components/layout';
import { Rows } from '@/components/Row';
import { Text } from '@/components/Text';
import { useLinked, useMemberName } from '@/sync/hooks';
import { formatDay } from '@/utils/dates';
import type { LikelyPair } from '@domain/duplicates/findDuplicates';
import type { Customer } from '@domain/records/customer';
import { formatPhone } from '@domain/text/phone';
import { countOf } from '@domain/text/plural';
import { StyleSheet } from 'react-native';

function useFacts(customer: Customer): Record<string, string | null> {
  const requests = useLinked('request', 'customerId', customer.id);
  const notes = useLinked('note', 'parentId', customer.id);
  return {
    Phones: customer.phones.map(formatPhone).join('\n'),
    'E-mail': customer.email,
    Tags: customer.tags.join(', '),
    'Do not contact': customer.doNotContact ? 'Yes' : null,
    Owner: useMemberName(customer.ownerId),
    Added: formatDay(customer.createdAt),
    Activity: `${countOf(requests.length, 'request')}, ${countOf(notes.length, 'note')}`,
  };
}

/** The two side by side. What they agree on is grey, so that the differences stand out. */
export function Comparison({ pair }: { pair: LikelyPair }) {
  const left = useFacts(pair.older);
  const right = useFacts(pair.newer);
  return (
    <Rows>
      {Object.keys(left)
        .filter((caption) => left[caption] || right[caption])
        .map((caption) => (
          <Column key={caption} gap={2} style={styles.fact}>
            <Text variant="overline" ink="faint">
              {caption}
            </Text>
            <Inline style={styles.values}>
              {[left, right].map((facts, side) => (
                <Text
                  key={side}
                  ink={left[caption] === right[caption] ? 'faint' : 'text'}
                  style={styles.value}
                >
                  {facts[caption] || '—'}
                </Text>
              ))}
            </Inline>
          </Column>
        ))}
    </Rows>
  );
}

const styles = StyleSheet.create({
  fact: { paddingVertical: 7 },
  values: { alignItems: 'flex-start' },
  value: { flex: 1, minWidth: 0 },
});
