import type { User } from '@homestow/contract';
import { usePagedQuery, type PagedQuery } from '../../hooks/usePagedQuery';
import { useAccount } from '../../providers/AccountProvider';

export function useUsers(): PagedQuery<User> {
  const { admin } = useAccount();
  return usePagedQuery(['device', 'users'], cursor => admin.listUsers(cursor));
}
