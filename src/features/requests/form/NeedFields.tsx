import { ChoiceField, PickerField } from '@/components/form/ChoiceField';
import { MoneyField, TextField } from '@/components/form/TextField';
import { Columns } from '@/components/layout';
import { optionsFrom } from '@/utils/options';
import { currencyOptions } from '@/utils/regions';
import {
  PROPERTY_LABELS,
  REQUEST_LABELS_BY_SIDE,
  SIDE_LABELS,
  TRANSACTION_LABELS,
} from '@domain/labels';
import { useWatch } from 'react-hook-form';
import type { RequestFormState } from './useRequestForm';

export function NeedFields({ form }: { form: RequestFormState }) {
  const [currency, side = 'seeking'] = useWatch({
    control: form.control,
    name: ['currency', 'side'],
  });
  const labels = REQUEST_LABELS_BY_SIDE[side];
  return (
    <>
      <Columns minWidth={300}>
        <ChoiceField
          form={form}
          name="transactionType"
          label={labels.transactionType}
          required
          options={optionsFrom(TRANSACTION_LABELS)}
        />
        <ChoiceField
          form={form}
          name="side"
          label={labels.side}
          options={optionsFrom(SIDE_LABELS)}
        />
      </Columns>
      <ChoiceField
        form={form}
        name="propertyType"
        label={labels.propertyType}
        options={optionsFrom(PROPERTY_LABELS)}
      />
      <Columns minWidth={120}>
        <MoneyField form={form} name="budgetMin" label={labels.budgetMin} currency={currency} />
        <MoneyField form={form} name="budgetMax" label={labels.budgetMax} currency={currency} />
        <PickerField
          form={form}
          name="currency"
          label={labels.currency}
          options={currencyOptions(currency)}
        />
      </Columns>
      <TextField
        form={form}
        name="targetArea"
        label={labels.targetArea}
        hint={side === 'seeking' ? 'Put a comma between areas' : undefined}
        autoCapitalize="words"
      />
      <Columns minWidth={120}>
        <TextField form={form} name="minRooms" label={labels.minRooms} inputMode="numeric" />
        <TextField form={form} name="minAreaM2" label={labels.minAreaM2} inputMode="decimal" />
      </Columns>
      <TextField form={form} name="description" label={labels.description} multiline />
    </>
  );
}
