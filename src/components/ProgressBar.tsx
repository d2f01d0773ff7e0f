import { RADIUS } from '@/theme/metrics';
import type { Tone } from '@/theme/palettes';
import { themedStyles, useTheme } from '@/theme/useTheme';
import clamp from 'lodash/clamp.js';
import { View } from 'react-native';

export function ProgressBar({
  label,
  share,
  tone = 'green',
}: {
  label: string;
  share: number;
  tone?: Tone;
}) {
  const styles = useStyles();
  const percent = Math.round(clamp(share, 0, 1) * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View
        style={[
          styles.track,
          { width: `${percent}%`, backgroundColor: useTheme().tones[tone].hue },
        ]}
      />
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  track: { height: 6, borderRadius: RADIUS.round, backgroundColor: theme.hairline },
}));
