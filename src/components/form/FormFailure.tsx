import { Notice } from '../Notice';
import type { FormStatus } from './useZodForm';

export function FormFailure({ form }: { form: FormStatus }) {
  return form.failure ? <Notice tone="red" title={form.failure} /> : null;
}
