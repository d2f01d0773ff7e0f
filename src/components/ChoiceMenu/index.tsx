import { TOUCH } from '@/theme/metrics';
import { MenuView } from '@react-native-menu/menu';
import { StyleSheet, View } from 'react-native';
import { reportingErrors } from '../toast';
import type { ChoiceMenuProps } from './types';

export function ChoiceMenu<Value extends string>({
  label,
  choices,
  chosen,
  onChoose,
  children,
}: ChoiceMenuProps<Value>) {
  return (
    // Claims the touch, or a card around the menu would open as well.
    <View onStartShouldSetResponder={() => true}>
      <MenuView
        actions={choices.map(({ value, label: title, destructive }) => ({
          id: value,
          title,
          state: value === chosen ? 'on' : undefined,
          attributes: { destructive },
        }))}
        onPressAction={({ nativeEvent }) =>
          reportingErrors(() => onChoose(nativeEvent.event as Value))
        }
      >
        <View accessible role="button" aria-label={label} style={styles.target}>
          {children}
        </View>
      </MenuView>
    </View>
  );
}

const styles = StyleSheet.create({ target: { minHeight: TOUCH, justifyContent: 'center' } });
