import type { IconName } from '@/components/Icon';
import { Picture } from '@/features/photos/components/Picture';
import { RADIUS } from '@/theme/metrics';
import { StyleSheet } from 'react-native';

export function SmallCover({ imageIds, icon }: { imageIds: string[]; icon: IconName }) {
  return <Picture photoId={imageIds[0]} icon={icon} style={styles.cover} />;
}

const styles = StyleSheet.create({ cover: { width: 56, height: 56, borderRadius: RADIUS.inset } });
