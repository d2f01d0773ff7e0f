import { Column, Inline } from '@/components/layout';
import { Text } from '@/components/Text';
import { TOUCH } from '@/theme/metrics';
import { describePrice, describeProperty } from '@domain/listings/describeListing';
import type { Listing } from '@domain/records/listing';
import { StyleSheet } from 'react-native';
import { ListingStatusChip } from './ListingStatusChip';

export function PriceLine({ listing, large }: { listing: Listing; large?: boolean }) {
  const property = describeProperty(listing);
  return (
    <Inline wrap style={styles.line}>
      <Column gap={0} style={styles.words}>
        <Text variant={large ? 'title' : 'heading'} ink="green">
          {describePrice(listing)}
        </Text>
        {property !== '' && (
          <Text variant={large ? 'body' : 'secondary'} ink="supporting">
            {property}
          </Text>
        )}
      </Column>
      <ListingStatusChip listing={listing} />
    </Inline>
  );
}

const styles = StyleSheet.create({
  line: { minHeight: TOUCH, marginTop: 4 },
  words: { flexGrow: 1, flexShrink: 1 },
});
