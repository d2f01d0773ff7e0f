import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import type { Campaign } from '@domain/records/campaign';
import { formatMoney } from '@domain/text/formatMoney';
import { openCampaignSheet } from './CampaignSheet';
import { OriginGroups } from './OriginGroups';
import { OriginRow } from './OriginRow';

export function CampaignList({ campaigns }: { campaigns: readonly Campaign[] }) {
  if (campaigns.length === 0) {
    return (
      <EmptyState
        icon="megaphone"
        title="No campaigns yet"
        hint="Name an advert or a mailing, with what it cost, and see what each win from it costs you."
        action={<Button icon="add" label="Add a campaign" onPress={() => openCampaignSheet()} />}
      />
    );
  }
  return (
    <OriginGroups origins={campaigns} activeTitle="Running">
      {(campaign) => (
        <OriginRow
          key={campaign.id}
          type="campaign"
          origin={campaign}
          icon="megaphone"
          detail={
            campaign.cost === null ? 'No cost given' : formatMoney(campaign.cost, campaign.currency)
          }
          onEdit={() => openCampaignSheet(campaign)}
        />
      )}
    </OriginGroups>
  );
}
