import { Avatar } from '@/components/Avatar';
import { Icon } from '@/components/Icon';
import { IconBadge } from '@/components/IconBadge';
import { Column, Inline } from '@/components/layout';
import { Text } from '@/components/Text';
import { GAP, RADIUS, SHADOW } from '@/theme/metrics';
import { themedStyles, useTheme } from '@/theme/useTheme';
import { useWindowDimensions, View } from 'react-native';
import type { Scene, SceneCard } from './pages';

const ROOM_FOR_THREE_CARDS = 700;

/** A few of the app's cards, afloat over a disc. It is a picture, so its text keeps one size. */
export function Miniature({ tone, cards }: Scene) {
  const styles = useStyles();
  const { wash } = useTheme().tones[tone];
  const isTall = useWindowDimensions().height >= ROOM_FOR_THREE_CARDS;
  const size = isTall ? 290 : 170;
  return (
    <Column aria-hidden gap={isTall ? GAP : 8} style={[styles.stage, { height: size }]}>
      <View style={[styles.disc, { width: size, height: size, backgroundColor: wash }]} />
      {cards.slice(0, isTall ? 3 : 2).map((card, index) => (
        <Inline key={card.title} gap={10} style={[styles.card, index === 1 && styles.front]}>
          <CardFace {...card} />
        </Inline>
      ))}
    </Column>
  );
}

function CardFace({ title, detail, icon, tag }: SceneCard) {
  const backgroundColor = useTheme().tones[tag.tone].wash;
  return (
    <>
      {icon ? <IconBadge icon={icon} tone={tag.tone} /> : <Avatar name={title} size={36} />}
      <Column gap={0} grow>
        <Text variant="item" numberOfLines={1} allowFontScaling={false}>
          {title}
        </Text>
        <Text variant="secondary" ink="supporting" numberOfLines={1} allowFontScaling={false}>
          {detail}
        </Text>
      </Column>
      <Inline gap={3} style={[useStyles().tag, { backgroundColor }]}>
        <Icon name={tag.icon} size={12} ink={tag.tone} />
        <Text variant="caption" ink={tag.tone} allowFontScaling={false}>
          {tag.label}
        </Text>
      </Inline>
    </>
  );
}

const useStyles = themedStyles((theme) => ({
  stage: { alignItems: 'center', justifyContent: 'center' },
  disc: { position: 'absolute', borderRadius: RADIUS.round },
  card: {
    width: '100%',
    maxWidth: 310,
    padding: GAP,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: theme.hairline,
    backgroundColor: theme.dock,
    boxShadow: SHADOW.card,
    transform: [{ scale: 0.9 }],
  },
  front: { boxShadow: SHADOW.raised, transform: [{ scale: 1.04 }, { rotate: '-2deg' }] },
  tag: { paddingHorizontal: 8, paddingVertical: 4, borderRadius: RADIUS.round },
}));
