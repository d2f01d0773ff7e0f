import { ListScreen } from '@/components/list/ListScreen';
import { CustomerList } from '../components/CustomerList';

export function CustomersScreen() {
  return (
    <ListScreen icon="people" prompt="Choose a customer to see them here">
      <CustomerList />
    </ListScreen>
  );
}
