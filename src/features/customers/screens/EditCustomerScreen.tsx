import { WithRecord } from '@/navigation/WithRecord';
import { CustomerForm } from '../form/CustomerForm';

export function EditCustomerScreen() {
  return (
    <WithRecord type="customer" listPath="/customers" evenIfDeleted>
      {(customer) => <CustomerForm customer={customer} />}
    </WithRecord>
  );
}
