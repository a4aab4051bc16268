import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useState, type PropsWithChildren } from 'react';

function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { gcTime: 0, staleTime: Infinity, networkMode: 'always', retry: false },
    },
  });
}

/** Serves the queries before sign-in. A result lasts only as long as the screen that shows it. */
export function EntryQueryProvider({ children }: PropsWithChildren): React.JSX.Element {
  const [queryClient] = useState(createQueryClient);
  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
