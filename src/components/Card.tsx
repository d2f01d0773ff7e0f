import { GAP, GUTTER, RADIUS, SHADOW } from '@/theme/metrics';
import { themedStyles } from '@/theme/useTheme';
import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { Inline } from './layout';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends ViewProps {
  title?: string;
  /** Stands opposite the title. */
  action?: ReactNode;
}

export function Card({ title, action, style, children, ...rest }: Props) {
  const styles = useStyles();
  return (
    <View
      role={title ? 'region' : undefined}
      aria-label={title}
      {...rest}
      style={[styles.card, style]}
    >
      {title !== undefined && (
        <Inline style={styles.head}>
          <Text variant="section" level={2}>
            {title}
          </Text>
          <View style={styles.action}>{action}</View>
        </Inline>
      )}
      {children}
    </View>
  );
}

/**
 * A card that opens on a tap anywhere. As it may hold buttons, it is no control itself: keyboards
 * and screen readers use the `CardTitle` inside it.
 */
export function PressableCard({
  highlighted,
  style,
  ...rest
}: TouchableProps & { highlighted?: boolean }) {
  const styles = useStyles();
  return (
    <Touchable
      role="article"
      accessible={false}
      tabIndex={-1}
      {...rest}
      style={[styles.card, highlighted && styles.highlighted, style]}
    />
  );
}

export function CardTitle({
  title,
  variant = 'item',
  ...touch
}: Omit<TouchableProps, 'style'> & { title: string; variant?: 'item' | 'button' }) {
  return (
    <Touchable {...touch} style={useStyles().title}>
      <Text variant={variant} numberOfLines={1}>
        {title}
      </Text>
    </Touchable>
  );
}

export function Inset({ style, ...rest }: ViewProps) {
  return <View {...rest} style={[useStyles().inset, style]} />;
}

export function Divider() {
  return <View style={useStyles().divider} />;
}

const useStyles = themedStyles((theme) => ({
  card: {
    padding: GUTTER,
    gap: GAP,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: theme.hairline,
    backgroundColor: theme.card,
    boxShadow: SHADOW.card,
  },
  highlighted: { borderColor: theme.primary, boxShadow: `0 0 0 1px ${theme.primary}` },
  title: {
    marginHorizontal: -6,
    marginVertical: -2,
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: RADIUS.field,
  },
  head: { justifyContent: 'space-between' },
  action: { marginVertical: -11, marginRight: -8 },
  inset: { padding: GAP, gap: 4, borderRadius: RADIUS.inset, backgroundColor: theme.inset },
  divider: { height: 1, backgroundColor: theme.hairline },
}));
