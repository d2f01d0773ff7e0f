import { Button } from '@/components/Button';
import { SubmitButton } from '@/components/form/SubmitButton';
import { EmailField, TextField } from '@/components/form/TextField';
import { useZodForm } from '@/components/form/useZodForm';
import { signUpBody } from '@domain/accounts';
import type { StepProps } from '../SignInStep';
import { useSession } from '../useSession';
import { NewPasswordField } from './accountFields';

export function SignUpForm({ step, goTo }: StepProps) {
  const session = useSession();
  const form = useZodForm(
    signUpBody,
    { name: '', email: step.email, password: '' },
    async (values) => session.enter(await session.calls.signUp(values)),
  );
  return (
    <>
      <TextField
        form={form}
        name="name"
        label="Your name"
        icon="person"
        autoComplete="name"
        autoCapitalize="words"
      />
      <EmailField form={form} name="email" label="E-mail" icon="mail" autoComplete="email" />
      <NewPasswordField form={form} name="password" label="Password" />
      <SubmitButton form={form} label="Create account" />
      <Button
        variant="quiet"
        label="I have an account"
        onPress={() => goTo({ name: 'password', email: form.getValues('email') })}
      />
    </>
  );
}
