import { MultipleChoice } from '@/components/Chip';
import { DateInput } from '@/components/DateInput';
import { ChoiceField, PickerField, SwitchField } from '@/components/form/ChoiceField';
import { Field } from '@/components/form/Field';
import { MoneyField, TextField } from '@/components/form/TextField';
import type { FieldProps } from '@/components/form/useZodForm';
import { Columns } from '@/components/layout';
import { nameRecord } from '@/features/records/nameRecord';
import { useReadRecords, useTeam } from '@/sync/hooks';
import { optionsFrom } from '@/utils/options';
import { isLive } from '@domain/records';
import type { Change } from '@domain/sync/change';
import { useMemo } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { describeValue, linkedType, subjectOf } from '../describeChange';
import { choicesFor, holdsMoney, labelOf } from '../fieldShapes';
import type { MendableField } from '../mending';

type Frame = FieldProps<FieldValues, FieldValues>;

/** The input for one field of any record type. */
export function MendField({
  form,
  change,
  field,
  input,
  initial,
}: MendableField & { form: Frame['form']; change: Change }) {
  const records = useReadRecords()();
  const team = useTeam();
  const frame = { form, name: field, label: labelOf(change.type, field) };
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control: form.control, name: field });

  switch (input) {
    case 'text':
      return <TextField {...frame} multiline={field === 'text' || field === 'description'} />;
    case 'number':
      return holdsMoney(field) ? (
        <MoneyField
          {...frame}
          currency={String(subjectOf(records, change).currency ?? team.currency)}
        />
      ) : (
        <TextField {...frame} inputMode="decimal" />
      );
    case 'switch':
      return <SwitchField {...frame} />;
    case 'choice':
      return <ChoiceField {...frame} options={optionsFrom(choicesFor(change.type, field) ?? {})} />;
    case 'link':
      return <LinkField {...frame} change={change} />;
    case 'time':
      return (
        <Field label={frame.label} error={error?.message}>
          <Columns minWidth={120}>
            {(['date', 'time'] as const).map((mode) => (
              <DateInput
                key={mode}
                mode={mode}
                label={`${frame.label}, ${mode}`}
                value={value ? new Date(value) : null}
                onChange={(date) => onChange(date.toISOString())}
              />
            ))}
          </Columns>
        </Field>
      );
    case 'elements':
      return (
        <Field label={frame.label} error={error?.message}>
          <MultipleChoice
            label={frame.label}
            options={(initial as string[]).map((element) => ({
              value: element,
              label: describeValue(records, change, field, element) || 'Removed',
            }))}
            value={value}
            onChange={onChange}
          />
        </Field>
      );
  }
}

function LinkField({ change, ...frame }: Frame & { change: Change }) {
  const readRecords = useReadRecords();
  const options = useMemo(() => {
    const records = readRecords();
    const type = linkedType(records, change, frame.name);
    if (!type) return [];
    const id = change.set?.[frame.name];
    const named = records.get(type, String(id));
    const deleted = named && !isLive(named) ? [named] : [];
    const held = [...deleted, ...records.list(type)].map((record) => ({
      value: record.id,
      label: `${nameRecord(records, type, record)}${isLive(record) ? '' : ' (removed)'}`,
    }));
    return id && !named ? [{ value: String(id), label: 'No longer available' }, ...held] : held;
  }, [change, frame.name, readRecords]);
  return <PickerField {...frame} options={options} noneLabel="None" />;
}
