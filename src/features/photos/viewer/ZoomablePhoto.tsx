import { Text } from '@/components/Text';
import { GUTTER } from '@/theme/metrics';
import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { usePhotoAddress } from '../hooks/usePhotoAddress';
import { useZoom, type Swipes } from './useZoom';

export function ZoomablePhoto({
  id,
  label,
  ...swipes
}: Swipes & { id: string | undefined; label: string }) {
  const full = usePhotoAddress(id, 'full');
  const thumb = usePhotoAddress(id, 'thumb');
  const uri = full.uri ?? thumb.uri;
  const { gesture, zoomStyle } = useZoom(swipes);
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.stage}>
        {uri !== undefined && (
          <Animated.View style={[StyleSheet.absoluteFill, zoomStyle]}>
            <Image
              source={{ uri }}
              contentFit="contain"
              cachePolicy="none"
              allowDownscaling={false}
              accessible
              accessibilityLabel={label}
              draggable={false}
              style={StyleSheet.absoluteFill}
            />
          </Animated.View>
        )}
        {full.isMissing && thumb.isMissing && (
          <Text ink="supporting">This photo has not reached this device yet.</Text>
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  stage: {
    flex: 1,
    padding: GUTTER,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
});
