import type { ReactNode } from "react";

import {
  SeverityTile,
  SeverityTileRow,
} from "@/components/incidents/SeverityTile";
import { Section } from "@/components/Section";
import { Text } from "@/components/Text";
import { formatCount } from "@/domain/formatting";
import { formatSeverity } from "@/domain/incidents/summary";
import type {
  IncidentGroup,
  IncidentStatistics,
} from "@/domain/insights/types";

import { CategoryChart } from "./CategoryChart";
import { EvidenceShare } from "./EvidenceShare";
import { WeeklyChart } from "./WeeklyChart";

type IncidentSectionsProps = {
  statistics: IncidentStatistics;
  onGroupPress: (group: IncidentGroup) => void;
};

export function IncidentSections({
  statistics,
  onGroupPress,
}: IncidentSectionsProps): ReactNode {
  const { totalCount, monthPrecisionCount, withEvidence } = statistics;
  return (
    <>
      <Section title="Incidents per week">
        <WeeklyChart
          bars={statistics.weeks}
          unit="incident"
          caption="Tap a bar to see its incidents"
          onBarPress={onGroupPress}
        />
        {monthPrecisionCount > 0 && (
          <Text variant="detail" color="textSecondary">
            {`This chart leaves out ${formatCount(monthPrecisionCount, "incident")} dated only by month.`}
          </Text>
        )}
        {totalCount === 0 && (
          <Text color="textSecondary">
            No incidents in this period. Choose a longer one, or come back after
            logging some.
          </Text>
        )}
      </Section>
      {totalCount > 0 && (
        <>
          <Section title="By category">
            <CategoryChart
              groups={statistics.categories}
              onGroupPress={onGroupPress}
            />
          </Section>
          <Section title="Severity">
            <SeverityTileRow>
              {statistics.severities.map((group) => (
                <SeverityTile
                  key={group.severity}
                  role="button"
                  severity={group.severity}
                  value={group.count}
                  accessibilityLabel={`Severity ${formatSeverity(group.severity)}: ${formatCount(group.count, "incident")}`}
                  onPress={() => onGroupPress(group)}
                />
              ))}
            </SeverityTileRow>
          </Section>
          <Section title="With evidence">
            <EvidenceShare
              count={withEvidence.count}
              totalCount={totalCount}
              onPress={() => onGroupPress(withEvidence)}
            />
          </Section>
        </>
      )}
    </>
  );
}
