import type { ComponentProps, ReactNode } from "react";

import { OfflineBanner } from "@/components/Banner";
import { QueryContent } from "@/components/QueryContent";
import { ScrollContent } from "@/components/ScrollContent";

/** A QueryContent that names being offline as the reason for having no data. */
export function ServerQueryContent<Data>({
  isOnline,
  ...contentProps
}: ComponentProps<typeof QueryContent<Data>> & {
  isOnline: boolean;
}): ReactNode {
  if (isOnline || contentProps.query.data !== undefined)
    return <QueryContent {...contentProps} />;
  return (
    <ScrollContent>
      <OfflineBanner message="This will load when you're connected again." />
    </ScrollContent>
  );
}
