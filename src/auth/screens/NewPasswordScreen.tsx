import { accountCalls } from '@/api/accountCalls';
import { Button } from '@/components/Button';
import { SubmitButton } from '@/components/form/SubmitButton';
import { useZodForm } from '@/components/form/useZodForm';
import { WelcomeFrame } from '@/components/WelcomeFrame';
import { setPasswordBody } from '@domain/accounts';
import { NewPasswordField } from '../components/accountFields';
import { useAccount, useSession } from '../useSession';

export function NewPasswordScreen() {
  const session = useSession();
  const { api } = useAccount();
  const carryOn = () => session.state.setState({ notice: null });
  const form = useZodForm(setPasswordBody, { password: '' }, async (values) => {
    await session.update((await accountCalls(api).setPassword(values)).user);
    carryOn();
  });
  return (
    <WelcomeFrame
      title="Choose a new password"
      subtitle="Your address is now confirmed. The password set before that, and all other sign-ins, have ended, in case they were not yours."
    >
      <NewPasswordField form={form} name="password" label="New password" />
      <SubmitButton form={form} label="Save password" />
      <Button variant="quiet" label="Keep signing in with codes" onPress={carryOn} />
    </WelcomeFrame>
  );
}
