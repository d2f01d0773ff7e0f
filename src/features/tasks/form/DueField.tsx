import { Button } from '@/components/Button';
import { SingleChoice } from '@/components/Chip';
import { DateInput } from '@/components/DateInput';
import { Field } from '@/components/form/Field';
import { IconButton } from '@/components/IconButton';
import { Inline } from '@/components/layout';
import { suggestedStart } from '@/features/appointments/times';
import moment from 'moment';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { endOfDay, isDateAlone } from '../dueDates';
import type { TaskFormState } from './useTaskForm';

const DAYS_AHEAD = { Today: 0, Tomorrow: 1, 'In a week': 7 };

export function DueField({ form }: { form: TaskFormState }) {
  const {
    field: { value: dueAt, onChange },
    fieldState,
  } = useController({ control: form.control, name: 'dueAt' });
  const due = dueAt ? new Date(dueAt) : null;
  const hasTime = Boolean(dueAt && !isDateAlone(dueAt));
  const change = (date: Date) => onChange(hasTime ? date.toISOString() : endOfDay(date));
  const shortcuts = Object.entries(DAYS_AHEAD).map(([label, days]) => ({
    label,
    value: endOfDay(moment().add(days, 'days')),
  }));

  return (
    <Field label="Due" error={fieldState.error?.message}>
      <SingleChoice
        label="Common due dates"
        options={shortcuts}
        value={dueAt}
        onChange={onChange}
      />
      <Inline wrap>
        <View style={styles.date}>
          <DateInput label="Due date" mode="date" value={due} onChange={change} />
        </View>
        {hasTime && (
          <View style={styles.time}>
            <DateInput label="Due time" mode="time" value={due} onChange={change} />
          </View>
        )}
        {due && !hasTime && (
          <Button variant="quiet" label="Add time" onPress={() => onChange(suggestedStart(due))} />
        )}
        {due && (
          <IconButton
            icon="close"
            variant="plain"
            label={hasTime ? 'Remove the time' : 'Remove the due date'}
            onPress={() => onChange(hasTime ? endOfDay(due) : null)}
          />
        )}
      </Inline>
    </Field>
  );
}

const styles = StyleSheet.create({
  date: { flexGrow: 1, flexBasis: 145 },
  time: { flexGrow: 1, flexBasis: 120 },
});
