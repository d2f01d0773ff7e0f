import { formatMoney } from '@domain/text/formatMoney';
import { parseAmount } from '@domain/text/money';
import { useState } from 'react';
import { useController, useWatch, type FieldValues } from 'react-hook-form';
import { IconButton } from '../IconButton';
import { TextBox, type TextBoxProps } from '../TextBox';
import { Field } from './Field';
import type { FieldProps } from './useZodForm';

type Props<Values extends FieldValues, Output> = FieldProps<Values, Output> & TextBoxProps;

export function TextField<Values extends FieldValues, Output>({
  form,
  name,
  label,
  required,
  hint,
  ...box
}: Props<Values, Output>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control: form.control, name });
  return (
    <Field label={label} required={required} hint={hint} error={error?.message}>
      <TextBox
        aria-label={label}
        aria-required={required}
        {...box}
        ref={ref}
        value={value ?? ''}
        onChangeText={onChange}
        onBlur={onBlur}
        invalid={Boolean(error)}
      />
    </Field>
  );
}

export function EmailField<Values extends FieldValues, Output>(props: Props<Values, Output>) {
  return (
    <TextField
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="off"
      {...props}
    />
  );
}

export function PhoneField<Values extends FieldValues, Output>(props: Props<Values, Output>) {
  return <TextField inputMode="tel" autoComplete="off" {...props} />;
}

export function PasswordField<Values extends FieldValues, Output>(props: Props<Values, Output>) {
  const [shown, setShown] = useState(false);
  const toggle = (
    <IconButton
      icon={shown ? 'eye-off' : 'eye'}
      label={shown ? 'Hide what is typed' : 'Show what is typed'}
      variant="plain"
      onPress={() => setShown(!shown)}
    />
  );
  return (
    <TextField
      icon="lock-closed"
      autoCapitalize="none"
      autoCorrect={false}
      secureTextEntry={!shown}
      trailing={toggle}
      {...props}
    />
  );
}

/** Shows the amount that it understood. Its schema is `typedAmount`. */
export function MoneyField<Values extends FieldValues, Output>({
  currency,
  ...props
}: Props<Values, Output> & { currency: string }) {
  const amount = parseAmount(useWatch({ control: props.form.control, name: props.name }) ?? '');
  return (
    <TextField
      inputMode="decimal"
      autoComplete="off"
      {...props}
      hint={amount === null ? props.hint : formatMoney(amount, currency)}
    />
  );
}
