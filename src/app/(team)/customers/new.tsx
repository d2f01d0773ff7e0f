export { NewCustomerScreen as default } from '@/features/customers/screens/NewCustomerScreen';
