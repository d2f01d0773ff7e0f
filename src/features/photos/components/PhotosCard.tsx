import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import type { PhotoOwner } from '@domain/listings/photos';
import { Gallery } from '../gallery/Gallery';
import { useAlbum } from '../hooks/useAlbum';
import { PhotoGrid } from '../gallery/PhotoGrid';

export function PhotosCard({
  type,
  id,
  mayEdit,
}: {
  type: PhotoOwner;
  id: string;
  mayEdit: boolean;
}) {
  const album = useAlbum(type, id);
  return (
    <Card title="Photos">
      {mayEdit ? <Gallery album={album} /> : <PhotoGrid album={album} />}
      {!mayEdit && album.ids.length === 0 && (
        <Text ink="supporting">No photos yet. Its agent or a lead can add some.</Text>
      )}
    </Card>
  );
}
