import { ChoiceField, PickerField } from '@/components/form/ChoiceField';
import { FormScreen, FormSection } from '@/components/form/FormScreen';
import { MoneyField, TextField } from '@/components/form/TextField';
import { Columns } from '@/components/layout';
import { useList, useMembers } from '@/sync/hooks';
import { namedOptions, optionsFrom } from '@/utils/options';
import { currencyOptions } from '@/utils/regions';
import { PROPERTY_LABELS, TRANSACTION_LABELS } from '@domain/labels';
import { LISTING_FIELD_LABELS as LABELS, LISTING_STATUS_LABELS } from '@domain/listings/labels';
import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { PhotosSection } from './PhotosSection';
import { useListingForm, type ListingFormState, type ListingStart } from './useListingForm';

export function ListingForm(start: ListingStart) {
  const form = useListingForm(start);
  const isNew = !start.listing;
  return (
    <FormScreen
      title={isNew ? 'New listing' : 'Edit listing'}
      backTo="/listings"
      saveLabel="Save listing"
      form={form}
    >
      <FormSection title="Property">
        <PropertyFields form={form} />
      </FormSection>
      <PhotosSection album={form.album} isNew={isNew} />
      <FormSection title="Handling">
        <HandlingFields form={form} isNew={isNew} />
      </FormSection>
    </FormScreen>
  );
}

const fieldsOf = (form: ListingFormState) => (name: keyof typeof LABELS) => ({
  form,
  name,
  label: LABELS[name],
});

function PropertyFields({ form }: { form: ListingFormState }) {
  const field = fieldsOf(form);
  const currency = useWatch({ control: form.control, name: 'currency' });
  return (
    <>
      <TextField {...field('title')} required />
      <ChoiceField
        {...field('transactionType')}
        required
        options={optionsFrom(TRANSACTION_LABELS)}
      />
      <ChoiceField {...field('propertyType')} options={optionsFrom(PROPERTY_LABELS)} />
      <Columns minWidth={120}>
        <MoneyField {...field('price')} required currency={currency} />
        <PickerField {...field('currency')} options={currencyOptions(currency)} />
        <TextField {...field('areaM2')} inputMode="decimal" />
        <TextField {...field('rooms')} placeholder="3, 2+1, Studio" />
      </Columns>
      <TextField
        {...field('addressText')}
        hint="Name the district, so that requests for that area find it"
        autoCapitalize="words"
      />
      <TextField {...field('description')} multiline />
    </>
  );
}

function HandlingFields({ form, isNew }: { form: ListingFormState; isNew: boolean }) {
  const field = fieldsOf(form);
  const members = useMembers();
  const projects = useList('project');
  const customers = useList('customer');
  const owners = useMemo(
    () => customers.map(({ id, name, phones }) => ({ value: id, label: name, hint: phones[0] })),
    [customers],
  );
  return (
    <>
      <ChoiceField {...field('status')} options={optionsFrom(LISTING_STATUS_LABELS)} />
      <Columns minWidth={260}>
        {owners.length > 0 && (
          <PickerField {...field('customerId')} noneLabel="None" options={owners} />
        )}
        {projects.length > 0 && (
          <PickerField {...field('projectId')} noneLabel="None" options={namedOptions(projects)} />
        )}
        {!isNew && members.length > 1 && (
          <PickerField {...field('ownerId')} options={namedOptions(members)} />
        )}
      </Columns>
    </>
  );
}
