import { useTheme } from '@/theme/useTheme';
import moment from 'moment';
import { useState, type CSSProperties } from 'react';
import { View } from 'react-native';
import { useBoxStyles } from '../TextBox';
import type { DateInputProps } from './types';

const FORMATS = { date: moment.HTML5_FMT.DATE, time: moment.HTML5_FMT.TIME };

export function DateInput({ label, mode, value, onChange, invalid }: DateInputProps) {
  const box = useBoxStyles();
  const color = useTheme().text;
  // A half-typed date is no date yet, and must not be overwritten by the last whole one.
  const [typing, setTyping] = useState<string>();

  function type(text: string) {
    const base = value ? moment(value) : moment();
    const parts = {
      date: base.format(FORMATS.date),
      time: base.format(FORMATS.time),
      [mode]: text,
    };
    const whole = moment(`${parts.date}T${parts.time}`, moment.HTML5_FMT.DATETIME_LOCAL, true);
    const isWhole = whole.isValid() && whole.year() >= 1900;
    setTyping(isWhole ? undefined : text);
    if (isWhole) onChange(whole.toDate());
  }

  return (
    <View style={[box.box, invalid && box.invalid]}>
      <input
        type={mode}
        aria-label={label}
        aria-invalid={invalid}
        max={mode === 'date' ? '2999-12-31' : undefined}
        value={typing ?? (value ? moment(value).format(FORMATS[mode]) : '')}
        onChange={({ target }) => type(target.value)}
        onBlur={() => setTyping(undefined)}
        style={{ ...INPUT, color }}
      />
    </View>
  );
}

const INPUT: CSSProperties = {
  position: 'absolute',
  inset: 0,
  boxSizing: 'border-box',
  width: '100%',
  padding: '0 12px',
  border: 0,
  borderRadius: 'inherit',
  background: 'none',
  font: '16px -apple-system, "Segoe UI", Roboto, Helvetica, Arial, sans-serif',
};
