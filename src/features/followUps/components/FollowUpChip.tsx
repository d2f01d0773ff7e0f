import { FormSheet } from '@/components/form/FormSheet';
import { useZodForm } from '@/components/form/useZodForm';
import { openSheet } from '@/components/overlays';
import { Pill } from '@/components/Pill';
import { Touchable } from '@/components/Touchable';
import { useNow } from '@/hooks/useNow';
import { useSave } from '@/sync/hooks';
import { RADIUS, TOUCH } from '@/theme/metrics';
import { formatDay } from '@/utils/dates';
import { isOpen, type CustomerRequest } from '@domain/records/request';
import { edits } from '@domain/sync/edits';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { z } from 'zod';
import { followUpState } from '../followUpState';
import { FollowUpInput } from './FollowUpInput';

const TONES = { overdue: 'red', today: 'orange', later: 'teal' } as const;

/** The next follow-up, and the way to set it. */
export function FollowUpChip({ request }: { request: CustomerRequest }) {
  const state = followUpState(request, useNow());
  if (!isOpen(request)) return null;
  const label = state
    ? `${state === 'overdue' ? 'Overdue' : 'Follow up'}: ${formatDay(request.followUpAt)}`
    : 'Set follow-up';
  return (
    <Touchable
      onPress={() => openSheet((close) => <FollowUpSheet opened={request} onClose={close} />)}
      style={styles.target}
    >
      <Pill icon="alarm" label={label} tone={state ? TONES[state] : 'grey'} opensMenu />
    </Touchable>
  );
}

const schema = z.object({ followUpAt: z.string().nullable() });

function FollowUpSheet({ opened, onClose }: { opened: CustomerRequest; onClose(): void }) {
  const save = useSave();
  const form = useZodForm(schema, { followUpAt: opened.followUpAt }, async (values) => {
    await save(...edits.changedSince('request', opened, values));
    onClose();
  });
  const { value, onChange } = useController({ control: form.control, name: 'followUpAt' }).field;
  return (
    <FormSheet title="When to follow up?" form={form} onClose={onClose}>
      <FollowUpInput value={value} onChange={onChange} />
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH, justifyContent: 'center', borderRadius: RADIUS.button },
});
