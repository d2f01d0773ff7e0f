import { erasureCalls } from '@/api/erasureCalls';
import { CodeField } from '@/auth/components/accountFields';
import { useAccount, useSession } from '@/auth/useSession';
import { Button } from '@/components/Button';
import { PickerField } from '@/components/form/ChoiceField';
import { FormSheet } from '@/components/form/FormSheet';
import { PasswordField } from '@/components/form/TextField';
import { useZodForm } from '@/components/form/useZodForm';
import { Text } from '@/components/Text';
import { toast } from '@/components/toast';
import type { Option } from '@/utils/options';
import { deleteMyDataBody } from '@domain/erasure/terms';
import { useWatch } from 'react-hook-form';

interface Props {
  /** What will happen, in a sentence. */
  outcome: string;
  /** For a team's last lead: who could take over. */
  successors?: readonly Option[];
  onClose(): void;
}

export function DeleteMyDataSheet({ outcome, successors, onClose }: Props) {
  const session = useSession();
  const { user, api } = useAccount();
  const form = useZodForm(
    deleteMyDataBody,
    { successorId: null, ...(user.hasPassword ? { password: '' } : { code: '' }) },
    async (values) => {
      await erasureCalls(api).deleteMyData(values);
      await session.signOut('erased');
    },
  );
  const usesCode = useWatch({ control: form.control, name: 'code' }) !== undefined;

  async function mailCode() {
    await session.calls.mailCode(user.email);
    toast.success('A code is on its way', { detail: user.email });
    form.reset({ successorId: form.getValues('successorId'), code: '' });
  }

  return (
    <FormSheet
      title="Delete your data?"
      saveLabel="Delete for good"
      destructive
      form={form}
      onClose={onClose}
    >
      <Text ink="supporting">{`${outcome} This cannot be undone.`}</Text>
      {successors && (
        <PickerField
          form={form}
          name="successorId"
          label="New lead"
          hint="You are the only lead, so someone must take over."
          options={successors}
          required
        />
      )}
      {usesCode ? (
        <CodeField
          form={form}
          name="code"
          label="Code"
          hint="Six digits, to show that it is you."
        />
      ) : (
        <PasswordField
          form={form}
          name="password"
          label="Password"
          autoComplete="current-password"
        />
      )}
      <Button
        variant="quiet"
        label={usesCode ? 'E-mail me a code' : 'E-mail me a code instead'}
        onPress={mailCode}
      />
    </FormSheet>
  );
}
