import { Avatar } from '@/components/Avatar';
import { Card } from '@/components/Card';
import { pickOption } from '@/components/pickOption';
import { Row, RowGroup, SwitchRow } from '@/components/Row';
import { Text } from '@/components/Text';
import { MemberList } from '@/features/team/components/MemberList';
import { useMembers, useSave, useTeam } from '@/sync/hooks';
import { edits } from '@domain/sync/edits';
import { countOf } from '@domain/text/plural';

const describeWait = (minutes: number) =>
  minutes % 60 === 0 ? countOf(minutes / 60, 'hour') : countOf(minutes, 'minute');

const WAITS = [5, 15, 30, 60, 120, 240, 1440].map((minutes) => ({
  value: String(minutes),
  label: describeWait(minutes),
}));

export function RotationSettings() {
  const team = useTeam();
  const members = useMembers();
  const save = useSave();

  async function pickWait() {
    const minutes = await pickOption({
      title: 'Response time',
      options: WAITS,
      chosen: String(team.responseMinutes),
    });
    if (minutes) await save(edits.update('team', team.id, { responseMinutes: Number(minutes) }));
  }

  return (
    <>
      <RowGroup title="Response time">
        <Row
          icon="timer"
          tone="orange"
          title={describeWait(team.responseMinutes)}
          detail="Leads are alerted if an entry is still new after this long"
          onPress={pickWait}
        />
      </RowGroup>
      <Card title="Who takes a turn">
        <MemberList members={members}>
          {({ id, name }) => (
            <SwitchRow
              leading={<Avatar name={name} size={36} />}
              title={name}
              value={!team.outOfRotation.includes(id)}
              onChange={(takesTurn) =>
                save(edits[takesTurn ? 'remove' : 'add']('team', team.id, { outOfRotation: [id] }))
              }
            />
          )}
        </MemberList>
      </Card>
      <Text variant="secondary" ink="supporting">
        A customer with an open request goes to that request’s agent. With nobody switched on,
        entries go to a lead.
      </Text>
    </>
  );
}
