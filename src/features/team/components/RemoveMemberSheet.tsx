import { teamCalls } from '@/api/teamCalls';
import { useAccount } from '@/auth/useSession';
import { PickerField } from '@/components/form/ChoiceField';
import { Field } from '@/components/form/Field';
import { FormSheet } from '@/components/form/FormSheet';
import { useZodForm } from '@/components/form/useZodForm';
import { Inline } from '@/components/layout';
import { openSheet, type Close } from '@/components/overlays';
import { Pill } from '@/components/Pill';
import { Text } from '@/components/Text';
import { toast } from '@/components/toast';
import { RECORD_LOOK } from '@/features/records/recordLook';
import { useNow } from '@/hooks/useNow';
import { useMe, useMembers, useSelect, useSync } from '@/sync/hooks';
import { isLive } from '@domain/records';
import { fieldNames } from '@domain/records/RecordRules';
import type { Member } from '@domain/records/user';
import { workOf } from '@domain/team/handOver';
import { removeMemberBody } from '@domain/team/removal';
import { countOf } from '@domain/text/plural';
import { toInstant } from '@domain/time';
import mapValues from 'lodash/mapValues.js';
import { useDescribeMember } from '../hooks/useDescribeMember';

const WORK_NOUNS = {
  request: 'request',
  customer: 'customer',
  listing: 'listing',
  project: 'project',
  task: 'open task',
  appointment: 'coming appointment',
};

/** Resolves with true once the member is removed. */
export const askToRemove = (member: Member) =>
  openSheet<true>((close) => <RemoveMemberSheet member={member} close={close} />);

function RemoveMemberSheet({ member, close }: { member: Member; close: Close<true> }) {
  const { api } = useAccount();
  const sync = useSync();
  const isMe = useMe().id === member.id;
  const describe = useDescribeMember();
  const successors = useMembers()
    .filter(({ id }) => id !== member.id)
    .map((other) => ({ value: other.id, label: other.name, hint: describe(other) }));

  const form = useZodForm(removeMemberBody, {}, async ({ successorId }) => {
    // Waiting changes go first, as any that name the leaver would be refused afterwards.
    await sync.syncNow();
    await teamCalls(api).removeMember(member.id, successorId);
    await sync.syncNow();
    close(true);
    toast.success(isMe ? 'You left the team' : `${member.name} was removed`);
  });

  return (
    <FormSheet
      title={isMe ? 'Leave the team?' : `Remove ${member.name}?`}
      saveLabel={isMe ? 'Hand over and leave' : 'Hand over and remove'}
      destructive
      form={{ ...form, isDirty: false }}
      onClose={close}
    >
      <Text ink="supporting">
        {isMe
          ? 'You lose access at once, and your devices are cleared. Your name stays on what you wrote.'
          : 'They lose access at once, and their devices are cleared. Their name stays on what they wrote, and the invite code is replaced.'}
      </Text>
      <WorkToHandOver memberId={member.id} />
      <PickerField
        form={form}
        name="successorId"
        label="Who takes over"
        required
        options={successors}
      />
    </FormSheet>
  );
}

function WorkToHandOver({ memberId }: { memberId: string }) {
  const now = toInstant(useNow());
  const counts = useSelect((records) =>
    mapValues(workOf(records, memberId, now), (held) => held.filter(isLive).length),
  );
  const types = fieldNames(WORK_NOUNS).filter((type) => counts[type] > 0);
  if (types.length === 0) return null;
  return (
    <Field label="What passes on">
      <Inline wrap>
        {types.map((type) => (
          <Pill key={type} {...RECORD_LOOK[type]} label={countOf(counts[type], WORK_NOUNS[type])} />
        ))}
      </Inline>
    </Field>
  );
}
