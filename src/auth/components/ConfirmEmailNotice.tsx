import { accountCalls } from '@/api/accountCalls';
import { Button } from '@/components/Button';
import { FormSheet } from '@/components/form/FormSheet';
import { useZodForm } from '@/components/form/useZodForm';
import { Notice } from '@/components/Notice';
import { openSheet } from '@/components/overlays';
import { toast } from '@/components/toast';
import { confirmEmailBody } from '@domain/accounts';
import { useAccount, useSession } from '../useSession';
import { CodeField } from './accountFields';
import { ResendCodeButton } from './ResendCodeButton';

export function ConfirmEmailNotice() {
  const { user } = useAccount();
  if (user.emailConfirmed) return null;
  return (
    <Notice
      icon="mail-unread"
      title="Confirm your e-mail"
      detail={`We sent a code to ${user.email}.`}
    >
      <Button
        variant="outlined"
        label="Enter code"
        onPress={() => openSheet((close) => <ConfirmEmailSheet onClose={close} />)}
      />
    </Notice>
  );
}

function ConfirmEmailSheet({ onClose }: { onClose(): void }) {
  const session = useSession();
  const { user, api } = useAccount();
  const form = useZodForm(confirmEmailBody, { code: '' }, async ({ code }) => {
    await session.update((await accountCalls(api).confirmEmail(code)).user);
    toast.success('Your e-mail is confirmed');
    onClose();
  });
  return (
    <FormSheet title="Enter your code" saveLabel="Confirm" form={form} onClose={onClose}>
      <CodeField form={form} name="code" label="Code" hint={`Sent to ${user.email}`} />
      <ResendCodeButton email={user.email} />
    </FormSheet>
  );
}
