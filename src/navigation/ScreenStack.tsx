import { BottomClearance, PageScroll } from '@/components/Screen';
import { Skeleton } from '@/components/Skeleton';
import { useIsWide } from '@/hooks/useIsWide';
import { useHasOnlyHome } from '@/sync/hooks';
import { PausableRecords } from '@/sync/PausableRecords';
import { Stack } from 'expo-router';
import { useNavigationState } from 'expo-router/react-navigation';
import { memo, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useBottomBarHeight } from './BottomBar';
import { isFormPath, isTabPath } from './destinations';
import { BrokenScreen } from './ErrorScreen';

const SCREENS_KEPT = 3;

// A browser gives a covered card no size, and its list would lose its place and its row heights.
const PRESENTATION = Platform.OS === 'web' ? 'transparentModal' : 'card';

const pathOf = (routeName: string) => `/${routeName.replace(/\/?index$/, '')}`;

export const ScreenStack = memo(function ScreenStack() {
  return (
    <Stack
      screenOptions={({ route }) => ({
        headerShown: false,
        presentation: PRESENTATION,
        animation: isTabPath(pathOf(route.name)) ? 'none' : 'default',
        gestureEnabled: !isTabPath(pathOf(route.name)),
        // From iOS 26 a swipe anywhere goes back, which would take it from the inbox's cards.
        fullScreenGestureEnabled: false,
      })}
      unstable_screenErrorBoundary={BrokenScreen}
      screenLayout={({ route, children }) => (
        <StackedScreen route={route}>{children}</StackedScreen>
      )}
    />
  );
});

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
  const mustWait = useHasOnlyHome() && pathOf(route.name) !== '/';
  const depth = useNavigationState(({ routes }) =>
    Math.min(
      SCREENS_KEPT,
      [...routes].reverse().findIndex(({ key }) => key === route.key),
    ),
  );
  if (depth === SCREENS_KEPT && !isForm) return null;
  return (
    <View style={[styles.screen, depth > 0 && styles.covered]}>
      <BottomClearance value={isWide || isForm ? 0 : barHeight}>
        {mustWait ? (
          <PageScroll>
            <Skeleton />
          </PageScroll>
        ) : (
          <PausableRecords paused={depth > 0}>{children}</PausableRecords>
        )}
      </BottomClearance>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  covered: Platform.OS === 'web' ? { visibility: 'hidden' } : {},
});
