import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { type PropsWithChildren, type ReactNode, useState } from "react";

function createQueryClient(): QueryClient {
  // "always" lets local queries run offline, and makes server requests fail instead of pause.
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: "always",
        refetchOnReconnect: true,
        refetchOnWindowFocus: false,
        retry: false,
        gcTime: 0,
      },
      mutations: { networkMode: "always", gcTime: 0 },
    },
  });
}

/** Each instance has its own cache, so one user's data never outlives their session. */
export function QueryProvider({ children }: PropsWithChildren): ReactNode {
  const [queryClient] = useState(createQueryClient);
  return (
    <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
  );
}
