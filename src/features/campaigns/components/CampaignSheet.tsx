import { PickerField } from '@/components/form/ChoiceField';
import { FormSheet } from '@/components/form/FormSheet';
import { MoneyField, TextField } from '@/components/form/TextField';
import { useZodForm } from '@/components/form/useZodForm';
import { Columns } from '@/components/layout';
import { openSheet } from '@/components/overlays';
import { useTeam } from '@/sync/hooks';
import { useSaveRecord } from '@/sync/useSaveRecord';
import { currencyOptions } from '@/utils/regions';
import { campaignFields, type Campaign } from '@domain/records/campaign';
import { typedAmount } from '@domain/text/typedFields';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';

const schema = z.object({
  name: campaignFields.name,
  cost: typedAmount,
  currency: campaignFields.currency,
});

export const openCampaignSheet = (campaign?: Campaign) =>
  openSheet((close) => <CampaignSheet campaign={campaign} onClose={close} />);

function CampaignSheet({ campaign, onClose }: { campaign: Campaign | undefined; onClose(): void }) {
  const team = useTeam();
  const saveCampaign = useSaveRecord('campaign', campaign);
  const defaults = {
    name: campaign?.name ?? '',
    cost: String(campaign?.cost ?? ''),
    currency: (campaign ?? team).currency,
  };
  const form = useZodForm(schema, defaults, async (values) => {
    await saveCampaign(values);
    onClose();
  });
  const currency = useWatch({ control: form.control, name: 'currency' });
  return (
    <FormSheet title={campaign ? 'Edit campaign' : 'New campaign'} form={form} onClose={onClose}>
      <TextField
        form={form}
        name="name"
        label="Name"
        required
        autoFocus={!campaign}
        onSubmitEditing={form.submit}
      />
      <Columns minWidth={130}>
        <MoneyField
          form={form}
          name="cost"
          label="Cost"
          hint="All that it has cost so far"
          currency={currency}
          onSubmitEditing={form.submit}
        />
        <PickerField
          form={form}
          name="currency"
          label="Currency"
          options={currencyOptions(currency)}
        />
      </Columns>
    </FormSheet>
  );
}
