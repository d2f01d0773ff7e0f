import { BottomClearance } from '@/components/Screen';
import { useIsWide } from '@/hooks/useIsWide';
import { themedStyles } from '@/theme/useTheme';
import { Stack, usePathname } from 'expo-router';
import { useNavigationState } from 'expo-router/react-navigation';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { BottomBar, useBottomBarHeight } from './BottomBar';
import { isFormPath, isTabPath } from './destinations';
import { ListPane } from './ListPane';
import { SideRail } from './SideRail';
import { SyncStrip } from './SyncStrip';

export function Shell() {
  const styles = useStyles();
  const isWide = useIsWide();
  const pathname = usePathname();
  return (
    <SafeAreaView edges={['top', 'left', 'right']} style={styles.window}>
      <SyncStrip />
      <View style={styles.columns}>
        {isWide && <SideRail />}
        <View role="main" style={styles.columns}>
          {isWide && <ListPane />}
          <View style={styles.screens}>
            <Screens />
          </View>
        </View>
      </View>
      {!isWide && !isFormPath(pathname) && <BottomBar />}
    </SafeAreaView>
  );
}

const pathOf = (routeName: string) => `/${routeName.replace(/\/?index$/, '')}`;

const Screens = memo(function Screens() {
  return (
    <Stack
      screenOptions={({ route }) => ({
        headerShown: false,
        animation: isTabPath(pathOf(route.name)) ? 'none' : 'default',
      })}
      screenLayout={({ route, children }) => (
        <StackedScreen route={route}>{children}</StackedScreen>
      )}
    />
  );
});

const SCREENS_KEPT = 3;

/** Back retraces every step, but only the last few screens, and any open form, stay drawn. */
function StackedScreen({
  route,
  children,
}: {
  route: { key: string; name: string };
  children: ReactNode;
}) {
  const isForm = isFormPath(route.name);
  const isWide = useIsWide();
  const barHeight = useBottomBarHeight();
  const isBuried = useNavigationState(({ routes }) =>
    routes.slice(0, -SCREENS_KEPT).some(({ key }) => key === route.key),
  );
  if (isBuried && !isForm) return null;
  return <BottomClearance value={isWide || isForm ? 0 : barHeight}>{children}</BottomClearance>;
}

const useStyles = themedStyles((theme) => ({
  window: { flex: 1, backgroundColor: theme.bar },
  columns: { flex: 1, flexDirection: 'row' },
  screens: { flex: 1 },
}));
