import type { User } from '@homestow/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useAccount } from '../providers/AccountProvider';

export function useCurrentUser(): UseQueryResult<User> {
  const { profile } = useAccount();
  return useQuery({ queryKey: ['account', 'me'], queryFn: () => profile.getCurrentUser() });
}
