import { transferCalls } from '@/api/transferCalls';
import { useAccount } from '@/auth/useSession';

export const PAST_IMPORTS = { queryKey: ['imports'] };

export const useTransferCalls = () => transferCalls(useAccount().api);
