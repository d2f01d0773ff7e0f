import { Button } from '@/components/Button';
import { IconBadge } from '@/components/IconBadge';
import { IconButton } from '@/components/IconButton';
import { Column, Inline } from '@/components/layout';
import { Text } from '@/components/Text';
import { useEraseCustomer } from '@/features/account/hooks/useEraseCustomer';
import { Picture } from '@/features/photos/components/Picture';
import { RECORD_LOOK } from '@/features/records/recordLook';
import { useNow } from '@/hooks/useNow';
import { useMe, useRecord, useSelect } from '@/sync/hooks';
import { useRestore } from '@/sync/useRestore';
import { WaitingMark } from '@/sync/WaitingMark';
import { RADIUS } from '@/theme/metrics';
import { isLead } from '@domain/access';
import { countOf } from '@domain/text/plural';
import { StyleSheet } from 'react-native';
import { daysLeft, describeCompany, type Restorable } from '../restorableRecords';

const FEW_DAYS = 3;

export function RestorableRow({ item }: { item: Restorable }) {
  const { type, id, name, place } = item;
  const restore = useRestore();
  const days = daysLeft(item, useNow());
  const company = useSelect((records) => describeCompany(records, item));
  const erase = useEraseCustomer();
  const erasable = useRecord('customer', isLead(useMe()) && type === 'customer' ? id : null);

  return (
    <Inline role="article" aria-label={name} gap={12}>
      {type === 'image' ? (
        <Picture photoId={id} style={styles.picture} />
      ) : (
        <IconBadge {...RECORD_LOOK[type]} />
      )}
      <Column gap={1} grow>
        <Text variant="item" numberOfLines={2}>
          {name}
        </Text>
        <Text variant="secondary" ink="supporting">
          {company ? `${place}, with ${company}` : place}
        </Text>
        <Inline gap={6}>
          <Text variant="label" ink={days <= FEW_DAYS ? 'red' : 'supporting'}>
            {days > 1 ? `${countOf(days, 'day')} left` : 'Last day'}
          </Text>
          <WaitingMark recordId={id} />
        </Inline>
      </Column>
      {erasable && (
        <IconButton
          icon="trash"
          label="Erase for good"
          variant="plain"
          ink="red"
          onPress={() => erase(erasable)}
        />
      )}
      <Button variant="quiet" label="Restore" onPress={() => restore(type, id)} />
    </Inline>
  );
}

const styles = StyleSheet.create({
  picture: { width: 36, height: 36, borderRadius: RADIUS.inset },
});
