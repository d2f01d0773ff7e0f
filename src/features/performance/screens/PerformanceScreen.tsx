import { Chip } from '@/components/Chip';
import { PeriodChips } from '@/components/period/PeriodChips';
import { formatSpan } from '@/components/period/periods';
import { pickOption } from '@/components/pickOption';
import { Screen } from '@/components/Screen';
import { Skeleton } from '@/components/Skeleton';
import { TabbedPanels } from '@/components/TabbedPanels';
import { Text } from '@/components/Text';
import { useMe, useMemberName, useMembers } from '@/sync/hooks';
import { namedOptions } from '@/utils/options';
import { isLead } from '@domain/access';
import { router, useLocalSearchParams } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { MemberTable } from '../components/MemberTable';
import { OriginTable } from '../components/OriginTable';
import { PerformanceOverview } from '../components/PerformanceOverview';
import { usePerformance, type Performance } from '../hooks/usePerformance';
import { usePeriodChoice } from '../hooks/usePeriodChoice';

const WHOLE_TEAM = { value: '', label: 'Whole team' };

export function PerformanceScreen() {
  const { member = '' } = useLocalSearchParams<{ member?: string }>();
  const performance = usePerformance(member);
  const leads = isLead(useMe());
  const seesOthers = useMembers().length > 1 && leads;
  return (
    <Screen
      title="Performance"
      subtitle={leads ? undefined : 'Your own figures'}
      actions={seesOthers && <MemberChooser memberId={member} />}
    >
      <PeriodChips {...usePeriodChoice()} />
      {performance ? (
        <Reports performance={performance} byMember={seesOthers && !member} />
      ) : (
        <Skeleton />
      )}
    </Screen>
  );
}

function MemberChooser({ memberId }: { memberId: string }) {
  const options = [WHOLE_TEAM, ...namedOptions(useMembers())];
  const name = useMemberName(memberId);
  const label = memberId ? name : WHOLE_TEAM.label;
  async function choose() {
    const member = await pickOption({ title: 'Whose figures?', options, chosen: memberId });
    if (member !== undefined) router.setParams({ member: member || undefined });
  }
  return (
    <View style={styles.chooser}>
      <Chip
        icon={memberId ? 'person' : 'people'}
        label={label}
        aria-label={`Figures for: ${label}`}
        chosen={Boolean(memberId)}
        onPress={choose}
      />
    </View>
  );
}

function Reports({ performance, byMember }: { performance: Performance; byMember: boolean }) {
  const { period } = performance;
  return (
    <>
      {period.previous && (
        <Text
          variant="secondary"
          ink="supporting"
        >{`${formatSpan(period)}, compared with ${formatSpan(period.previous)}`}</Text>
      )}
      <TabbedPanels
        panels={[
          {
            key: 'overview',
            label: 'Overview',
            content: <PerformanceOverview performance={performance} />,
          },
          byMember && {
            key: 'members',
            label: 'Members',
            content: <MemberTable performance={performance} />,
          },
          {
            key: 'sources',
            label: 'Sources',
            content: <OriginTable origin="source" performance={performance} />,
          },
          {
            key: 'campaigns',
            label: 'Campaigns',
            content: <OriginTable origin="campaign" performance={performance} />,
          },
        ]}
      />
    </>
  );
}

const styles = StyleSheet.create({ chooser: { maxWidth: '50%' } });
