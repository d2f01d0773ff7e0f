import type { Option } from '@/utils/options';
import { useController, type FieldValues } from 'react-hook-form';
import { SingleChoice } from '../Chip';
import { PickerBox } from '../PickerBox';
import { pickOption } from '../pickOption';
import { SwitchRow } from '../Row';
import { Field } from './Field';
import type { FieldProps } from './useZodForm';

interface Props<Values extends FieldValues, Output> extends FieldProps<Values, Output> {
  options: readonly Option[];
  onChosen?(value: string): void;
}

/** Chips, for a short list. */
export function ChoiceField<Values extends FieldValues, Output>({
  form,
  name,
  options,
  onChosen,
  ...frame
}: Props<Values, Output>) {
  const { field, fieldState } = useController({ control: form.control, name });
  function choose(value: string) {
    field.onChange(value);
    onChosen?.(value);
  }
  return (
    <Field {...frame} error={fieldState.error?.message}>
      <SingleChoice label={frame.label} options={options} value={field.value} onChange={choose} />
    </Field>
  );
}

/** A sheet, for a long list. With `noneLabel` it can be left empty, which is null. */
export function PickerField<Values extends FieldValues, Output>({
  form,
  name,
  options,
  onChosen,
  noneLabel,
  ...frame
}: Props<Values, Output> & { noneLabel?: string }) {
  const { field, fieldState } = useController({ control: form.control, name });
  async function pick() {
    const offered = noneLabel ? [{ value: '', label: noneLabel }, ...options] : options;
    const value = await pickOption<string>({
      title: frame.label,
      options: offered,
      chosen: field.value ?? '',
    });
    if (value === undefined) return;
    field.onChange(value || null);
    onChosen?.(value);
  }
  return (
    <Field {...frame} error={fieldState.error?.message}>
      <PickerBox
        label={frame.label}
        value={options.find(({ value }) => value === field.value)?.label}
        placeholder={noneLabel}
        invalid={fieldState.invalid}
        onPress={pick}
      />
    </Field>
  );
}

export function SwitchField<Values extends FieldValues, Output>({
  form,
  name,
  label,
  hint,
}: FieldProps<Values, Output>) {
  const {
    field: { value, onChange },
  } = useController({ control: form.control, name });
  return <SwitchRow title={label} detail={hint} value={value} onChange={onChange} />;
}
