import { RADIUS, TOUCH } from '@/theme/metrics';
import { themedStyles, useTheme } from '@/theme/useTheme';
import type { ReactNode, Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { Icon, type IconName } from './Icon';

export interface TextBoxProps extends TextInputProps {
  ref?: Ref<TextInput>;
  icon?: IconName;
  trailing?: ReactNode;
  invalid?: boolean;
}

export function TextBox({ icon, trailing, invalid, style, ...input }: TextBoxProps) {
  const styles = useBoxStyles();
  return (
    <View style={styles.frame}>
      <TextInput
        placeholderTextColor={useTheme().faint}
        aria-invalid={invalid}
        {...input}
        style={[
          styles.box,
          styles.text,
          input.multiline && styles.tall,
          icon && styles.afterIcon,
          Boolean(trailing) && styles.beforeTrailing,
          invalid && styles.invalid,
          style,
        ]}
      />
      {icon && (
        <View style={styles.icon}>
          <Icon name={icon} size={18} ink="faint" />
        </View>
      )}
      <View style={styles.trailing}>{trailing}</View>
    </View>
  );
}

/** `box` and `invalid` also dress the pickers, so that every field looks alike. */
export const useBoxStyles = themedStyles((theme) => ({
  frame: { justifyContent: 'center' },
  box: {
    minHeight: 46,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: RADIUS.field,
    borderWidth: 1,
    borderColor: theme.fieldOutline,
    backgroundColor: theme.inset,
  },
  invalid: { borderColor: theme.tones.red.text },
  text: { fontSize: 16, color: theme.text },
  tall: { minHeight: 96, paddingVertical: 12, textAlignVertical: 'top' },
  afterIcon: { paddingLeft: 38 },
  beforeTrailing: { paddingRight: TOUCH },
  icon: { position: 'absolute', left: 12, pointerEvents: 'none' },
  trailing: { position: 'absolute', right: 0 },
}));
