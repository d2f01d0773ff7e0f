import { FormSection } from '@/components/form/FormScreen';
import { Text } from '@/components/Text';
import { Gallery } from '@/features/photos/gallery/Gallery';
import type { Album } from '@/features/photos/hooks/useAlbum';

export function PhotosSection({ album, isNew }: { album: Album; isNew: boolean }) {
  return (
    <FormSection title="Photos">
      {!isNew && <Text ink="supporting">Changes to photos are saved at once.</Text>}
      <Gallery album={album} />
    </FormSection>
  );
}
