import { Button } from '@/components/Button';
import { SubmitButton } from '@/components/form/SubmitButton';
import { useZodForm } from '@/components/form/useZodForm';
import { Columns } from '@/components/layout';
import { mailedCode, newPassword } from '@domain/accounts';
import { z } from 'zod';
import type { StepProps } from '../SignInStep';
import { useSession } from '../useSession';
import { CodeField, NewPasswordField } from './accountFields';
import { ResendCodeButton } from './ResendCodeButton';

const schema = z.object({ code: mailedCode, newPassword: newPassword.optional() });

export function CodeEntryForm({ step, goTo }: StepProps) {
  const { email, replacesPassword } = step;
  const session = useSession();
  const form = useZodForm(
    schema,
    { code: '', newPassword: replacesPassword ? '' : undefined },
    async (values) => session.enter(await session.calls.signIn({ email, ...values })),
  );
  return (
    <>
      <CodeField form={form} name="code" label="Code" hint={`Sent to ${email}`} />
      {replacesPassword && <NewPasswordField form={form} name="newPassword" label="New password" />}
      <SubmitButton form={form} label={replacesPassword ? 'Save and sign in' : 'Sign in'} />
      <Columns minWidth={150} gap={0}>
        <ResendCodeButton email={email} />
        <Button
          variant="quiet"
          label="Change address"
          onPress={() => goTo({ ...step, name: 'askForCode' })}
        />
      </Columns>
    </>
  );
}
