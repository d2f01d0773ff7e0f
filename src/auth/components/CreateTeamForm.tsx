import { SubmitButton } from '@/components/form/SubmitButton';
import { TextField } from '@/components/form/TextField';
import { useZodForm } from '@/components/form/useZodForm';
import { TeamBasicsFields } from '@/features/team/components/TeamBasicsFields';
import { deviceRegion } from '@/utils/regions';
import { createTeamBody } from '@domain/accounts';
import { useEnterTeam } from '../useEnterTeam';

export function CreateTeamForm() {
  const { enter, userName, needsName } = useEnterTeam();
  const form = useZodForm(createTeamBody, { name: '', userName, ...deviceRegion() }, (values) =>
    enter((calls) => calls.createTeam(values)),
  );
  return (
    <>
      {needsName && <TextField form={form} name="userName" label="Your name" autoComplete="name" />}
      <TeamBasicsFields form={form} />
      <SubmitButton form={form} label="Create team" />
    </>
  );
}
