import { accountCalls } from '@/api/accountCalls';
import { NewPasswordField } from '@/auth/components/accountFields';
import { useAccount, useSession } from '@/auth/useSession';
import { FormSheet } from '@/components/form/FormSheet';
import { PasswordField } from '@/components/form/TextField';
import { useZodForm } from '@/components/form/useZodForm';
import { openSheet } from '@/components/overlays';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { toast } from '@/components/toast';
import { setPasswordBody } from '@domain/accounts';

export function PasswordRow() {
  const { hasPassword } = useAccount().user;
  const title = hasPassword ? 'Change password' : 'Set a password';
  return (
    <Row
      icon="key"
      tone="orange"
      title={title}
      detail={hasPassword ? 'Also signs out your other devices' : 'You sign in with e-mailed codes'}
      onPress={() => openSheet((close) => <PasswordSheet title={title} onClose={close} />)}
    />
  );
}

function PasswordSheet({ title, onClose }: { title: string; onClose(): void }) {
  const session = useSession();
  const { user, api } = useAccount();
  const form = useZodForm(
    setPasswordBody,
    { currentPassword: user.hasPassword ? '' : undefined, password: '' },
    async (values) => {
      const answer = await accountCalls(api).setPassword(values);
      toast.success('Password saved', { detail: 'Your other devices were signed out.' });
      onClose();
      await session.update(answer.user);
    },
  );
  return (
    <FormSheet title={title} saveLabel="Save password" form={form} onClose={onClose}>
      {user.hasPassword && (
        <PasswordField
          form={form}
          name="currentPassword"
          label="Current password"
          hint="Forgotten it? Sign out, and reset it with a code."
          autoComplete="current-password"
        />
      )}
      <NewPasswordField form={form} name="password" label="New password" />
      <Text ink="supporting">You stay signed in here, and nowhere else.</Text>
    </FormSheet>
  );
}
