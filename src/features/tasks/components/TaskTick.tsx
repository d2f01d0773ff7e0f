import { Icon } from '@/components/Icon';
import { toast } from '@/components/toast';
import { Touchable } from '@/components/Touchable';
import { haptics } from '@/services/haptics';
import { useSave } from '@/sync/hooks';
import { RADIUS, TOUCH } from '@/theme/metrics';
import { themedStyles } from '@/theme/useTheme';
import type { Task } from '@domain/records/task';
import { edits } from '@domain/sync/edits';
import { View } from 'react-native';

export function TaskTick({ task: { id, title, done } }: { task: Task }) {
  const styles = useStyles();
  const save = useSave();
  const mark = (isDone: boolean) => save(edits.update('task', id, { done: isDone }));

  async function toggle() {
    await mark(!done);
    if (done) return haptics.tick();
    haptics.success();
    // It has just left its place in the list.
    toast.success('Task done', {
      detail: title,
      action: { label: 'Undo', onPress: () => mark(false) },
    });
  }

  return (
    <Touchable
      role="checkbox"
      aria-checked={done}
      aria-label={`Done: ${title}`}
      onPress={toggle}
      style={styles.target}
    >
      <View style={[styles.ring, done && styles.ticked]}>
        {done && <Icon name="checkmark" size={16} ink="onPrimary" />}
      </View>
    </Touchable>
  );
}

const CENTRED = {
  alignItems: 'center',
  justifyContent: 'center',
  borderRadius: RADIUS.round,
} as const;

const useStyles = themedStyles((theme) => ({
  target: { ...CENTRED, width: TOUCH, height: TOUCH, marginLeft: -8 },
  ring: { ...CENTRED, width: 24, height: 24, borderWidth: 2, borderColor: theme.fieldOutline },
  ticked: { borderColor: theme.primary, backgroundColor: theme.primary },
}));
