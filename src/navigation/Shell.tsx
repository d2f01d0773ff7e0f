import { AlertListener } from '@/features/alerts/components/AlertListener';
import { columnSummariesOf } from '@/features/board/boardColumns';
import { ledgersOf } from '@/features/performance/ledgers';
import { useSearchShortcut } from '@/features/search/hooks/useSearchShortcut';
import { useRoleNews } from '@/features/team/hooks/useRoleNews';
import { useIsWide } from '@/hooks/useIsWide';
import { useWorkAhead } from '@/hooks/useWorkAhead';
import { useEarlyIndexes } from '@/sync/useEarlyIndexes';
import { themedStyles } from '@/theme/useTheme';
import { usePathname } from 'expo-router';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { BottomBar } from './BottomBar';
import { isFormPath } from './destinations';
import { ListPane } from './ListPane';
import { ScreenStack } from './ScreenStack';
import { SideRail } from './SideRail';
import { SyncStrip } from './SyncStrip';

// On a phone, screens scroll on under the bottom bar and the home bar.
const EDGES_ABOVE_BAR = ['top', 'left', 'right'] as const;

export function Shell() {
  const styles = useStyles();
  const isWide = useIsWide();
  const pathname = usePathname();
  useRoleNews();
  useSearchShortcut();
  useEarlyIndexes();
  useWorkAhead(ledgersOf);
  useWorkAhead(columnSummariesOf);
  return (
    <SafeAreaView edges={isWide ? undefined : EDGES_ABOVE_BAR} style={styles.window}>
      <SyncStrip />
      {/* Before the screen, as a keyboard would never get past an endless list. */}
      {!isWide && !isFormPath(pathname) && <BottomBar />}
      <View style={styles.columns}>
        {isWide && <SideRail />}
        <View role="main" style={styles.columns}>
          {isWide && <ListPane />}
          <View style={styles.screens}>
            <ScreenStack />
          </View>
        </View>
      </View>
      <AlertListener />
    </SafeAreaView>
  );
}

const useStyles = themedStyles((theme) => ({
  window: { flex: 1, backgroundColor: theme.bar },
  columns: { flex: 1, flexDirection: 'row' },
  screens: { flex: 1 },
}));
