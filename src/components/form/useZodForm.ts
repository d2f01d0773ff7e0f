import { zodResolver } from '@hookform/resolvers/zod';
import { useRef } from 'react';
import {
  useForm,
  type Control,
  type DefaultValues,
  type FieldError,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import type { z } from 'zod';
import { messageOf } from '../toast';

/** What a form's frame needs to know of it. */
export interface FormStatus {
  submit(): Promise<void>;
  isDirty: boolean;
  isSubmitting: boolean;
  /** An error that belongs to no field on screen. */
  failure: string | undefined;
}

export interface FieldProps<Values extends FieldValues, Output> {
  form: { control: Control<Values, unknown, Output> };
  name: FieldPath<Values>;
  label: string;
  required?: boolean;
  hint?: string;
}

/** If `onValid` throws, the error shows under the field it names, and all that was typed stays. */
export function useZodForm<Values extends FieldValues, Output extends FieldValues>(
  schema: z.ZodType<Output, Values>,
  defaultValues: DefaultValues<NoInfer<Values>>,
  onValid: (values: Output) => unknown,
) {
  const form = useForm<Values, unknown, Output>({ resolver: zodResolver(schema), defaultValues });
  const { isDirty, isSubmitting, isSubmitSuccessful, errors } = form.formState;
  const underWay = useRef(false);

  async function act(values: Output) {
    try {
      await onValid(values);
    } catch (error) {
      const { field } = error as { field?: FieldPath<Values> };
      form.setError(
        field && field in form.getValues() ? field : 'root',
        { message: messageOf(error) },
        { shouldFocus: true },
      );
    }
  }

  async function submit() {
    // A double tap must not save twice.
    if (underWay.current) return;
    underWay.current = true;
    await form
      .handleSubmit(act)()
      .finally(() => (underWay.current = false));
  }

  return {
    ...form,
    submit,
    isDirty: isDirty && !isSubmitSuccessful,
    isSubmitting,
    // An error has a `ref` only if an input was drawn for it.
    failure: (Object.values(errors) as FieldError[]).find(({ message, ref }) => message && !ref)
      ?.message,
  };
}
