import { Card } from '@/components/Card';
import { FormSheet } from '@/components/form/FormSheet';
import { useZodForm } from '@/components/form/useZodForm';
import { openSheet } from '@/components/overlays';
import { Row, Rows, SwitchRow } from '@/components/Row';
import { Text } from '@/components/Text';
import { useSave, useTeam } from '@/sync/hooks';
import { createTeamBody } from '@domain/accounts';
import { fieldNames } from '@domain/records/RecordRules';
import { teamBasics, type Team } from '@domain/records/team';
import { edits } from '@domain/sync/edits';
import { router } from 'expo-router';
import pick from 'lodash/pick.js';
import { TeamBasicsFields } from './TeamBasicsFields';

export function TeamSettingsCard() {
  const team = useTeam();
  const save = useSave();
  return (
    <Card title="Team settings">
      <Rows>
        <Row
          icon="business"
          tone="blue"
          title="Name and region"
          detail={[team.name, team.currency, team.timeZone.replaceAll('_', ' ')].join(' · ')}
          onPress={() => openSheet((close) => <BasicsSheet opened={team} onClose={close} />)}
        />
        <Row
          icon="globe"
          tone="teal"
          title="Inquiry form"
          detail={
            team.intakeEnabled
              ? 'On: inquiries go to members in turn'
              : 'Take inquiries from your website'
          }
          onPress={() => router.push('/team/intake')}
        />
        <SwitchRow
          icon="trophy"
          tone="yellow"
          title="League"
          detail="Rank members by their points each month"
          value={team.leagueEnabled}
          onChange={(leagueEnabled) => save(edits.update('team', team.id, { leagueEnabled }))}
        />
      </Rows>
    </Card>
  );
}

function BasicsSheet({ opened, onClose }: { opened: Team; onClose(): void }) {
  const save = useSave();
  const form = useZodForm(createTeamBody, pick(opened, fieldNames(teamBasics)), async (values) => {
    await save(...edits.changedSince('team', opened, values));
    onClose();
  });
  return (
    <FormSheet title="Name and region" form={form} onClose={onClose}>
      <TeamBasicsFields form={form} />
      <Text variant="secondary" ink="supporting">
        These decide how a local phone number is read, the currency of new records, and when a
        league month ends. Saved amounts are not converted.
      </Text>
    </FormSheet>
  );
}
