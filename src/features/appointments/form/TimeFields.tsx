import { DateInput } from '@/components/DateInput';
import { Field } from '@/components/form/Field';
import { Inline } from '@/components/layout';
import { DEFAULT_LENGTH } from '@domain/records/appointment';
import { toInstant } from '@domain/time';
import { useController } from 'react-hook-form';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { formatLength } from '../times';
import type { AppointmentFormState } from './useAppointmentForm';

export function TimeFields({ form }: { form: AppointmentFormState }) {
  const { field: start } = useController({ control: form.control, name: 'startAt' });
  const { field: end, fieldState } = useController({ control: form.control, name: 'endAt' });
  const length = Date.parse(end.value) - Date.parse(start.value);

  function moveEnd(time: number) {
    end.onChange(toInstant(time));
    void form.trigger('endAt');
  }

  function moveStart(time: number) {
    start.onChange(toInstant(time));
    moveEnd(time + (length > 0 ? length : DEFAULT_LENGTH));
  }

  return (
    <>
      <Field label="Start" required>
        <DayAndTime label="Start" value={start.value} onChange={moveStart} />
      </Field>
      <Field
        label="End"
        required
        hint={length > 0 ? formatLength(length) : undefined}
        error={fieldState.error?.message}
      >
        <DayAndTime label="End" value={end.value} onChange={moveEnd} invalid={fieldState.invalid} />
      </Field>
    </>
  );
}

function DayAndTime({
  label,
  value,
  onChange,
  invalid,
}: {
  label: string;
  value: string;
  onChange(time: number): void;
  invalid?: boolean;
}) {
  const input = {
    value: new Date(value),
    onChange: (date: Date) => onChange(date.getTime()),
    invalid,
  };
  const minWidth = 120 * useWindowDimensions().fontScale;
  return (
    <Inline wrap>
      <View style={[styles.day, { minWidth }]}>
        <DateInput {...input} label={`${label} date`} mode="date" />
      </View>
      <View style={[styles.time, { minWidth }]}>
        <DateInput {...input} label={`${label} time`} mode="time" />
      </View>
    </Inline>
  );
}

const styles = StyleSheet.create({ day: { flex: 7 }, time: { flex: 6 } });
