import { ListScreen } from '@/components/list/ListScreen';
import { ListingList } from '../components/ListingList';

export function ListingsScreen() {
  return (
    <ListScreen icon="key" prompt="Choose a listing to see it here">
      <ListingList />
    </ListScreen>
  );
}
