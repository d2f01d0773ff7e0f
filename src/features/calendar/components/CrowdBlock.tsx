import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable, type TouchableProps } from '@/components/Touchable';
import { themedStyles } from '@/theme/useTheme';
import { countOf } from '@domain/text/plural';

/** Stands for appointments that would be too thin to read. */
export function CrowdBlock({
  count,
  isAll,
  style,
  onPress,
}: Pick<TouchableProps, 'style' | 'onPress'> & {
  count: number;
  /** None is drawn beside it. */
  isAll: boolean;
}) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={countOf(count, isAll ? 'appointment' : 'more appointment')}
      onPress={onPress}
      style={[styles.block, style]}
    >
      <Text variant="caption" ink="supporting" allowFontScaling={false} style={styles.count}>
        {isAll ? count : `+${count}`}
      </Text>
      {isAll && <Icon name="layers" size={14} />}
    </Touchable>
  );
}

const useStyles = themedStyles((theme) => ({
  block: {
    alignItems: 'center',
    borderRadius: 6,
    borderWidth: 1,
    borderColor: theme.card,
    backgroundColor: theme.inset,
  },
  count: { marginTop: 3 },
}));
