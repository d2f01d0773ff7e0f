import { ListScreen } from '@/components/list/ListScreen';
import { RequestList } from '../components/RequestList';

export function RequestsScreen() {
  return (
    <ListScreen icon="file-tray-full" prompt="Choose a request to see it here">
      <RequestList />
    </ListScreen>
  );
}
