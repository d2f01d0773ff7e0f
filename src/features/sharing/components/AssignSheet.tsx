import { SwitchField } from '@/components/form/ChoiceField';
import { FormSheet } from '@/components/form/FormSheet';
import { useZodForm } from '@/components/form/useZodForm';
import { Notice } from '@/components/Notice';
import { openSheet, type Close } from '@/components/overlays';
import { toast } from '@/components/toast';
import { MemberList } from '@/features/team/components/MemberList';
import { useDescribeMember } from '@/features/team/hooks/useDescribeMember';
import { memberName, useMe, useMembers, useReadRecords } from '@/sync/hooks';
import { useSaveMany } from '@/sync/useSaveMany';
import { isLead } from '@domain/access';
import { requiredId } from '@domain/fields';
import type { CustomerRequest } from '@domain/records/request';
import { countOf } from '@domain/text/plural';
import { useController } from 'react-hook-form';
import { z } from 'zod';
import { assignEdits, commonAssignee, latestOf } from '../sharingEdits';
import { AloneNotice } from './AloneNotice';
import { MemberChoice } from './MemberChoice';

const schema = z.object({ assigneeId: requiredId('Choose a member'), keepsAccess: z.boolean() });

type Outcome = 'stillVisible' | 'outOfSight';

/** Resolves with nothing if the user backs out. */
export const askToAssign = (requests: readonly CustomerRequest[]) =>
  openSheet<Outcome>((close) => <AssignSheet requests={requests} close={close} />);

function AssignSheet({
  requests,
  close,
}: {
  requests: readonly CustomerRequest[];
  close: Close<Outcome>;
}) {
  const me = useMe();
  const members = useMembers();
  const describe = useDescribeMember();
  const readRecords = useReadRecords();
  const saveMany = useSaveMany();
  const givesAway = (assigneeId: string) => !isLead(me) && assigneeId !== me.id;

  const form = useZodForm(
    schema,
    { assigneeId: commonAssignee(requests), keepsAccess: true },
    async ({ assigneeId, keepsAccess }) => {
      const keptBy = givesAway(assigneeId) && keepsAccess ? [me.id] : [];
      await saveMany(assignEdits(latestOf(requests, readRecords()), assigneeId, keptBy));
      close(givesAway(assigneeId) && !keepsAccess ? 'outOfSight' : 'stillVisible');
      toast.success(`Assigned to ${memberName(readRecords(), assigneeId)}`);
    },
  );
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control: form.control, name: 'assigneeId' });

  return (
    <FormSheet
      title={`Assign ${requests.length > 1 ? countOf(requests.length, 'request') : 'request'}`}
      saveLabel="Assign"
      form={{ ...form, isDirty: false }}
      onClose={close}
    >
      <AloneNotice />
      {error?.message !== undefined && <Notice tone="red" title={error.message} />}
      {!isLead(me) && (
        <SwitchField
          form={form}
          name="keepsAccess"
          label="Share with me"
          hint="Otherwise you no longer see what you hand over."
        />
      )}
      <MemberList role="radiogroup" aria-label="Assigned agent" members={members}>
        {(member) => (
          <MemberChoice
            role="radio"
            member={member}
            detail={describe(member)}
            checked={member.id === value}
            onPress={() => onChange(member.id)}
          />
        )}
      </MemberList>
    </FormSheet>
  );
}
