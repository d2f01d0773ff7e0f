import { FormSheet } from '@/components/form/FormSheet';
import { useZodForm } from '@/components/form/useZodForm';
import { openSheet, type Close } from '@/components/overlays';
import { Text } from '@/components/Text';
import { toast } from '@/components/toast';
import { MemberList } from '@/features/team/components/MemberList';
import { useMembers, useReadRecords } from '@/sync/hooks';
import { useSaveMany } from '@/sync/useSaveMany';
import { isLead } from '@domain/access';
import type { CustomerRequest } from '@domain/records/request';
import type { Member } from '@domain/records/user';
import { countOf } from '@domain/text/plural';
import { memo, useMemo } from 'react';
import { useController, type Control } from 'react-hook-form';
import { z } from 'zod';
import { latestOf, shareEdits, tallyPeople } from '../sharingEdits';
import { AloneNotice } from './AloneNotice';
import { MemberChoice } from './MemberChoice';

/** Holds only the members whose tick was touched, so that everyone else stays as they are. */
const schema = z.object({ decided: z.record(z.string(), z.boolean()) });

/** Resolves with nothing if the user backs out. */
export const askToShare = (requests: readonly CustomerRequest[]) =>
  openSheet<true>((close) => <ShareSheet requests={requests} close={close} />);

function ShareSheet({
  requests,
  close,
}: {
  requests: readonly CustomerRequest[];
  close: Close<true>;
}) {
  const readRecords = useReadRecords();
  const saveMany = useSaveMany();

  const form = useZodForm(schema, { decided: {} }, async ({ decided }) => {
    const changes = shareEdits(latestOf(requests, readRecords()), decided);
    await saveMany(changes);
    close(true);
    if (changes.length > 0) toast.success('Sharing updated');
  });
  return (
    <FormSheet
      title={`Share ${requests.length > 1 ? countOf(requests.length, 'request') : 'request'}`}
      form={{ ...form, isDirty: false }}
      onClose={close}
    >
      <Text ink="supporting">Those you tick can view, edit and add notes, and get alerts.</Text>
      <AloneNotice />
      <Sharers control={form.control} requests={requests} />
    </FormSheet>
  );
}

/** Kept apart from the form, which is redrawn twice on its way to saving. */
const Sharers = memo(function Sharers({
  control,
  requests,
}: {
  control: Control<z.infer<typeof schema>>;
  requests: readonly CustomerRequest[];
}) {
  const members = useMembers();
  const tallyOf = useMemo(() => tallyPeople(requests), [requests]);
  const {
    field: { value: decided, onChange },
  } = useController({ control, name: 'decided' });

  function choiceFor(member: Member) {
    const { shared, shareable } = tallyOf(member.id);
    const checked = decided[member.id] ?? (shared === shareable || (shared > 0 && 'mixed'));
    const remark =
      shareable === 0
        ? 'Assigned agent'
        : checked === 'mixed' && `Shares ${shared.toLocaleString()} of these`;
    return (
      <MemberChoice
        role="checkbox"
        member={member}
        detail={remark || (isLead(member) ? 'Lead: sees every request anyway' : member.email)}
        checked={checked}
        disabled={shareable === 0}
        onPress={() => onChange({ ...decided, [member.id]: checked !== true })}
      />
    );
  }

  return (
    <MemberList role="group" aria-label="Shared with" members={members}>
      {choiceFor}
    </MemberList>
  );
});
