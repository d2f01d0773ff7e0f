import { SubmitButton } from '@/components/form/SubmitButton';
import { TextField } from '@/components/form/TextField';
import { useZodForm } from '@/components/form/useZodForm';
import { joinTeamBody } from '@domain/accounts';
import { useEnterTeam } from '../useEnterTeam';

export function JoinTeamForm() {
  const { enter, userName, needsName } = useEnterTeam();
  const form = useZodForm(joinTeamBody, { inviteCode: '', userName }, (values) =>
    enter((calls) => calls.joinTeam(values)),
  );
  return (
    <>
      {needsName && <TextField form={form} name="userName" label="Your name" autoComplete="name" />}
      <TextField
        form={form}
        name="inviteCode"
        label="Invite code"
        hint="Your team’s lead finds it under Team."
        icon="key"
        autoCapitalize="characters"
        autoCorrect={false}
        onSubmitEditing={form.submit}
      />
      <SubmitButton form={form} label="Join team" />
    </>
  );
}
