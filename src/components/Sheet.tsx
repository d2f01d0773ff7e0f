import { useBrowserBack } from '@/hooks/useBrowserBack';
import { useIsWide } from '@/hooks/useIsWide';
import { GAP, GUTTER, RADIUS, SHADOW } from '@/theme/metrics';
import { themedStyles } from '@/theme/useTheme';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Backdrop } from './Backdrop';
import { FieldScroll } from './FieldScroll';
import { IconButton } from './IconButton';
import { Inline } from './layout';
import { Overlay } from './Overlay';
import { Text } from './Text';
import { useSheetDrag } from './useSheetDrag';

interface Props {
  title: string;
  onClose(): void;
  children?: ReactNode;
  /** Buttons, pinned below the content. */
  footer?: ReactNode;
  /** Opens part-way, and grows when dragged up. */
  peeks?: boolean;
  /** For content that scrolls by itself: the sheet is then tall and of a fixed height. */
  holdsList?: boolean;
}

/** A bottom sheet on a phone, a dialog on a wide screen. Show it with `openSheet`. */
export function Sheet({ title, onClose, children, footer, peeks = false, holdsList }: Props) {
  useBrowserBack(onClose);
  const styles = useStyles();
  const isWide = useIsWide();
  const { top, bottom } = useSafeAreaInsets();
  const dismiss = () => onClose();
  const { drag, dragStyle } = useSheetDrag({ enabled: !isWide, peeks, onDismiss: dismiss });

  return (
    <Overlay label={title} onClose={dismiss} style={styles.scrim}>
      <Backdrop onPress={dismiss} />
      <View style={[styles.stage, { marginTop: top }, isWide && styles.wideStage]}>
        <Animated.View
          style={[
            styles.panel,
            isWide ? styles.dialog : [{ paddingBottom: bottom }, dragStyle],
            holdsList && styles.tall,
          ]}
        >
          <GestureDetector gesture={drag}>
            <View collapsable={false}>
              {!isWide && <View style={styles.grip} />}
              <Inline style={styles.head}>
                <Text variant="heading" level={2} maxFontSizeMultiplier={1.5} style={styles.title}>
                  {title}
                </Text>
                <IconButton icon="close" label="Close" variant="plain" onPress={dismiss} />
              </Inline>
            </View>
          </GestureDetector>
          {holdsList ? (
            <View style={[styles.content, styles.fill]}>{children}</View>
          ) : (
            <FieldScroll keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              {children}
            </FieldScroll>
          )}
          {footer !== undefined && (
            <Inline gap={GAP} wrap style={styles.footer}>
              {footer}
            </Inline>
          )}
        </Animated.View>
      </View>
    </Overlay>
  );
}

/** For a footer's buttons: the main one is twice as wide. */
export const FOOTER = StyleSheet.create({ main: { flexGrow: 2 }, other: { flexGrow: 1 } });

const useStyles = themedStyles((theme) => ({
  scrim: { flex: 1, backgroundColor: theme.scrim },
  stage: { flex: 1, justifyContent: 'flex-end', alignItems: 'center', pointerEvents: 'box-none' },
  wideStage: { justifyContent: 'center' },
  panel: {
    width: '100%',
    maxWidth: 640,
    maxHeight: '92%',
    flexShrink: 1,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    borderWidth: 1,
    borderColor: theme.hairline,
    backgroundColor: theme.card,
    boxShadow: SHADOW.sheet,
  },
  dialog: {
    maxWidth: 520,
    maxHeight: '85%',
    paddingTop: 8,
    borderRadius: RADIUS.sheet,
    boxShadow: SHADOW.raised,
  },
  tall: { height: 640 },
  fill: { flex: 1 },
  grip: {
    alignSelf: 'center',
    width: 40,
    height: 5,
    marginTop: 8,
    borderRadius: RADIUS.round,
    backgroundColor: theme.fieldOutline,
  },
  title: { paddingVertical: 10 },
  head: {
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    paddingLeft: GUTTER,
    paddingRight: 6,
    paddingVertical: 4,
  },
  content: { paddingHorizontal: GUTTER, paddingBottom: GUTTER, gap: GAP },
  footer: { padding: GUTTER, borderTopWidth: 1, borderColor: theme.hairline },
}));
