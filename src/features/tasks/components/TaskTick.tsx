import { Tick } from '@/components/Tick';
import { toast } from '@/components/toast';
import { Touchable } from '@/components/Touchable';
import { haptics } from '@/services/haptics';
import { useSave } from '@/sync/hooks';
import { RADIUS, TOUCH } from '@/theme/metrics';
import type { Task } from '@domain/records/task';
import { edits } from '@domain/sync/edits';
import { StyleSheet } from 'react-native';

export function TaskTick({ task: { id, title, done } }: { task: Task }) {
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
      <Tick checked={done} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    width: TOUCH,
    height: TOUCH,
    marginLeft: -8,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
  },
});
