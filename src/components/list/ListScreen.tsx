import { useIsWide } from '@/hooks/useIsWide';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { IconName } from '../Icon';
import { IconBadge } from '../IconBadge';
import { Column } from '../layout';
import { Page } from '../Screen';
import { Text } from '../Text';

/** On a phone, the list. On a wide screen the list has its own pane, and this is the room beside it. */
export function ListScreen({
  icon,
  prompt,
  children,
}: {
  icon: IconName;
  prompt: string;
  children: ReactNode;
}) {
  if (!useIsWide()) return children;
  return (
    <Page>
      <Column grow style={styles.centred}>
        <IconBadge icon={icon} tone="grey" size={64} round />
        <Text ink="supporting">{prompt}</Text>
      </Column>
    </Page>
  );
}

const styles = StyleSheet.create({ centred: { alignItems: 'center', justifyContent: 'center' } });
