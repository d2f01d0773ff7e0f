import { ChoiceField, PickerField, SwitchField } from '@/components/form/ChoiceField';
import { Columns } from '@/components/layout';
import { useListingOptions } from '@/features/listings/hooks/useListingOptions';
import { useList, useMe, useMembers } from '@/sync/hooks';
import { namedOptions, optionsFrom } from '@/utils/options';
import { isLead } from '@domain/access';
import { REQUEST_FIELD_LABELS as LABELS, SOURCE_LABELS } from '@domain/labels';
import { managesRequest, type CustomerRequest } from '@domain/records/request';
import { useWatch } from 'react-hook-form';
import type { RequestFormState } from './useRequestForm';

export function HandlingFields({
  form,
  request,
}: {
  form: RequestFormState;
  request: CustomerRequest | undefined;
}) {
  const me = useMe();
  const members = useMembers();
  const listingOptions = useListingOptions();
  const [sourceKind, assigneeId] = useWatch({
    control: form.control,
    name: ['source', 'assigneeId'],
  });
  // What is retired stays on offer only to the request that already has it.
  const campaigns = useList('campaign').filter(
    ({ id, active }) => active || id === request?.campaignId,
  );
  const sources = useList('source').filter(
    ({ id, active, kind }) => kind === sourceKind && (active || id === request?.sourceId),
  );

  const mayAssign = members.length > 1 && (!request || managesRequest(me, request));
  return (
    <>
      <ChoiceField
        form={form}
        name="source"
        label={LABELS.source}
        options={optionsFrom(SOURCE_LABELS)}
        onChosen={() => form.setValue('sourceId', null)}
      />
      <Columns minWidth={260}>
        {sources.length > 0 && (
          <PickerField
            form={form}
            name="sourceId"
            label={LABELS.sourceId}
            noneLabel="None"
            options={namedOptions(sources)}
          />
        )}
        {campaigns.length > 0 && (
          <PickerField
            form={form}
            name="campaignId"
            label={LABELS.campaignId}
            noneLabel="None"
            options={namedOptions(campaigns)}
          />
        )}
        {listingOptions.length > 0 && (
          <PickerField
            form={form}
            name="listingId"
            label={LABELS.listingId}
            noneLabel="None"
            options={listingOptions}
          />
        )}
        {mayAssign && (
          <PickerField
            form={form}
            name="assigneeId"
            label={LABELS.assigneeId}
            options={namedOptions(members)}
          />
        )}
      </Columns>
      {mayAssign && assigneeId !== me.id && !isLead(me) && (
        <SwitchField
          form={form}
          name="keepsAccess"
          label="Share with me"
          hint="Otherwise you will no longer see this request."
        />
      )}
    </>
  );
}
