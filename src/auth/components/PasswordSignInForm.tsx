import { Button } from '@/components/Button';
import { SubmitButton } from '@/components/form/SubmitButton';
import { EmailField, PasswordField } from '@/components/form/TextField';
import { useZodForm } from '@/components/form/useZodForm';
import { Columns } from '@/components/layout';
import { givenPassword } from '@domain/accounts';
import { email } from '@domain/fields';
import { z } from 'zod';
import type { SignInStep, StepProps } from '../SignInStep';
import { useSession } from '../useSession';

const schema = z.object({ email, password: givenPassword });

export function PasswordSignInForm({ step, goTo }: StepProps) {
  const session = useSession();
  const form = useZodForm(schema, { email: step.email, password: '' }, async (values) =>
    session.enter(await session.calls.signIn(values)),
  );
  const moveTo = (next: Omit<SignInStep, 'email'>) => () =>
    goTo({ ...next, email: form.getValues('email') });

  return (
    <>
      <EmailField
        form={form}
        name="email"
        label="E-mail"
        icon="mail"
        autoComplete="email"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        form={form}
        name="password"
        label="Password"
        autoComplete="current-password"
        onSubmitEditing={form.submit}
      />
      <SubmitButton form={form} label="Sign in" />
      <Button
        variant="outlined"
        label="E-mail me a code"
        onPress={moveTo({ name: 'askForCode' })}
      />
      <Columns minWidth={150} gap={0}>
        <Button
          variant="quiet"
          label="Forgot password?"
          onPress={moveTo({ name: 'askForCode', replacesPassword: true })}
        />
        <Button variant="quiet" label="New here? Sign up" onPress={moveTo({ name: 'signUp' })} />
      </Columns>
    </>
  );
}
