import { RADIUS, SHADOW } from '@/theme/metrics';
import type { Tone } from '@/theme/palettes';
import { themedStyles, useTheme } from '@/theme/useTheme';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { Button } from './Button';
import { Column, Inline } from './layout';
import { Text } from './Text';
import type { ToastAction } from './toast';

// Below the header, whose buttons stay within reach.
const TOP_OFFSET = 68;

const CONFIG: ToastConfig = {
  success: (params) => <ToastCard {...params} tone="green" />,
  error: (params) => <ToastCard {...params} tone="red" />,
  info: (params) => <ToastCard {...params} tone="blue" />,
};

export function ToastHost() {
  return <Toast config={CONFIG} topOffset={useSafeAreaInsets().top + TOP_OFFSET} />;
}

function ToastCard({
  isVisible,
  text1,
  text2,
  props: { action },
  hide,
  tone,
}: ToastConfigParams<{ action?: ToastAction }> & { tone: Tone }) {
  const styles = useStyles();
  const borderLeftColor = useTheme().tones[tone].hue;
  if (!isVisible) return null;
  function act() {
    hide();
    return action?.onPress();
  }
  return (
    <Inline role="alert" aria-live="polite" style={[styles.toast, { borderLeftColor }]}>
      <Column gap={2} grow style={styles.words}>
        <Text variant="item">{text1}</Text>
        {Boolean(text2) && (
          <Text variant="secondary" ink="supporting" numberOfLines={3}>
            {text2}
          </Text>
        )}
      </Column>
      {action && <Button variant="quiet" label={action.label} onPress={act} />}
    </Inline>
  );
}

const useStyles = themedStyles((theme) => ({
  toast: {
    width: '92%',
    maxWidth: 420,
    minHeight: 60,
    paddingHorizontal: 14,
    paddingVertical: 8,
    borderRadius: RADIUS.inset,
    borderWidth: 1,
    borderLeftWidth: 5,
    borderColor: theme.hairline,
    backgroundColor: theme.dock,
    boxShadow: SHADOW.raised,
    pointerEvents: 'box-none',
  },
  words: { pointerEvents: 'none' },
}));
