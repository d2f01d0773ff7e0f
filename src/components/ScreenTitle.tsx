import { focus } from '@/services/focus';
import { useEffect, useRef, type ComponentProps } from 'react';
import type { Text as NativeText } from 'react-native';
import { Text } from './Text';

interface Props extends Pick<ComponentProps<typeof Text>, 'variant' | 'numberOfLines' | 'style'> {
  title: string;
  /** For the browser's tab and history, where the title alone would not tell records apart. */
  tabName?: string;
}

/** A screen's heading. It names the browser's tab, and is where the keyboard arrives. */
export function ScreenTitle({ title, tabName = title, ...look }: Props) {
  const heading = useRef<NativeText>(null);
  useEffect(() => focus.titleShown(heading.current, tabName), [tabName]);
  return (
    <Text ref={heading} variant="title" level={1} maxFontSizeMultiplier={1.3} {...look}>
      {title}
    </Text>
  );
}
