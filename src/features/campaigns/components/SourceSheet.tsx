import { ChoiceField } from '@/components/form/ChoiceField';
import { FormSheet } from '@/components/form/FormSheet';
import { TextField } from '@/components/form/TextField';
import { useZodForm } from '@/components/form/useZodForm';
import { openSheet } from '@/components/overlays';
import { useList } from '@/sync/hooks';
import { useSaveRecord } from '@/sync/useSaveRecord';
import { optionsFrom } from '@/utils/options';
import { SOURCE_LABELS } from '@domain/labels';
import { sourceFields, type NamedSource } from '@domain/records/source';
import { z } from 'zod';

const schema = z.object({ name: sourceFields.name, kind: sourceFields.kind });

export const openSourceSheet = (source?: NamedSource) =>
  openSheet((close) => <SourceSheet source={source} onClose={close} />);

function SourceSheet({ source, onClose }: { source: NamedSource | undefined; onClose(): void }) {
  const saveSource = useSaveRecord('source', source);
  // Its requests hold the kind too, and the two must agree.
  const isUsed = useList('request').some(({ sourceId }) => sourceId === source?.id);
  const form = useZodForm(
    schema,
    { name: source?.name ?? '', kind: source?.kind ?? 'portal' },
    async (values) => {
      await saveSource(values);
      onClose();
    },
  );
  return (
    <FormSheet title={source ? 'Edit source' : 'New source'} form={form} onClose={onClose}>
      <TextField
        form={form}
        name="name"
        label="Name"
        required
        autoFocus={!source}
        onSubmitEditing={form.submit}
      />
      <ChoiceField
        form={form}
        name="kind"
        label="Kind"
        hint={
          isUsed ? 'The kind stays as it is once requests have come from this source.' : undefined
        }
        options={optionsFrom(SOURCE_LABELS).filter(
          ({ value }) => !isUsed || value === source?.kind,
        )}
      />
    </FormSheet>
  );
}
