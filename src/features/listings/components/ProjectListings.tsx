import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Inline } from '@/components/layout';
import { pickOption } from '@/components/pickOption';
import { ShowMore } from '@/components/ShowMore';
import { Text } from '@/components/Text';
import { useList, useMe, useSave } from '@/sync/hooks';
import { leadOr } from '@domain/access';
import type { Listing } from '@domain/records/listing';
import { edits } from '@domain/sync/edits';
import { router } from 'expo-router';
import { View } from 'react-native';
import { listingOption } from '../hooks/useListingOptions';
import { ListingRow } from './ListingRow';

export function ProjectListings({
  projectId,
  listings,
}: {
  projectId: string;
  listings: Listing[];
}) {
  const me = useMe();
  const save = useSave();
  const loose = useList('listing').filter(
    (listing) => !listing.projectId && leadOr('ownerId')(me, listing),
  );

  async function addExisting() {
    const id = await pickOption({
      title: 'Add to this project',
      options: loose.map(listingOption),
    });
    if (id) await save(edits.update('listing', id, { projectId }));
  }

  return (
    <Card title="Listings">
      <View>
        {listings.length === 0 && (
          <Text ink="supporting">Add the flats, houses or plots that belong here.</Text>
        )}
        <ShowMore items={listings}>
          {(listing) => <ListingRow key={listing.id} listing={listing} />}
        </ShowMore>
      </View>
      <Inline wrap>
        <Button
          variant="outlined"
          icon="add"
          label="New listing"
          onPress={() => router.push(`/listings/new?projectId=${projectId}`)}
        />
        {loose.length > 0 && (
          <Button variant="outlined" icon="link" label="Add existing" onPress={addExisting} />
        )}
      </Inline>
    </Card>
  );
}
