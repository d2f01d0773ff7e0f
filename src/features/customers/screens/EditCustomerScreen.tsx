import { WithRecordToEdit } from '@/navigation/WithRecordToEdit';
import { CustomerForm } from '../form/CustomerForm';

export function EditCustomerScreen() {
  return (
    <WithRecordToEdit type="customer" listPath="/customers">
      {(customer) => <CustomerForm customer={customer} />}
    </WithRecordToEdit>
  );
}
