import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { haptics } from '@/services/haptics';
import { useSyncState } from '@/sync/hooks';
import { GUTTER, TOUCH } from '@/theme/metrics';
import { themedStyles } from '@/theme/useTheme';
import { countOf } from '@domain/text/plural';
import { router, usePathname } from 'expo-router';
import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { countRefused, SYNC_PATH } from '../syncStatus';

/** Says that something shown as saved was taken back. Unlike a toast, it stays until dealt with. */
export function RefusedStrip() {
  const styles = useStyles();
  const count = useSyncState(countRefused);
  const reason = useSyncState(
    ({ queue }) => queue.find(({ refusal }) => refusal)?.refusal?.message,
  );

  useEffect(() => {
    if (!reason) return;
    haptics.warning();
    AccessibilityInfo.announceForAccessibility(`Not saved: ${reason}`);
  }, [reason]);

  if (usePathname() === SYNC_PATH || count === 0) return null;
  return (
    <View role="alert">
      <Touchable onPress={() => router.navigate(SYNC_PATH)} style={styles.strip}>
        <Icon name="alert-circle" ink="red" />
        <View style={styles.words}>
          <Text variant="chip" ink="red">{`${countOf(count, 'change')} not saved`}</Text>
          <Text variant="secondary" numberOfLines={1}>
            {reason}
          </Text>
        </View>
        <Text variant="item" ink="red" style={styles.action}>
          Review
        </Text>
      </Touchable>
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  strip: {
    minHeight: TOUCH,
    paddingHorizontal: GUTTER,
    paddingVertical: 4,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 10,
    backgroundColor: theme.tones.red.wash,
  },
  words: { flex: 1, maxWidth: 420 },
  action: { flexShrink: 0 },
}));
