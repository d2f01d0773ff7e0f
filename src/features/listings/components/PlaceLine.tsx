import { Icon } from '@/components/Icon';
import { Inline } from '@/components/layout';
import { Text } from '@/components/Text';

export function PlaceLine({
  place,
  numberOfLines,
}: {
  place: string | null;
  numberOfLines?: number;
}) {
  if (!place) return null;
  return (
    <Inline gap={4}>
      <Icon name="location" size={14} />
      <Text ink="supporting" numberOfLines={numberOfLines} selectable={!numberOfLines}>
        {place}
      </Text>
    </Inline>
  );
}
