import { SingleChoice } from '@/components/Chip';
import { DateInput } from '@/components/DateInput';
import { Field } from '@/components/form/Field';
import { noonOn, inDays } from '../followUpDays';

const NONE = 'none';

const QUICK_CHOICES = [
  { value: '0', label: 'Today' },
  { value: '1', label: 'Tomorrow' },
  { value: '3', label: 'In 3 days' },
  { value: '7', label: 'In a week' },
  { value: NONE, label: 'None' },
];

const dateOf = (choice: string) => (choice === NONE ? null : inDays(Number(choice)));

export function FollowUpInput({
  value,
  onChange,
}: {
  value: string | null;
  onChange(followUpAt: string | null): void;
}) {
  const chosen = QUICK_CHOICES.find((choice) => dateOf(choice.value) === (value && noonOn(value)));
  return (
    <Field label="Next follow-up">
      <SingleChoice
        label="Next follow-up"
        options={QUICK_CHOICES}
        value={chosen?.value}
        onChange={(choice) => onChange(dateOf(choice))}
      />
      <DateInput
        label="Follow-up date"
        mode="date"
        value={value ? new Date(value) : null}
        onChange={(day) => onChange(noonOn(day))}
      />
    </Field>
  );
}
