import { optionsFrom } from '@/utils/options';
import moment from 'moment';
import { useState } from 'react';
import { Button } from '../Button';
import { Chip } from '../Chip';
import { DateInput } from '../DateInput';
import { Field } from '../form/Field';
import { Columns } from '../layout';
import { openSheet, type Close } from '../overlays';
import { FOOTER, Sheet } from '../Sheet';
import { SidewaysRow } from '../SidewaysRow';
import { PRESET_LABELS, type DayRange, type PeriodChoice } from './periods';

export function PeriodChips({
  value,
  onChange,
}: {
  value: PeriodChoice;
  onChange(choice: PeriodChoice): void;
}) {
  const isCustom = typeof value === 'object';
  async function askRange() {
    const opened = isCustom
      ? value
      : { first: moment().startOf('month').toDate(), last: new Date() };
    const range = await openSheet<DayRange>((close) => (
      <RangeSheet opened={opened} close={close} />
    ));
    if (range) onChange(range);
  }
  return (
    <SidewaysRow role="radiogroup" aria-label="Period">
      {optionsFrom(PRESET_LABELS).map((preset) => (
        <Chip
          key={preset.value}
          role="radio"
          label={preset.label}
          chosen={preset.value === value}
          onPress={() => onChange(preset.value)}
        />
      ))}
      <Chip role="radio" icon="calendar" label="Custom" chosen={isCustom} onPress={askRange} />
    </SidewaysRow>
  );
}

function RangeSheet({ opened, close }: { opened: DayRange; close: Close<DayRange> }) {
  const [first, setFirst] = useState(opened.first);
  const [last, setLast] = useState(opened.last);
  const isBackwards = moment(last).isBefore(first, 'day');
  return (
    <Sheet
      title="Choose a period"
      onClose={close}
      footer={
        <Button
          label="Show this period"
          disabled={isBackwards}
          onPress={() => close({ first, last })}
          style={FOOTER.main}
        />
      }
    >
      <Columns minWidth={150}>
        <Field label="First day">
          <DateInput label="First day" mode="date" value={first} onChange={setFirst} />
        </Field>
        <Field
          label="Last day"
          error={isBackwards ? 'This cannot be before the first day' : undefined}
        >
          <DateInput
            label="Last day"
            mode="date"
            value={last}
            invalid={isBackwards}
            onChange={setLast}
          />
        </Field>
      </Columns>
    </Sheet>
  );
}
