import { Avatar } from '@/components/Avatar';
import { Card } from '@/components/Card';
import { FormSheet } from '@/components/form/FormSheet';
import { PhoneField, TextField } from '@/components/form/TextField';
import { useZodForm } from '@/components/form/useZodForm';
import { IconButton } from '@/components/IconButton';
import { Column, Inline } from '@/components/layout';
import { openSheet } from '@/components/overlays';
import { Text } from '@/components/Text';
import { useMe, useSave, useTeam } from '@/sync/hooks';
import { personName } from '@domain/fields';
import { ROLE_LABELS } from '@domain/labels';
import type { Member } from '@domain/records/user';
import { edits } from '@domain/sync/edits';
import { formatPhone } from '@domain/text/phone';
import { typedPhone } from '@domain/text/typedFields';
import { z } from 'zod';

export function ProfileCard() {
  const me = useMe();
  const team = useTeam();
  return (
    <Card>
      <Inline gap={14}>
        <Avatar name={me.name} size={54} />
        <Column gap={1} grow>
          <Text variant="heading" level={2}>
            {me.name}
          </Text>
          <Text ink="supporting">{`${ROLE_LABELS[me.role]} at ${team.name}`}</Text>
          <Text variant="secondary" ink="supporting">
            {[me.email, me.phone && formatPhone(me.phone)].filter(Boolean).join(' · ')}
          </Text>
        </Column>
        <IconButton
          icon="create"
          label="Edit profile"
          onPress={() => openSheet((close) => <ProfileSheet opened={me} onClose={close} />)}
        />
      </Inline>
    </Card>
  );
}

function ProfileSheet({ opened, onClose }: { opened: Member; onClose(): void }) {
  const save = useSave();
  const schema = z.object({ name: personName, phone: typedPhone(useTeam().country) });
  const form = useZodForm(
    schema,
    { name: opened.name, phone: formatPhone(opened.phone ?? '') },
    async (values) => {
      await save(...edits.changedSince('user', opened, values));
      onClose();
    },
  );
  return (
    <FormSheet title="Your profile" form={form} onClose={onClose}>
      <TextField form={form} name="name" label="Name" required autoComplete="name" />
      <PhoneField form={form} name="phone" label="Phone" hint="Your team can see it." />
    </FormSheet>
  );
}
