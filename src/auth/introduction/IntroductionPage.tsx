import { Icon } from '@/components/Icon';
import { Column, Columns, Inline } from '@/components/layout';
import { Text } from '@/components/Text';
import { GAP, RADIUS } from '@/theme/metrics';
import { themedStyles } from '@/theme/useTheme';
import { ScrollView, View } from 'react-native';
import { Miniature } from './Miniature';
import type { PageContent } from './pages';

export function IntroductionPage({
  title,
  text,
  points,
  scene,
  width,
  isShown,
}: PageContent & { width: number; isShown: boolean }) {
  const styles = useStyles();
  return (
    <View aria-hidden={!isShown} style={{ width }}>
      <ScrollView contentContainerStyle={styles.content}>
        <Miniature {...scene} />
        <Column gap={8}>
          <Text variant="title" level={1} style={[styles.centred, styles.headline]}>
            {title}
          </Text>
          <Text ink="supporting" style={styles.centred}>
            {text}
          </Text>
        </Column>
        <Columns minWidth={130} gap={8}>
          {points.map((point) => (
            <Inline key={point} gap={6} style={styles.point}>
              <Icon name="checkmark-circle" size={16} ink="green" />
              <Text variant="label">{point}</Text>
            </Inline>
          ))}
        </Columns>
      </ScrollView>
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 440,
    alignSelf: 'center',
    justifyContent: 'center',
    paddingHorizontal: 24,
    paddingVertical: 8,
    gap: 20,
  },
  centred: { textAlign: 'center' },
  headline: { fontSize: 24, lineHeight: 30 },
  point: {
    flexGrow: 1,
    paddingLeft: GAP,
    paddingRight: 6,
    paddingVertical: 10,
    borderRadius: RADIUS.round,
    borderWidth: 1,
    borderColor: theme.hairline,
    backgroundColor: theme.card,
  },
}));
