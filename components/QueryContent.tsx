import type { ReactNode } from "react";

import { ErrorState } from "./ErrorState";
import type { HeaderProps } from "./Header";
import { LoadingState } from "./LoadingState";
import { Screen } from "./Screen";

type QueryContentProps<Data> = {
  query: { data: Data | undefined; isError: boolean; refetch: () => unknown };
  children: (data: Data) => ReactNode;
};

/** Renders a query's loading state, its error state or its data. */
export function QueryContent<Data>({
  query,
  children,
}: QueryContentProps<Data>): ReactNode {
  if (query.data !== undefined) return children(query.data);
  return query.isError ? (
    <ErrorState onRetry={() => query.refetch()} />
  ) : (
    <LoadingState />
  );
}

/** For a screen that needs its data to render its header, such as a form. `children` returns the whole screen. */
export function QueryScreen<Data>({
  query,
  children,
  ...headerProps
}: QueryContentProps<Data> & HeaderProps): ReactNode {
  if (query.data !== undefined) return children(query.data);
  return (
    <Screen {...headerProps}>
      <QueryContent query={query}>{children}</QueryContent>
    </Screen>
  );
}
