import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { PressableCard } from '@/components/Card';
import { Column, Columns, Inline } from '@/components/layout';
import { openSheet } from '@/components/overlays';
import { Pill } from '@/components/Pill';
import { Text } from '@/components/Text';
import { useMemberName } from '@/sync/hooks';
import { CONTENT_WIDTH } from '@/theme/metrics';
import { formatDay } from '@/utils/dates';
import type { LikelyPair } from '@domain/duplicates/findDuplicates';
import type { Customer } from '@domain/records/customer';
import { formatPhone } from '@domain/text/phone';
import { StyleSheet } from 'react-native';
import { CompareSheet } from './CompareSheet';

export function PairCard({ pair }: { pair: LikelyPair }) {
  const { older, newer } = pair;
  const phone = older.phones.find((each) => newer.phones.includes(each));
  const compare = () => openSheet((close) => <CompareSheet pair={pair} onClose={close} />);
  return (
    <PressableCard
      aria-label={`${older.name} and ${newer.name}`}
      onPress={compare}
      style={styles.card}
    >
      <Columns minWidth={240}>
        <Holder customer={older} />
        <Holder customer={newer} />
      </Columns>
      <Inline style={styles.foot}>
        <Inline grow>
          <Pill
            tone="yellow"
            icon={phone ? 'call' : 'mail'}
            label={`Both: ${phone ? formatPhone(phone) : older.email}`}
          />
        </Inline>
        <Button variant="quiet" label="Compare" onPress={compare} />
      </Inline>
    </PressableCard>
  );
}

function Holder({ customer: { name, ownerId, createdAt } }: { customer: Customer }) {
  return (
    <Inline gap={10}>
      <Avatar name={name} size={36} />
      <Column gap={0} grow>
        <Text variant="item" numberOfLines={1}>
          {name}
        </Text>
        <Text variant="secondary" ink="supporting" numberOfLines={1}>
          {useMemberName(ownerId)} · {formatDay(createdAt)}
        </Text>
      </Column>
    </Inline>
  );
}

const styles = StyleSheet.create({
  card: { width: '100%', maxWidth: CONTENT_WIDTH, alignSelf: 'center', gap: 4, paddingBottom: 4 },
  foot: { marginRight: -8 },
});
