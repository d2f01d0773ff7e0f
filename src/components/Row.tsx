import { GUTTER, RADIUS } from '@/theme/metrics';
import type { Tone } from '@/theme/palettes';
import { themedStyles } from '@/theme/useTheme';
import { Children, Fragment, type ReactNode } from 'react';
import { View } from 'react-native';
import { Card, Divider } from './Card';
import { Icon, type IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { Column } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Content {
  title: string;
  detail?: string | null;
  icon?: IconName;
  tone?: Tone;
  /** In place of the icon. */
  leading?: ReactNode;
  /** In place of the chevron. */
  trailing?: ReactNode;
}

export function Row({ onPress, ...content }: Content & { onPress?(): unknown }) {
  const styles = useStyles();
  if (!onPress)
    return (
      <View style={styles.row}>
        <RowContent {...content} />
      </View>
    );
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <RowContent trailing={<Icon name="chevron-forward" size={16} ink="faint" />} {...content} />
    </Touchable>
  );
}

export function SwitchRow({
  value,
  onChange,
  ...content
}: Content & { value: boolean; onChange(value: boolean): unknown }) {
  const styles = useStyles();
  const toggle = (
    <View style={[styles.track, value && styles.trackOn]}>
      <View style={styles.thumb} />
    </View>
  );
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <RowContent {...content} trailing={toggle} />
    </Touchable>
  );
}

/** Rows with hairlines between them. */
export function Rows({ children }: { children: ReactNode }) {
  return (
    <View>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={(row as { key?: string }).key ?? index}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

/** A card of rows under a caption, as in Settings. */
export function RowGroup({ title, children }: { title?: string; children: ReactNode }) {
  return (
    <Column gap={8}>
      {title !== undefined && (
        <Text variant="overline" ink="supporting" level={2}>
          {title}
        </Text>
      )}
      <Card style={useStyles().group}>
        <Rows>{children}</Rows>
      </Card>
    </Column>
  );
}

function RowContent({ title, detail, icon, tone, leading, trailing }: Content) {
  return (
    <>
      {leading ?? (icon && <IconBadge icon={icon} tone={tone} />)}
      <Column gap={1} grow>
        <Text variant="item" numberOfLines={2}>
          {title}
        </Text>
        {Boolean(detail) && (
          <Text variant="secondary" ink="supporting">
            {detail}
          </Text>
        )}
      </Column>
      {trailing}
    </>
  );
}

const useStyles = themedStyles((theme) => ({
  row: {
    minHeight: 56,
    paddingVertical: 10,
    // Room around the content for hover and focus to show in.
    marginHorizontal: -8,
    paddingHorizontal: 8,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    borderRadius: RADIUS.field,
  },
  group: { paddingVertical: 4, paddingHorizontal: GUTTER },
  track: { width: 46, padding: 3, borderRadius: RADIUS.round, backgroundColor: theme.fieldOutline },
  trackOn: { alignItems: 'flex-end', backgroundColor: theme.primary },
  thumb: { width: 22, height: 22, borderRadius: RADIUS.round, backgroundColor: theme.onBanner },
}));
