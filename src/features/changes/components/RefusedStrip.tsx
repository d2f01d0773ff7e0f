import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useSyncState } from '@/sync/hooks';
import { GUTTER, TOUCH } from '@/theme/metrics';
import { themedStyles } from '@/theme/useTheme';
import { countOf } from '@domain/text/plural';
import { usePathname } from 'expo-router';
import { reviewChanges, SYNC_PATH, useRefusalAlerts } from '../hooks/useRefusalAlerts';
import { countRefused } from '../syncStatus';

/** Stays until every refused change is dealt with, as a toast is easily missed. */
export function RefusedStrip() {
  const styles = useStyles();
  const count = useSyncState(countRefused);
  useRefusalAlerts();
  if (usePathname() === SYNC_PATH || count === 0) return null;
  return (
    <Touchable onPress={reviewChanges} style={styles.strip}>
      <Icon name="alert-circle" size={16} ink="red" />
      <Text variant="chip" ink="red">{`${countOf(count, 'change')} not saved — review`}</Text>
      <Icon name="chevron-forward" size={14} ink="red" />
    </Touchable>
  );
}

const useStyles = themedStyles((theme) => ({
  strip: {
    minHeight: TOUCH,
    paddingHorizontal: GUTTER,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    backgroundColor: theme.tones.red.wash,
  },
}));
