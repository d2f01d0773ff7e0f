import type { Photo } from '../records/image';
import { edits } from '../sync/edits';

export function moved<Item>(items: readonly Item[], from: number, to: number) {
  const result = [...items];
  result.splice(to, 0, ...result.splice(from, 1));
  return result;
}

/** Edits one photo where it can, so that two people who reorder at once both succeed. */
export function movePhoto(photos: readonly Photo[], from: number, to: number) {
  const order = moved(photos, from, to);
  const [earlier, photo, later] = [order[to - 1], order[to], order[to + 1]];
  if (!photo || from === to) return [];
  const low = earlier?.position ?? (later?.position ?? 0) - 2;
  const high = later?.position ?? low + 2;
  const position = (low + high) / 2;
  // Photos that two devices added at once can share a position, with no room between them.
  return low < position && position < high
    ? [edits.update('image', photo.id, { position })]
    : order.map(({ id }, index) => edits.update('image', id, { position: index }));
}
