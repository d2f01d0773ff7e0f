import { formatDay, formatTime } from '@/utils/dates';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { Button } from '../Button';
import { openSheet, type Close } from '../overlays';
import { PickerBox } from '../PickerBox';
import { FOOTER, Sheet } from '../Sheet';
import type { DateInputProps } from './types';

export function DateInput({ label, mode, value, onChange, invalid }: DateInputProps) {
  async function pick() {
    const start = value ?? new Date();
    if (Platform.OS === 'android') {
      return DateTimePickerAndroid.open({
        mode,
        value: start,
        onValueChange: (_event, date) => onChange(date),
      });
    }
    const picked = await openSheet<Date>((close) => (
      <PickerSheet label={label} mode={mode} start={start} close={close} />
    ));
    if (picked) onChange(picked);
  }

  const shown = value ? (mode === 'date' ? formatDay : formatTime)(value) : undefined;
  return (
    <PickerBox
      label={label}
      value={shown}
      icon={mode === 'date' ? 'calendar' : 'time'}
      invalid={invalid}
      onPress={pick}
    />
  );
}

function PickerSheet({
  label,
  mode,
  start,
  close,
}: Pick<DateInputProps, 'label' | 'mode'> & { start: Date; close: Close<Date> }) {
  const [date, setDate] = useState(start);
  return (
    <Sheet
      title={label}
      onClose={close}
      footer={<Button label="Done" onPress={() => close(date)} style={FOOTER.main} />}
    >
      <DateTimePicker
        mode={mode}
        value={date}
        display={mode === 'date' ? 'inline' : 'spinner'}
        onValueChange={(_event, picked) => setDate(picked)}
        style={styles.picker}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
