import { Pill } from '@/components/Pill';
import { RADIUS } from '@/theme/metrics';
import { themedStyles } from '@/theme/useTheme';
import { useState, type DragEvent } from 'react';
import { View } from 'react-native';
import { OnPhoto } from '../../components/OnPhoto';
import { fromBrowserFiles } from '../fromBrowserFiles';
import type { DropZoneProps } from './types';

export function DropZone({ onDrop, children }: DropZoneProps) {
  const styles = useStyles();
  const [isOver, setOver] = useState(false);

  function follow(event: DragEvent) {
    if (!event.dataTransfer.types.includes('Files')) return;
    event.preventDefault();
    setOver(event.type === 'dragover');
    if (event.type === 'drop') onDrop(fromBrowserFiles(event.dataTransfer.files));
  }

  return (
    <div onDragOver={follow} onDragLeave={follow} onDrop={follow} style={{ position: 'relative' }}>
      {children}
      {isOver && (
        <View style={styles.target}>
          <OnPhoto>
            <Pill tone="green" icon="images" label="Drop to add" />
          </OnPhoto>
        </View>
      )}
    </div>
  );
}

const useStyles = themedStyles((theme) => ({
  target: {
    position: 'absolute',
    inset: -6,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderStyle: 'dashed',
    borderRadius: RADIUS.button,
    borderColor: theme.primary,
    backgroundColor: theme.tones.green.wash,
    pointerEvents: 'none',
  },
}));
