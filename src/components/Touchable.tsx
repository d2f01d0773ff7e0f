import { focus } from '@/services/focus';
import { themedStyles } from '@/theme/useTheme';
import type { Ref } from 'react';
import {
  Pressable,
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

  function onKeyDown(event: KeyboardEvent) {
    if (event.target !== event.currentTarget) return;
    focus.followArrowKey(event);
    // A browser lets Space press buttons only, and people expect it of switches and chips too.
    if (event.key !== ' ' || role === 'button') return;
    event.preventDefault();
    void press?.();
  }

  return <PressFeedback {...{ onKeyDown }} {...rest} role={role} onPress={press} />;
}

/** Shows hover and press. For a `Link` to wrap, which needs the press event itself. */
export function PressFeedback({ style, ...rest }: TouchableProps) {
  const styles = useStyles();
  return (
    <Pressable
      {...rest}
      style={({ pressed, hovered }) => [
        hovered && styles.washed,
        style,
        hovered && styles.hovered,
        pressed && styles.pressed,
        rest.disabled && styles.disabled,
      ]}
    />
  );
}

const useStyles = themedStyles((theme) => ({
  // Shows only on what has no ground of its own.
  washed: { backgroundColor: theme.hover },
  hovered: { filter: theme.isDark ? 'contrast(0.88)' : 'brightness(0.96)' },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.5 },
}));
