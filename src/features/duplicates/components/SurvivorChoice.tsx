import { Icon } from '@/components/Icon';
import { Inline } from '@/components/layout';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { RADIUS } from '@/theme/metrics';
import { themedStyles } from '@/theme/useTheme';

interface Props {
  name: string;
  chosen: boolean;
  onPress(): void;
}

export function SurvivorChoice({ name, chosen, onPress }: Props) {
  const styles = useStyles();
  const ink = chosen ? 'green' : 'supporting';
  return (
    <Touchable
      role="radio"
      aria-checked={chosen}
      onPress={onPress}
      style={[styles.choice, chosen && styles.chosen]}
    >
      <Inline gap={6}>
        <Icon name={chosen ? 'radio-button-on' : 'radio-button-off'} size={16} ink={ink} />
        <Text variant="label" ink={ink}>
          Keep
        </Text>
      </Inline>
      <Text variant="item" numberOfLines={3}>
        {name}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles((theme) => ({
  choice: {
    flex: 1,
    gap: 4,
    padding: 10,
    borderRadius: RADIUS.button,
    borderWidth: 1,
    borderColor: theme.fieldOutline,
  },
  chosen: { borderColor: theme.primary, backgroundColor: theme.tones.green.wash },
}));
