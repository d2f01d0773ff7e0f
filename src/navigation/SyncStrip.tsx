import { Icon, type IconName } from '@/components/Icon';
import { Column, Inline } from '@/components/layout';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import { RefusedStrip } from '@/features/changes/components/RefusedStrip';
import { useSyncState } from '@/sync/hooks';
import { GUTTER } from '@/theme/metrics';
import { themedStyles } from '@/theme/useTheme';

/** Across the top of every screen, whenever sync has something to say. */
export function SyncStrip() {
  return (
    <>
      <ConnectionStrip />
      <RefusedStrip />
    </>
  );
}

function ConnectionStrip() {
  const styles = useStyles();
  const [unreachable, storageFailed, progress] = useSyncState(
    (state) => [state.unreachable, state.storageFailed, state.progress] as const,
  );

  if (storageFailed)
    return (
      <Warning icon="warning" text="Storage is full — free some space to keep working offline" />
    );
  if (unreachable) return <Warning icon="cloud-offline" text="Offline — changes will sync" />;
  if (!progress) return null;
  const share = progress.received / progress.total;
  return (
    <Inline style={styles.strip}>
      <Text variant="label" ink="supporting">
        Fetching your team’s records
      </Text>
      <Column grow>
        <ProgressBar label="First sync" share={share} />
      </Column>
    </Inline>
  );
}

function Warning({ icon, text }: { icon: IconName; text: string }) {
  const styles = useStyles();
  return (
    <Inline role="status" aria-live="polite" style={[styles.strip, styles.warning]}>
      <Icon name={icon} size={14} ink="onWarningStrip" />
      <Text variant="label" ink="onWarningStrip">
        {text}
      </Text>
    </Inline>
  );
}

const useStyles = themedStyles((theme) => ({
  strip: {
    justifyContent: 'center',
    paddingHorizontal: GUTTER,
    paddingVertical: 6,
    backgroundColor: theme.inset,
  },
  warning: { backgroundColor: theme.warningStrip },
}));
