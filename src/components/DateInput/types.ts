export interface DateInputProps {
  label: string;
  /** Which part of `value` it edits. The other part is kept. */
  mode: 'date' | 'time';
  value: Date | null;
  onChange(value: Date): void;
  invalid?: boolean;
}
