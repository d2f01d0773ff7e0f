import { RADIUS, TOUCH } from '@/theme/metrics';
import debounce from 'lodash/debounce.js';
import { useEffect, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from './IconButton';
import { TextBox, type TextBoxProps } from './TextBox';

// The first key searches at once; only a quick run of keys waits for its end.
const BURST = 80;

interface Props extends Pick<
  TextBoxProps,
  'autoFocus' | 'placeholder' | 'onKeyPress' | 'onSubmitEditing'
> {
  label: string;
  initialQuery?: string;
  /** For where Enter acts on the results, which must then be those of all that is typed. */
  atEveryKey?: boolean;
  /** Must keep its identity between renders. */
  onSearch(query: string): void;
}

export function SearchBox({ label, initialQuery = '', atEveryKey, onSearch, ...box }: Props) {
  const [typed, setTyped] = useState(initialQuery);
  const search = useMemo(() => debounce(onSearch, BURST, { leading: true }), [onSearch]);
  useEffect(() => search.cancel, [search]);

  function type(text: string) {
    setTyped(text);
    search(text);
    if (atEveryKey) search.flush();
  }

  return (
    <TextBox
      role="searchbox"
      aria-label={label}
      placeholder={label}
      icon="search"
      enterKeyHint="search"
      autoCorrect={false}
      autoCapitalize="none"
      {...box}
      value={typed}
      onChangeText={type}
      style={styles.box}
      trailing={
        typed !== '' && (
          <IconButton
            icon="close-circle"
            label="Clear search"
            variant="plain"
            onPress={() => type('')}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({ box: { minHeight: TOUCH, borderRadius: RADIUS.button } });
