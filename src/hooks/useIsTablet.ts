import { useWindowDimensions } from 'react-native';
import { useIsWide } from './useIsWide';

/** Roomier than a phone, though still laid out as one. */
export function useIsTablet() {
  const isWide = useIsWide();
  return useWindowDimensions().width >= 600 && !isWide;
}
