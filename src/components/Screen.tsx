import { CONTENT_WIDTH, GAP, GUTTER } from '@/theme/metrics';
import { themedStyles } from '@/theme/useTheme';
import { router } from 'expo-router';
import { createContext, use, type ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { FieldScroll } from './FieldScroll';
import { IconButton } from './IconButton';
import { Column, Inline } from './layout';
import { ScreenTitle } from './ScreenTitle';
import { Text } from './Text';

/** How much of a screen's foot the floating bottom bar covers. */
export const BottomClearance = createContext(0);

export const useBottomClearance = () => use(BottomClearance) + GUTTER;

/** Goes back or, on a screen opened by its address, to `fallback`. */
export const goBack = (fallback: string) =>
  router.canGoBack() ? router.back() : router.replace(fallback);

interface HeaderProps {
  title: string;
  tabName?: string;
  subtitle?: string;
  /** Shows a Back button, which leads here when there is no screen to go back to. */
  backTo?: string;
  actions?: ReactNode;
}

export function HeaderBar({ children }: { children: ReactNode }) {
  return <Inline style={useStyles().header}>{children}</Inline>;
}

export function Header({ title, tabName, subtitle, backTo, actions }: HeaderProps) {
  return (
    <HeaderBar>
      {backTo !== undefined && (
        <IconButton icon="arrow-back" label="Back" onPress={() => goBack(backTo)} />
      )}
      <Column gap={0} grow>
        <ScreenTitle title={title} tabName={tabName} numberOfLines={1} />
        {subtitle !== undefined && (
          <Text variant="label" ink="supporting" numberOfLines={1} maxFontSizeMultiplier={1.5}>
            {subtitle}
          </Text>
        )}
      </Column>
      {actions}
    </HeaderBar>
  );
}

/** The ground for a screen that scrolls by itself, such as a list. */
export function Page({ children }: { children: ReactNode }) {
  return <View style={useStyles().page}>{children}</View>;
}

export function PageScroll({ children }: { children: ReactNode }) {
  const paddingBottom = useBottomClearance();
  return (
    <FieldScroll
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[useStyles().content, { paddingBottom }]}
    >
      {children}
    </FieldScroll>
  );
}

/** A header over scrolling cards. */
export function Screen({ children, ...header }: HeaderProps & { children: ReactNode }) {
  return (
    <Page>
      <Header {...header} />
      <PageScroll>{children}</PageScroll>
    </Page>
  );
}

/** Wraps the whole window, so that every screen and sheet inside ends above the keyboard. */
export function AboveKeyboard({ children }: { children: ReactNode }) {
  return (
    <KeyboardAvoidingView behavior="padding" style={useStyles().page}>
      {/* Measured afresh in here, so that no room is kept for a home bar that the keyboard hides. */}
      <SafeAreaProvider>{children}</SafeAreaProvider>
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles((theme) => ({
  page: { flex: 1, backgroundColor: theme.page },
  header: {
    minHeight: 64,
    paddingHorizontal: GUTTER,
    paddingVertical: 8,
    borderBottomWidth: 1,
    borderColor: theme.hairline,
    backgroundColor: theme.bar,
  },
  content: {
    width: '100%',
    maxWidth: CONTENT_WIDTH,
    alignSelf: 'center',
    padding: GUTTER,
    gap: GAP,
  },
}));
