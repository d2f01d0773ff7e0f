import { useAccount } from '@/auth/useSession';
import { transferCalls } from '../transferCalls';

export const PAST_IMPORTS = { queryKey: ['imports'] };

export const useTransferCalls = () => transferCalls(useAccount().api);
