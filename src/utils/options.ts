export interface Option<Value extends string = string> {
  value: Value;
  label: string;
  /** A second line, where there is room for one. */
  hint?: string;
}

export const optionsFrom = <Value extends string>(labels: Record<Value, string>) =>
  Object.entries<string>(labels).map(([value, label]) => ({ value, label }) as Option<Value>);

export const namedOptions = (records: readonly { id: string; name: string }[]): Option[] =>
  records.map(({ id, name }) => ({ value: id, label: name }));

/** For values that are their own labels. */
export const plainOptions = (values: readonly string[]): Option[] =>
  values.map((value) => ({ value, label: value }));
