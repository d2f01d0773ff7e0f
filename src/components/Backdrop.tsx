import { StyleSheet, View } from 'react-native';

/** Catches a tap outside a sheet or menu. Not focusable: keyboards have Escape and Close. */
export function Backdrop({ onPress }: { onPress(): void }) {
  return (
    <View
      aria-hidden
      style={StyleSheet.absoluteFill}
      onStartShouldSetResponder={() => true}
      onResponderRelease={onPress}
    />
  );
}
