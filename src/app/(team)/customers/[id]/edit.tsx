export { EditCustomerScreen as default } from '@/features/customers/screens/EditCustomerScreen';
