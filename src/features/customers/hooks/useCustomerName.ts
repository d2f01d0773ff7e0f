import { useSelect } from '@/sync/hooks';
import { customerName } from '../customerName';

export const useCustomerName = (id: string) => useSelect((records) => customerName(records, id));
