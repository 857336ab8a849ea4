import type { ReactNode } from "react";

import { IconBadge } from "@/components/Badge";
import { Card } from "@/components/Card";
import { Icon } from "@/components/Icon";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { describeOriginal } from "@/domain/reports/reportDescriptions";
import type { ReportOriginal } from "@/types/api";

type OriginalCardProps = {
  original: ReportOriginal;
  /** Applies only to a file with a GPS position. */
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
};

export function OriginalCard({
  original,
  isChecked,
  onChange,
}: OriginalCardProps): ReactNode {
  const summary = (
    <>
      <Text variant="bodyStrong" numberOfLines={2}>
        {original.fileName}
      </Text>
      <Text variant="detail" color="textSecondary">
        {describeOriginal(original)}
      </Text>
    </>
  );
  if (!original.isAvailable)
    return (
      <Card badge={<IconBadge icon="file-remove-outline" />}>
        {summary}
        <Text variant="label">Left out: removed or not backed up</Text>
      </Card>
    );
  if (!original.hasGpsPosition)
    return (
      <Card badge={<IconBadge icon="file-check-outline" />}>{summary}</Card>
    );
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
    >
      <Card
        badge={<IconBadge icon="map-marker-alert-outline" />}
        trailing={
          <Icon
            name={isChecked ? "checkbox-marked" : "checkbox-blank-outline"}
            color="primary"
          />
        }
      >
        {summary}
        <Text variant="label">
          {isChecked
            ? "Included, with its GPS position"
            : "Left out: has a GPS position"}
        </Text>
      </Card>
    </Touchable>
  );
}
