import type { Option } from '@/utils/options';
import { matcherFor, searchText } from '@domain/text/search';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import { RowList } from './list/RowList';
import { openSheet, type Close } from './overlays';
import { Row } from './Row';
import { SearchBox } from './SearchBox';
import { Sheet } from './Sheet';
import { Text } from './Text';

const SEARCHABLE_FROM = 9;

interface Choice<Value extends string> {
  title: string;
  options: readonly Option<Value>[];
  chosen?: Value | null;
}

/** Asks for one of many options, with a search box when the list is long. */
export const pickOption = <Value extends string>(choice: Choice<Value>) =>
  openSheet<Value>((close) => <OptionSheet {...choice} close={close} />);

function OptionSheet<Value extends string>({
  title,
  options,
  chosen,
  close,
}: Choice<Value> & { close: Close<Value> }) {
  const [query, setQuery] = useState('');
  const found = useMemo(() => {
    const matches = matcherFor(query);
    return query ? options.filter(({ label, hint }) => matches(searchText(label, hint))) : options;
  }, [options, query]);

  const rowFor = ({ value, label, hint }: Option<Value>, key?: string) => (
    <Row
      key={key}
      title={label}
      detail={hint}
      trailing={value === chosen && <Icon name="checkmark-circle" ink="green" />}
      onPress={() => close(value)}
    />
  );

  if (options.length < SEARCHABLE_FROM) {
    return (
      <Sheet title={title} onClose={close}>
        <View>{options.map((option) => rowFor(option, option.value))}</View>
      </Sheet>
    );
  }
  return (
    <Sheet title={title} onClose={close} holdsList>
      <SearchBox label="Search" autoFocus onSearch={setQuery} />
      <RowList
        data={found}
        keyExtractor={({ value }) => value}
        renderItem={({ item }) => rowFor(item)}
        ListEmptyComponent={<Text ink="supporting">Nothing matches. Try another spelling.</Text>}
      />
    </Sheet>
  );
}
