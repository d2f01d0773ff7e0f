import { CustomerForm } from '../form/CustomerForm';

export function NewCustomerScreen() {
  return <CustomerForm />;
}
