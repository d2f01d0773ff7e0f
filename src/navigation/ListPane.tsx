import { CustomerList } from '@/features/customers/components/CustomerList';
import { ListingList } from '@/features/listings/components/ListingList';
import { ProjectList } from '@/features/listings/components/ProjectList';
import { RequestList } from '@/features/requests/components/RequestList';
import { useHasOnlyHome } from '@/sync/hooks';
import { themedStyles } from '@/theme/useTheme';
import { usePathname } from 'expo-router';
import type { ComponentType } from 'react';
import { View } from 'react-native';

const LISTS: Record<string, ComponentType<{ openId?: string }>> = {
  requests: RequestList,
  customers: CustomerList,
  listings: ListingList,
  projects: ProjectList,
};

/** On a wide screen, the list that stands beside the open record. */
export function ListPane() {
  const styles = useStyles();
  const [, section = '', openId] = /^\/([\w-]+)(?:\/([\da-f-]{36}))?$/.exec(usePathname()) ?? [];
  const List = LISTS[section];
  if (useHasOnlyHome() || !List) return null;
  return (
    <View style={styles.pane}>
      <List openId={openId} />
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  pane: {
    width: '36%',
    minWidth: 380,
    maxWidth: 460,
    borderRightWidth: 1,
    borderColor: theme.hairline,
  },
}));
