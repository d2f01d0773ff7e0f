import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { GAP, RADIUS, TOUCH } from '@/theme/metrics';
import { themedStyles } from '@/theme/useTheme';
import { SEARCH_SHORTCUT } from '../hooks/useSearchShortcut';
import { openSearch } from './SearchSheet';

/** An icon or, `wide`, the likeness of a search field. */
export function SearchButton({ wide = false }: { wide?: boolean }) {
  const styles = useStyles();
  if (!wide) return <IconButton icon="search" label="Search everywhere" onPress={openSearch} />;
  return (
    <Touchable onPress={openSearch} style={styles.field}>
      <Icon name="search" />
      <Text variant="chip" ink="supporting" style={styles.label}>
        Search
      </Text>
      <Text variant="caption" ink="supporting">
        {SEARCH_SHORTCUT}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles((theme) => ({
  field: {
    minHeight: TOUCH,
    paddingHorizontal: GAP,
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
    borderRadius: RADIUS.button,
    backgroundColor: theme.inset,
  },
  label: { flex: 1 },
}));
