import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { TabbedPanels } from '@/components/TabbedPanels';
import { LeadsOnly } from '@/navigation/LeadsOnly';
import { useList } from '@/sync/hooks';
import { router, useLocalSearchParams } from 'expo-router';
import { CampaignList } from '../components/CampaignList';
import { openCampaignSheet } from '../components/CampaignSheet';
import { SourceList } from '../components/SourceList';
import { openSourceSheet } from '../components/SourceSheet';

export function CampaignsScreen() {
  const onSources = useLocalSearchParams().tab === 'sources';
  const campaigns = useList('campaign');
  const sources = useList('source');
  return (
    <LeadsOnly title="Campaigns">
      <Screen
        title="Campaigns"
        subtitle="Where requests come from"
        actions={
          <>
            <IconButton
              icon="add"
              variant="filled"
              label={onSources ? 'New source' : 'New campaign'}
              onPress={() => (onSources ? openSourceSheet() : openCampaignSheet())}
            />
            <IconButton
              icon="bar-chart"
              label="See the report"
              onPress={() => router.push(`/performance?tab=${onSources ? 'sources' : 'campaigns'}`)}
            />
          </>
        }
      >
        <TabbedPanels
          panels={[
            {
              key: 'campaigns',
              label: 'Campaigns',
              count: campaigns.length,
              content: <CampaignList campaigns={campaigns} />,
            },
            {
              key: 'sources',
              label: 'Sources',
              count: sources.length,
              content: <SourceList sources={sources} />,
            },
          ]}
        />
      </Screen>
    </LeadsOnly>
  );
}
