import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useIsCramped } from '@/hooks/useIsCramped';
import { GUTTER, RADIUS, SHADOW } from '@/theme/metrics';
import { themedStyles } from '@/theme/useTheme';
import { useEffect, useState } from 'react';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DestinationLink } from './DestinationLink';
import { TABS, useDestinations } from './destinations';
import { openMenuSheet } from './MenuSheet';

const HEIGHT = 62;
const LIFT = 10;

export const useBottomBarHeight = () => HEIGHT + Math.max(LIFT, useSafeAreaInsets().bottom);

export function BottomBar() {
  const styles = useStyles();
  const { current } = useDestinations();
  const isCramped = useIsCramped();
  const bottom = useBottomBarHeight() - HEIGHT;
  if (useIsKeyboardOpen()) return null;

  return (
    <View role="navigation" style={[styles.bar, isCramped && styles.crampedBar, { bottom }]}>
      <View style={[styles.floating, styles.capsule]}>
        {TABS.map((tab) => (
          <DestinationLink
            key={tab.path}
            path={tab.path}
            isCurrent={tab === current}
            style={[styles.tab, tab === current && styles.currentTab]}
          >
            <TabFace {...tab} isCurrent={tab === current} />
          </DestinationLink>
        ))}
      </View>
      <Touchable onPress={openMenuSheet} style={[styles.floating, styles.menu]}>
        <TabFace
          icon="grid"
          label="Menu"
          isCurrent={current !== undefined && !TABS.includes(current)}
        />
      </Touchable>
    </View>
  );
}

function TabFace({
  icon,
  label,
  isCurrent,
}: {
  icon: IconName;
  label: string;
  isCurrent: boolean;
}) {
  const ink = isCurrent ? 'green' : 'supporting';
  return (
    <>
      <Icon name={icon} ink={ink} />
      <Text variant="caption" ink={ink} numberOfLines={1} maxFontSizeMultiplier={1.2}>
        {label}
      </Text>
    </>
  );
}

function useIsKeyboardOpen() {
  const [isOpen, setOpen] = useState(false);
  useEffect(() => {
    const listeners = [
      Keyboard.addListener('keyboardDidShow', () => setOpen(true)),
      Keyboard.addListener('keyboardDidHide', () => setOpen(false)),
    ];
    return () => listeners.forEach((listener) => listener.remove());
  }, []);
  return isOpen;
}

const useStyles = themedStyles((theme) => ({
  bar: {
    position: 'absolute',
    zIndex: 1,
    width: '100%',
    maxWidth: 560,
    alignSelf: 'center',
    paddingHorizontal: GUTTER,
    flexDirection: 'row',
    gap: 8,
    pointerEvents: 'box-none',
  },
  crampedBar: { paddingHorizontal: 6, gap: 4 },
  floating: {
    height: HEIGHT,
    alignItems: 'center',
    borderRadius: RADIUS.round,
    borderWidth: 1,
    borderColor: theme.hairline,
    backgroundColor: theme.dock,
    boxShadow: SHADOW.raised,
  },
  capsule: { flex: 1, flexDirection: 'row', paddingHorizontal: 5 },
  tab: {
    flexGrow: 1,
    minWidth: 46,
    height: 50,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: RADIUS.round,
  },
  currentTab: { backgroundColor: theme.tones.green.wash },
  menu: { width: HEIGHT, justifyContent: 'center', gap: 2 },
}));
