import { Platform, type ViewStyle } from 'react-native';

/** A browser ignores `snapToOffsets`, and takes the same stops as CSS. */
export const BROWSER_SNAP = (
  Platform.OS === 'web'
    ? { scroller: { scrollSnapType: 'x mandatory' }, column: { scrollSnapAlign: 'center' } }
    : {}
) as { scroller?: ViewStyle; column?: ViewStyle };
