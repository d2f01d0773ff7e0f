import { GUTTER, RADIUS } from '@/theme/metrics';
import { themedStyles } from '@/theme/useTheme';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { FieldScroll } from './FieldScroll';
import { Column } from './layout';
import { Logo } from './Logo';
import { ScreenTitle } from './ScreenTitle';
import { StreetScene } from './StreetScene';
import { Text } from './Text';

/** A centred column for the screens that stand outside a team. */
export function WelcomeFrame({
  title,
  subtitle,
  children,
}: {
  title: string;
  subtitle: string;
  children?: ReactNode;
}) {
  const styles = useStyles();
  return (
    <SafeAreaView role="main" style={styles.page}>
      <View style={[styles.circle, styles.upperCircle]} />
      <View style={[styles.circle, styles.lowerCircle]} />
      <FieldScroll keyboardShouldPersistTaps="handled" contentContainerStyle={styles.scroll}>
        <Column gap={GUTTER} style={styles.column}>
          <Column gap={8} style={styles.head}>
            <Logo />
            <StreetScene />
            <ScreenTitle title={title} variant="banner" style={styles.centred} />
            <Text ink="supporting" style={styles.centred}>
              {subtitle}
            </Text>
          </Column>
          {children}
        </Column>
      </FieldScroll>
    </SafeAreaView>
  );
}

const useStyles = themedStyles((theme) => ({
  page: { flex: 1, overflow: 'hidden', backgroundColor: theme.bar },
  circle: { position: 'absolute', borderRadius: RADIUS.round, opacity: 0.55 },
  upperCircle: {
    top: -150,
    right: -120,
    width: 320,
    height: 320,
    backgroundColor: theme.tones.green.wash,
  },
  lowerCircle: {
    bottom: -190,
    left: -150,
    width: 340,
    height: 340,
    backgroundColor: theme.tones.blue.wash,
  },
  scroll: { flexGrow: 1, justifyContent: 'center', padding: 24 },
  column: { width: '100%', maxWidth: 400, alignSelf: 'center' },
  head: { alignItems: 'center' },
  centred: { textAlign: 'center' },
}));
