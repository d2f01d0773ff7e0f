import { Avatar } from '@/components/Avatar';
import { Icon } from '@/components/Icon';
import { Column, Inline } from '@/components/layout';
import { Logo } from '@/components/Logo';
import { Text } from '@/components/Text';
import { SearchButton } from '@/features/search/components/SearchButton';
import { hasMouse } from '@/services/hasMouse';
import { useMe, useTeam } from '@/sync/hooks';
import { GAP, RADIUS, TOUCH } from '@/theme/metrics';
import { themedStyles } from '@/theme/useTheme';
import { Fragment } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { DestinationLink } from './DestinationLink';
import { TABS, useDestinations } from './destinations';

// Below this, a list and its detail need the room more than the rail does.
const FULL_RAIL_FROM = 1200;

export function SideRail() {
  const styles = useStyles();
  const me = useMe();
  const team = useTeam();
  const { others, current } = useDestinations();
  const isFull = useWindowDimensions().width >= FULL_RAIL_FROM;

  return (
    <View role="navigation" style={[styles.rail, !isFull && styles.slimRail]}>
      <View style={[styles.brand, !isFull && styles.centred]}>
        <Logo named={isFull} />
      </View>
      <View style={[styles.search, !isFull && styles.centred]}>
        <SearchButton wide={isFull} />
      </View>
      <ScrollView contentContainerStyle={styles.entries}>
        {[...TABS, ...others].map(({ path, label, icon, Badge, startsGroup }) => {
          const isCurrent = path === current?.path;
          const ink = isCurrent ? 'green' : 'supporting';
          return (
            <Fragment key={path}>
              {startsGroup && <View style={styles.rule} />}
              <DestinationLink
                path={path}
                isCurrent={isCurrent}
                style={[
                  styles.entry,
                  !isFull && styles.slimEntry,
                  isCurrent && styles.currentEntry,
                ]}
              >
                <Icon name={icon} ink={ink} />
                <Text variant={isFull ? 'chip' : 'caption'} ink={ink} numberOfLines={1}>
                  {label}
                </Text>
                {Badge && (
                  <View style={isFull ? styles.badge : styles.slimBadge}>
                    <Badge />
                  </View>
                )}
              </DestinationLink>
            </Fragment>
          );
        })}
      </ScrollView>
      {isFull && (
        <Inline gap={10} style={styles.person}>
          <Avatar name={me.name} size={36} />
          <Column gap={0} grow>
            <Text variant="item" numberOfLines={1}>
              {me.name}
            </Text>
            <Text variant="secondary" ink="supporting" numberOfLines={1}>
              {team.name}
            </Text>
          </Column>
        </Inline>
      )}
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  rail: {
    width: 220,
    borderRightWidth: 1,
    borderColor: theme.hairline,
    backgroundColor: theme.bar,
  },
  slimRail: { width: 96 },
  brand: { height: 64, paddingHorizontal: 18, justifyContent: 'center' },
  centred: { alignItems: 'center' },
  search: { paddingHorizontal: 8 },
  entries: { padding: 8 },
  rule: { height: 1, marginVertical: 6, marginHorizontal: GAP, backgroundColor: theme.hairline },
  entry: {
    minHeight: hasMouse() ? 38 : TOUCH,
    paddingHorizontal: GAP,
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
    borderRadius: RADIUS.button,
    backgroundColor: theme.bar,
  },
  slimEntry: { flexDirection: 'column', gap: 2, paddingHorizontal: 0, paddingVertical: 8 },
  currentEntry: { backgroundColor: theme.tones.green.wash },
  badge: { marginLeft: 'auto' },
  slimBadge: { position: 'absolute', top: 2, left: '52%' },
  person: { padding: 14, borderTopWidth: 1, borderColor: theme.hairline },
}));
