import { SingleChoice } from '@/components/Chip';
import { FormSheet } from '@/components/form/FormSheet';
import { TextField } from '@/components/form/TextField';
import { useZodForm } from '@/components/form/useZodForm';
import { openSheet } from '@/components/overlays';
import { plainOptions } from '@/utils/options';
import { requestFields } from '@domain/records/request';
import { useController } from 'react-hook-form';
import { z } from 'zod';

const COMMON_REASONS = plainOptions([
  'Went with another agent',
  'No response',
  'Over budget',
  'Nothing suitable',
  'Plans changed',
]);

const schema = z.object({ lostReason: requestFields.lostReason });

type Save = (lostReason: string | null) => Promise<void>;

export const askLostReason = (current: string | null, onSave: Save) =>
  openSheet((close) => <LostReasonSheet current={current} onSave={onSave} onClose={close} />);

function LostReasonSheet({
  current,
  onSave,
  onClose,
}: {
  current: string | null;
  onSave: Save;
  onClose(): void;
}) {
  const form = useZodForm(schema, { lostReason: current ?? '' }, async ({ lostReason }) => {
    await onSave(lostReason);
    onClose();
  });
  const {
    field: { value, onChange },
  } = useController({ control: form.control, name: 'lostReason' });
  return (
    <FormSheet title="Why was it lost?" saveLabel="Mark as lost" form={form} onClose={onClose}>
      <SingleChoice
        label="Common causes"
        options={COMMON_REASONS}
        value={value}
        onChange={onChange}
      />
      <TextField
        form={form}
        name="lostReason"
        label="Reason"
        required
        placeholder="Pick one above, or type your own"
        onSubmitEditing={form.submit}
      />
    </FormSheet>
  );
}
