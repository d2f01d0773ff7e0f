import { useWindowDimensions } from 'react-native';

/** On the smallest phones, and on any phone with large text, ornament gives way to words. */
export function useIsCramped() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < 350;
}
