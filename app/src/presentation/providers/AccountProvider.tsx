import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, useEffect, type PropsWithChildren } from 'react';
import type { AccountServices } from '../../infrastructure/services/account-services';
import { useRequiredContext } from './useRequiredContext';

const AccountContext = createContext<AccountServices | null>(null);

export function useAccount(): AccountServices {
  return useRequiredContext(AccountContext, 'AccountContext');
}

export function AccountProvider({
  account,
  children,
}: PropsWithChildren<{ account: AccountServices }>): React.JSX.Element {
  const { queryClient } = account.queryCache;

  useEffect(() => {
    account.liveUpdates.start();
    return () => account.liveUpdates.stop();
  }, [account]);

  return (
    <AccountContext value={account}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </AccountContext>
  );
}
