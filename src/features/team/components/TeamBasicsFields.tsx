import { PickerField } from '@/components/form/ChoiceField';
import { TextField } from '@/components/form/TextField';
import { Columns } from '@/components/layout';
import { countryOptions, currencyOptions, regionFor, timeZoneOptions } from '@/utils/regions';
import type { createTeamBody } from '@domain/accounts';
import type { UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

type Basics = z.infer<typeof createTeamBody>;

export function TeamBasicsFields({ form }: { form: UseFormReturn<Basics, unknown, Basics> }) {
  const [currency, timeZone] = form.getValues(['currency', 'timeZone']);

  function followCountry(country: string) {
    const region = regionFor(country, form.getValues('timeZone'));
    form.setValue('currency', region.currency);
    form.setValue('timeZone', region.timeZone);
  }

  return (
    <>
      <TextField form={form} name="name" label="Team name" autoCapitalize="words" />
      <Columns minWidth={140}>
        <PickerField
          form={form}
          name="country"
          label="Country"
          options={countryOptions()}
          onChosen={followCountry}
        />
        <PickerField
          form={form}
          name="currency"
          label="Currency"
          options={currencyOptions(currency)}
        />
      </Columns>
      <PickerField
        form={form}
        name="timeZone"
        label="Time zone"
        options={timeZoneOptions(timeZone)}
      />
    </>
  );
}
