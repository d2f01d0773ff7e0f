import { useWindowDimensions } from 'react-native';

/** From here a side rail replaces the bottom bar, and sheets become dialogs. */
export const useIsWide = () => useWindowDimensions().width >= 900;

/** Roomier than a phone, though still laid out as one. */
export function useIsTablet() {
  const isWide = useIsWide();
  return useWindowDimensions().width >= 600 && !isWide;
}
