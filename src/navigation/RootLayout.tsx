import { useSessionState } from '@/auth/useSession';
import { AboveKeyboard } from '@/components/Screen';
import { ToastHost } from '@/components/ToastHost';
import { focus } from '@/services/focus';
import { ThemeProvider } from '@/theme/ThemeProvider';
import { useTheme } from '@/theme/useTheme';
import { Slot, SplashScreen, usePathname } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

void SplashScreen.preventAutoHideAsync();

export function RootLayout() {
  const restored = useSessionState((session) => session.restored);
  useEffect(() => {
    if (restored) void SplashScreen.hideAsync();
  }, [restored]);

  return (
    <GestureHandlerRootView>
      <ThemeProvider>
        <ThemedStatusBar />
        <FocusFollower />
        <AboveKeyboard>
          <Slot />
        </AboveKeyboard>
        <ToastHost />
      </ThemeProvider>
    </GestureHandlerRootView>
  );
}

function FocusFollower() {
  const pathname = usePathname();
  useEffect(() => focus.screenChanged(), [pathname]);
  return null;
}

function ThemedStatusBar() {
  return <StatusBar style={useTheme().isDark ? 'light' : 'dark'} />;
}
