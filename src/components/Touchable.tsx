import type { Ref } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';
import { reportingErrors } from './toast';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  ref?: Ref<View>;
  style?: StyleProp<ViewStyle>;
  /** If it throws or rejects, the user is told why. */
  onPress?: () => unknown;
}

export function Touchable({ role = 'button', onPress, ...rest }: TouchableProps) {
  const press = onPress && (() => reportingErrors(onPress));

  // A browser lets Space press buttons only, and people expect it of switches and chips too.
  function onKeyDown(event: KeyboardEvent) {
    if (event.key !== ' ' || role === 'button' || event.target !== event.currentTarget) return;
    event.preventDefault();
    void press?.();
  }

  return <PressFeedback {...{ onKeyDown }} {...rest} role={role} onPress={press} />;
}

/** Shows hover and press. For a `Link` to wrap, which needs the press event itself. */
export function PressFeedback({ style, ...rest }: TouchableProps) {
  return (
    <Pressable
      {...rest}
      style={({ pressed, hovered }) => [
        style,
        hovered && styles.hovered,
        pressed && styles.pressed,
        rest.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  hovered: { filter: 'contrast(1.05) brightness(0.97)' },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.5 },
});
