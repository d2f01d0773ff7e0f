import { Button } from '@/components/Button';
import { Column, Inline } from '@/components/layout';
import { Logo } from '@/components/Logo';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { GUTTER, RADIUS, TOUCH } from '@/theme/metrics';
import { themedStyles } from '@/theme/useTheme';
import { ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { IntroductionPage } from './IntroductionPage';
import { PageDots } from './PageDots';
import { PAGES } from './pages';
import { usePager } from './usePager';

export function IntroductionScreen({ onDone }: { onDone(): unknown }) {
  const styles = useStyles();
  const { scroller, scrollProps, width, current, position, show } = usePager(PAGES.length);
  const isLast = current === PAGES.length - 1;
  useAndroidBack(current > 0, () => show(current - 1));

  return (
    <SafeAreaView style={styles.page}>
      <Inline style={styles.head}>
        <Logo />
        {!isLast && <Button variant="quiet" label="Skip" onPress={onDone} />}
      </Inline>
      <ScrollView ref={scroller} {...scrollProps}>
        {PAGES.map((page, index) => (
          <IntroductionPage key={page.title} {...page} width={width} isShown={index === current} />
        ))}
      </ScrollView>
      <Column gap={GUTTER} style={styles.foot}>
        <PageDots count={PAGES.length} current={current} position={position} />
        <Button
          label={isLast ? 'Get started' : 'Next'}
          onPress={isLast ? onDone : () => show(current + 1)}
          style={styles.next}
        />
      </Column>
    </SafeAreaView>
  );
}

const useStyles = themedStyles((theme) => ({
  page: { flex: 1, backgroundColor: theme.page },
  head: {
    minHeight: TOUCH + 8,
    justifyContent: 'space-between',
    paddingLeft: 24,
    paddingRight: GUTTER,
  },
  foot: {
    width: '100%',
    maxWidth: 440,
    alignSelf: 'center',
    paddingHorizontal: 24,
    paddingTop: 8,
    paddingBottom: GUTTER,
  },
  next: {
    minHeight: 54,
    borderRadius: RADIUS.round,
    boxShadow: `0 6px 16px ${theme.tones.green.hue}59`,
  },
}));
