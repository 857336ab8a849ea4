import type { ReactNode } from "react";

import { Avatar } from "@/components/family/Avatar";
import { RecordCard } from "@/components/family/RecordCard";
import { toCalendarDate } from "@/domain/dates";
import { formatAge } from "@/domain/family/children";
import { formatDate } from "@/domain/formatting";
import { useCurrentTime } from "@/hooks/data/useCurrentTime";
import { useThumbnailUri } from "@/hooks/files/useThumbnailUris";
import type { ChildSummary } from "@/services/database/queries/family";

type ChildCardProps = { child: ChildSummary; onPress?: () => void };

export function ChildCard({
  child: { name, birthDate, photo },
  onPress,
}: ChildCardProps): ReactNode {
  const photoUri = useThumbnailUri(photo);
  const currentDate = toCalendarDate(useCurrentTime());
  const details = birthDate
    ? [
        formatAge(birthDate, currentDate),
        `Born ${formatDate(birthDate, "date")}`,
      ]
    : [];
  return (
    <RecordCard
      badge={<Avatar name={name} photoUri={photoUri} />}
      title={name}
      details={details}
      onPress={onPress}
    />
  );
}
