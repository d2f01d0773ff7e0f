import { Button } from '../Button';
import { FormFailure } from './FormFailure';
import type { FormStatus } from './useZodForm';

export function SubmitButton({ form, label }: { form: FormStatus; label: string }) {
  return (
    <>
      <FormFailure form={form} />
      <Button label={label} busy={form.isSubmitting} onPress={form.submit} />
    </>
  );
}
