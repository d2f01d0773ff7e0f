import { PressFeedback } from '@/components/Touchable';
import { haptics } from '@/services/haptics';
import { Link, usePathname } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { isFormPath } from './destinations';

interface Props {
  path: string;
  isCurrent?: boolean;
  onFollow?(): void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function DestinationLink({ path, isCurrent, onFollow, style, children }: Props) {
  // Replacing a form, rather than covering it, lets it ask about what was typed.
  const leavesForm = isFormPath(usePathname());
  function follow() {
    haptics.tick();
    onFollow?.();
  }
  return (
    <Link href={path} replace={leavesForm} asChild>
      <PressFeedback
        role="link"
        onPress={follow}
        aria-current={isCurrent ? 'page' : undefined}
        accessibilityState={{ selected: isCurrent }}
        style={StyleSheet.flatten(style)}
      >
        {children}
      </PressFeedback>
    </Link>
  );
}
