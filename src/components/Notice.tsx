import { GAP, RADIUS } from '@/theme/metrics';
import type { Tone } from '@/theme/palettes';
import { useTheme } from '@/theme/useTheme';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Column, Inline } from './layout';
import { Text } from './Text';

interface Props {
  title: string;
  detail?: string;
  tone?: Tone;
  icon?: IconName;
  /** Buttons. */
  children?: ReactNode;
}

export function Notice({
  title,
  detail,
  tone = 'blue',
  icon = tone === 'red' ? 'alert-circle' : 'information-circle',
  children,
}: Props) {
  const backgroundColor = useTheme().tones[tone].wash;
  return (
    <Inline
      gap={10}
      role={tone === 'red' ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.notice, { backgroundColor }]}
    >
      <Icon name={icon} ink={tone} />
      <Column gap={4} grow>
        <Text variant="item" ink={tone}>
          {title}
        </Text>
        {detail !== undefined && <Text>{detail}</Text>}
        {children !== undefined && (
          <Inline wrap style={styles.actions}>
            {children}
          </Inline>
        )}
      </Column>
    </Inline>
  );
}

const styles = StyleSheet.create({
  notice: { alignItems: 'flex-start', padding: GAP, borderRadius: RADIUS.button },
  actions: { marginTop: 4 },
});
