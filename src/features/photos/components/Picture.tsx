import { Icon, type IconName } from '@/components/Icon';
import { themedStyles } from '@/theme/useTheme';
import { Image } from 'expo-image';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { usePhotoAddress } from '../hooks/usePhotoAddress';

interface Props extends ViewProps {
  photoId: string | undefined;
  /** Shown where there is no picture. */
  icon?: IconName;
}

/** A thumbnail that fills its box. Decoration only: whatever holds it carries the label. */
export function Picture({ photoId, icon = 'image', style, children }: Props) {
  const { uri, isMissing } = usePhotoAddress(photoId, 'thumb');
  return (
    <View style={[useStyles().box, style]}>
      {(isMissing || !photoId) && <Icon name={icon} size={26} ink="faint" />}
      {uri !== undefined && (
        <Image
          source={{ uri }}
          recyclingKey={photoId}
          cachePolicy="memory"
          accessibilityLabel=""
          draggable={false}
          style={StyleSheet.absoluteFill}
        />
      )}
      {children}
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  box: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: theme.inset,
  },
}));
