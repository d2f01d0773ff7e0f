import { Button } from '@/components/Button';
import { SubmitButton } from '@/components/form/SubmitButton';
import { EmailField } from '@/components/form/TextField';
import { useZodForm } from '@/components/form/useZodForm';
import { codeRequestBody } from '@domain/accounts';
import type { StepProps } from '../SignInStep';
import { useSession } from '../useSession';

export function CodeRequestForm({ step, goTo }: StepProps) {
  const session = useSession();
  const form = useZodForm(codeRequestBody, { email: step.email }, async ({ email }) => {
    await session.calls.mailCode(email);
    goTo({ ...step, name: 'enterCode', email });
  });
  return (
    <>
      <EmailField
        form={form}
        name="email"
        label="E-mail"
        icon="mail"
        autoComplete="email"
        onSubmitEditing={form.submit}
      />
      <SubmitButton form={form} label="Send code" />
      <Button
        variant="quiet"
        label="Back to sign in"
        onPress={() => goTo({ name: 'password', email: form.getValues('email') })}
      />
    </>
  );
}
