import { RADIUS, SHADOW, TOUCH } from '@/theme/metrics';
import { themedStyles } from '@/theme/useTheme';
import clamp from 'lodash/clamp.js';
import { useRef, useState } from 'react';
import { Modal, View } from 'react-native';
import { Backdrop } from '../Backdrop';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import type { ChoiceMenuProps } from './types';

const WIDTH = 230;
const MARGIN = 8;

export function ChoiceMenu<Value extends string>({
  label,
  choices,
  chosen,
  onChoose,
  children,
}: ChoiceMenuProps<Value>) {
  const styles = useStyles();
  const button = useRef<View>(null);
  // The handler is kept from the moment of opening, as a list may hand this row to another record.
  const [open, setOpen] = useState<{ left: number; top: number; onChoose: typeof onChoose }>();
  const close = () => setOpen(undefined);

  function show() {
    const { right, bottom } = (button.current as unknown as HTMLElement).getBoundingClientRect();
    const height = choices.length * TOUCH + 2 * MARGIN;
    const left = clamp(right - WIDTH, MARGIN, window.innerWidth - WIDTH - MARGIN);
    setOpen({ left, top: clamp(bottom, MARGIN, window.innerHeight - height - MARGIN), onChoose });
  }

  async function choose(value: Value) {
    close();
    // The menu must hand the focus back first, or it would take it from a sheet that this opens.
    await Promise.resolve();
    return open?.onChoose(value);
  }

  return (
    <>
      <Touchable
        ref={button}
        aria-label={label}
        aria-haspopup="menu"
        aria-expanded={Boolean(open)}
        onPress={show}
        style={styles.target}
      >
        {children}
      </Touchable>
      {open && (
        <Modal transparent aria-label={label} onRequestClose={close}>
          <Backdrop onPress={close} />

          <View
            role="menu"
            aria-label={label}
            style={[styles.menu, { left: open.left, top: open.top }]}
          >
            {choices.map(({ value, label: title, icon, ink, destructive }) => (
              <Touchable
                key={value}
                role="menuitem"
                aria-current={value === chosen}
                onPress={() => choose(value)}
                style={styles.item}
              >
                {icon && <Icon name={icon} size={18} ink={destructive ? 'red' : ink} />}
                <Text ink={destructive ? 'red' : 'text'} style={styles.title}>
                  {title}
                </Text>
                {value === chosen && <Icon name="checkmark" size={18} ink="green" />}
              </Touchable>
            ))}
          </View>
        </Modal>
      )}
    </>
  );
}

const useStyles = themedStyles((theme) => ({
  target: { minHeight: TOUCH, justifyContent: 'center', borderRadius: RADIUS.button },
  menu: {
    position: 'absolute',
    width: WIDTH,
    padding: 6,
    borderRadius: RADIUS.button,
    borderWidth: 1,
    borderColor: theme.hairline,
    backgroundColor: theme.dock,
    boxShadow: SHADOW.raised,
  },
  item: {
    minHeight: TOUCH,
    paddingHorizontal: 10,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    borderRadius: RADIUS.field,
    backgroundColor: theme.dock,
  },
  title: { flex: 1 },
}));
