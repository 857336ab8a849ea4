import type { ReactNode } from "react";

import { Banner } from "@/components/Banner";
import { ChangesSection } from "@/components/incidents/ChangesSection";
import { EvidenceSection } from "@/components/incidents/EvidenceSection";
import { MissingIncidentState } from "@/components/incidents/MissingIncidentState";
import { VersionSummary } from "@/components/incidents/VersionSummary";
import { ListRow } from "@/components/ListRow";
import { QueryContent } from "@/components/QueryContent";
import { Screen } from "@/components/Screen";
import { ScrollContent } from "@/components/ScrollContent";
import { Section } from "@/components/Section";
import { formatDate } from "@/domain/formatting";
import { describeReceipt } from "@/domain/incidents/history";
import { useIncidentRevision } from "@/hooks/incidents/useIncidentRevision";
import type { ScreenProps } from "@/types/navigation";

export function IncidentRevisionScreen({
  route,
}: ScreenProps<"IncidentRevision">): ReactNode {
  const { incidentId, revisionId } = route.params;
  const { query, gallery, handleBack } = useIncidentRevision(
    incidentId,
    revisionId,
  );
  return (
    <Screen
      title={
        query.data?.replacesOriginal ? "Original version" : "Earlier version"
      }
      onBack={handleBack}
    >
      <QueryContent query={query}>
        {(revision) => {
          if (!revision) return <MissingIncidentState />;
          const { replacedVersion, editedAt, changes } = revision;
          return (
            <ScrollContent>
              <Banner
                icon="history"
                title={`Replaced ${formatDate(editedAt, "dateTime")}`}
                message={describeReceipt(replacedVersion.receivedAt)}
              />
              <VersionSummary version={replacedVersion} />
              <EvidenceSection {...gallery} />
              {replacedVersion.documentTitles.length > 0 && (
                <Section title="Cited documents">
                  {replacedVersion.documentTitles.map((title, index) => (
                    <ListRow
                      key={index}
                      icon="file-document-outline"
                      title={title}
                    />
                  ))}
                </Section>
              )}
              <ChangesSection changes={changes} />
            </ScrollContent>
          );
        }}
      </QueryContent>
    </Screen>
  );
}
