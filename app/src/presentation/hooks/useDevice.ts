import { MINUTE_MS, type Device } from '@homestow/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useAccount } from '../providers/AccountProvider';

const STATUS_POLL_INTERVAL_MS = 5 * MINUTE_MS;

export function useDevice(pollIntervalMs = STATUS_POLL_INTERVAL_MS): UseQueryResult<Device> {
  const { admin } = useAccount();
  return useQuery({
    queryKey: ['device', 'status'],
    queryFn: () => admin.getDevice(),
    refetchInterval: pollIntervalMs,
  });
}
