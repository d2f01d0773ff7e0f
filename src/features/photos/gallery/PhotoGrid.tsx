import { RADIUS } from '@/theme/metrics';
import { useTheme } from '@/theme/useTheme';
import clamp from 'lodash/clamp.js';
import { useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { Album } from '../hooks/useAlbum';
import { DraggableTile } from './DraggableTile';
import { PhotoTile } from './PhotoTile';

const SPACE = 8;
const NARROWEST = 150;
const SHAPE = 4 / 3;

interface Props {
  album: Album;
  mayEdit?: boolean;
  /** How many picked files are still being shrunk. */
  preparing?: number;
}

export function PhotoGrid({ album, mayEdit = false, preparing = 0 }: Props) {
  const theme = useTheme();
  const [room, setRoom] = useState(2 * NARROWEST);
  const columns = Math.max(2, Math.floor(room / NARROWEST));
  const cell = [styles.cell, { width: `${Math.floor(10_000 / columns) / 100}%` as const }];

  function drop(from: number, right: number, down: number) {
    const step = room / columns;
    const column = clamp((from % columns) + Math.round(right / step), 0, columns - 1);
    const row = Math.max(0, Math.floor(from / columns) + Math.round((down * SHAPE) / step));
    return album.move(from, Math.min(row * columns + column, album.ids.length - 1));
  }

  return (
    <View
      role="list"
      aria-label="Photos"
      onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.width)}
      style={styles.grid}
    >
      {album.ids.map((id, index) => (
        <DraggableTile
          key={id}
          enabled={mayEdit}
          onDrop={(right, down) => drop(index, right, down)}
          style={cell}
        >
          {(wasDragged) => <PhotoTile {...{ album, id, index, mayEdit, wasDragged }} />}
        </DraggableTile>
      ))}
      {Array.from({ length: preparing }, (_, index) => (
        <View key={index} role="listitem" style={cell}>
          <ActivityIndicator
            aria-label="Preparing a photo"
            color={theme.primary}
            style={[styles.preparing, { backgroundColor: theme.inset }]}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACE / 2 },
  cell: { aspectRatio: SHAPE, padding: SPACE / 2 },
  preparing: { flex: 1, borderRadius: RADIUS.inset },
});
