import { PasswordField, TextField } from '@/components/form/TextField';
import type { FieldProps, FormStatus } from '@/components/form/useZodForm';
import { LIMITS } from '@domain/limits';
import type { FieldValues } from 'react-hook-form';

type Props<Values extends FieldValues, Output> = FieldProps<Values, Output> & { form: FormStatus };

export function NewPasswordField<Values extends FieldValues, Output>(props: Props<Values, Output>) {
  return (
    <PasswordField
      {...props}
      autoComplete="new-password"
      hint={`At least ${LIMITS.passwordMin} characters`}
      onSubmitEditing={props.form.submit}
    />
  );
}

export function CodeField<Values extends FieldValues, Output>(props: Props<Values, Output>) {
  return (
    <TextField
      {...props}
      icon="keypad"
      inputMode="numeric"
      autoComplete="one-time-code"
      autoFocus
      onSubmitEditing={props.form.submit}
    />
  );
}
