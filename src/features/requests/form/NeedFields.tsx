import { ChoiceField, PickerField } from '@/components/form/ChoiceField';
import { MoneyField, TextField } from '@/components/form/TextField';
import { Columns } from '@/components/layout';
import { optionsFrom } from '@/utils/options';
import { currencyOptions } from '@/utils/regions';
import {
  REQUEST_FIELD_LABELS as LABELS,
  PROPERTY_LABELS,
  SIDE_LABELS,
  TRANSACTION_LABELS,
} from '@domain/labels';
import { useWatch } from 'react-hook-form';
import type { RequestFormState } from './useRequestForm';

export function NeedFields({ form }: { form: RequestFormState }) {
  const currency = useWatch({ control: form.control, name: 'currency' });
  return (
    <>
      <Columns minWidth={300}>
        <ChoiceField
          form={form}
          name="transactionType"
          label={LABELS.transactionType}
          required
          options={optionsFrom(TRANSACTION_LABELS)}
        />
        <ChoiceField
          form={form}
          name="side"
          label={LABELS.side}
          options={optionsFrom(SIDE_LABELS)}
        />
      </Columns>
      <ChoiceField
        form={form}
        name="propertyType"
        label={LABELS.propertyType}
        options={optionsFrom(PROPERTY_LABELS)}
      />
      <Columns minWidth={120}>
        <MoneyField form={form} name="budgetMin" label={LABELS.budgetMin} currency={currency} />
        <MoneyField form={form} name="budgetMax" label={LABELS.budgetMax} currency={currency} />
        <PickerField
          form={form}
          name="currency"
          label={LABELS.currency}
          options={currencyOptions(currency)}
        />
      </Columns>
      <TextField
        form={form}
        name="targetArea"
        label={LABELS.targetArea}
        hint="Put a comma between areas"
        autoCapitalize="words"
      />
      <Columns minWidth={120}>
        <TextField form={form} name="minRooms" label={LABELS.minRooms} inputMode="numeric" />
        <TextField form={form} name="minAreaM2" label={LABELS.minAreaM2} inputMode="decimal" />
      </Columns>
      <TextField form={form} name="description" label={LABELS.description} multiline />
    </>
  );
}
