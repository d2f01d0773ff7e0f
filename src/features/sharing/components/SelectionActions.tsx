import { confirm } from '@/components/confirm';
import { Inline } from '@/components/layout';
import type { Selection } from '@/components/list/useSelection';
import { QuickAction } from '@/components/QuickAction';
import { useBottomClearance } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useMe } from '@/sync/hooks';
import { useDelete } from '@/sync/useDelete';
import { GUTTER } from '@/theme/metrics';
import { themedStyles } from '@/theme/useTheme';
import { LIMITS } from '@domain/limits';
import { managesRequest, type CustomerRequest } from '@domain/records/request';
import { countOf } from '@domain/text/plural';
import { View } from 'react-native';
import { askToAssign } from './AssignSheet';
import { askToShare } from './ShareSheet';

/** What can be done to the selected requests, docked under their list. */
export function SelectionActions({ selection }: { selection: Selection<CustomerRequest> }) {
  const styles = useStyles();
  const paddingBottom = useBottomClearance() - GUTTER / 2;
  const me = useMe();
  const remove = useDelete();
  const requests = selection.chosen.filter((request) => managesRequest(me, request));
  const skipped = selection.chosen.length - requests.length;

  async function askToDelete() {
    const agreed = await confirm({
      title: `Delete ${countOf(requests.length, 'request')}?`,
      message: `What is deleted can be restored from Settings for ${LIMITS.restorableDays} days.`,
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (agreed)
      await remove(
        'request',
        requests.map(({ id }) => id),
      );
    return agreed;
  }

  const offer = (ask: (requests: CustomerRequest[]) => Promise<unknown>) => ({
    disabled: requests.length === 0,
    onPress: async () => (await ask(requests)) && selection.end(),
  });

  return (
    <View style={[styles.bar, { paddingBottom }]}>
      {skipped > 0 && (
        <Text variant="secondary" ink="supporting" style={styles.remark}>
          {`${countOf(skipped, 'request')} shared with you will be left out.`}
        </Text>
      )}
      <Inline role="toolbar" aria-label="Selected requests" gap={0}>
        <QuickAction icon="person-add" label="Assign" {...offer(askToAssign)} />
        <QuickAction icon="people" label="Share" {...offer(askToShare)} />
        <QuickAction icon="trash" label="Delete" {...offer(askToDelete)} />
      </Inline>
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  bar: {
    padding: 8,
    gap: 4,
    borderTopWidth: 1,
    borderColor: theme.hairline,
    backgroundColor: theme.bar,
  },
  remark: { textAlign: 'center' },
}));
