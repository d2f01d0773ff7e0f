import { useWindowDimensions } from 'react-native';

/** From here a side rail replaces the bottom bar, and sheets become dialogs. */
export const useIsWide = () => useWindowDimensions().width >= 900;
