import { Column, Inline } from '@/components/layout';
import { PickerBox } from '@/components/PickerBox';
import { pickOption } from '@/components/pickOption';
import { Text } from '@/components/Text';
import type { Option } from '@/utils/options';
import { StyleSheet } from 'react-native';

interface Props {
  title: string;
  detail?: string;
  options: readonly Option[];
  chosen: string;
  onChoose(value: string): void;
}

export function ChoiceRow({ title, detail, options, chosen, onChoose }: Props) {
  async function pick() {
    const value = await pickOption({ title, options, chosen });
    if (value !== undefined) onChoose(value);
  }
  return (
    <Inline style={styles.row}>
      <Column gap={1} grow>
        <Text variant="item" numberOfLines={2}>
          {title}
        </Text>
        {detail !== undefined && (
          <Text variant="secondary" ink="supporting" numberOfLines={2}>
            {detail}
          </Text>
        )}
      </Column>
      <Column style={styles.picker}>
        <PickerBox
          label={title}
          value={options.find(({ value }) => value === chosen)?.label ?? chosen}
          onPress={pick}
        />
      </Column>
    </Inline>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 8 },
  picker: { width: '56%', maxWidth: 320 },
});
