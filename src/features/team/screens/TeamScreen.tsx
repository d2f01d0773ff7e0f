import { Column, Columns } from '@/components/layout';
import { Screen } from '@/components/Screen';
import { PerformanceCard } from '@/features/performance/components/PerformanceCard';
import { useList, useMe, useTeam } from '@/sync/hooks';
import { isLead } from '@domain/access';
import { countOf } from '@domain/text/plural';
import { InviteCard } from '../components/InviteCard';
import { MembersCard } from '../components/MembersCard';
import { TeamSettingsCard } from '../components/TeamSettingsCard';

export function TeamScreen() {
  const team = useTeam();
  const leads = isLead(useMe());
  const size = countOf(useList('user').length, 'member');
  return (
    <Screen title="Team" subtitle={`${team.name} · ${size}`}>
      <Columns minWidth={360}>
        <Column>
          {leads && team.inviteCode !== null && <InviteCard code={team.inviteCode} />}
          <MembersCard />
        </Column>
        <Column>
          <PerformanceCard />
          {leads && <TeamSettingsCard />}
        </Column>
      </Columns>
    </Screen>
  );
}
