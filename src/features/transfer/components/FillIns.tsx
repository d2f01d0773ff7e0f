import { FormSheet } from '@/components/form/FormSheet';
import { TextField } from '@/components/form/TextField';
import { useZodForm } from '@/components/form/useZodForm';
import { openSheet, type Close } from '@/components/overlays';
import { Row, RowGroup } from '@/components/Row';
import { text } from '@domain/fields';
import { LIMITS } from '@domain/limits';
import { slotLabel, slotsOf, type Slot } from '@domain/transfer/slots';
import { z } from 'zod';
import { useFillInOptions } from '../hooks/useFillInOptions';
import type { Review } from '../hooks/useImport';
import { ChoiceRow } from './ChoiceRow';

const TYPED: readonly Slot[] = ['tags', 'city', 'targetArea', 'lostReason'];

const schema = z.object({ value: text(LIMITS.line) });

/** One value for a column that the file lacks, or for its empty cells. */
export function FillIns({ kind, choices: { values = {} }, choose }: Review) {
  const options = useFillInOptions(kind);
  const give = (slot: Slot, value: string) => choose({ values: { ...values, [slot]: value } });

  async function askFor(slot: Slot) {
    const value = await openSheet<string>((close) => (
      <ValueSheet label={slotLabel(kind, slot)} value={values[slot] ?? ''} close={close} />
    ));
    if (value !== undefined) give(slot, value);
  }

  return (
    <RowGroup title="Where the file gives none">
      {slotsOf(kind).map(
        (slot) =>
          options[slot] && (
            <ChoiceRow
              key={slot}
              title={slotLabel(kind, slot)}
              options={options[slot]}
              chosen={values[slot] ?? ''}
              onChoose={(value) => give(slot, value)}
            />
          ),
      )}
      {TYPED.filter((slot) => slotsOf(kind).includes(slot)).map((slot) => (
        <Row
          key={slot}
          title={slotLabel(kind, slot)}
          detail={values[slot] || 'None'}
          onPress={() => askFor(slot)}
        />
      ))}
    </RowGroup>
  );
}

function ValueSheet({
  label,
  value,
  close,
}: {
  label: string;
  value: string;
  close: Close<string>;
}) {
  const form = useZodForm(schema, { value }, (typed) => close(typed.value));
  return (
    <FormSheet title="Where the file gives none" saveLabel="Use this" form={form} onClose={close}>
      <TextField form={form} name="value" label={label} autoFocus onSubmitEditing={form.submit} />
    </FormSheet>
  );
}
