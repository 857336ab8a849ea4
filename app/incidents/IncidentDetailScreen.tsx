import type { ReactNode } from "react";

import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { IconButton } from "@/components/IconButton";
import { EvidenceSection } from "@/components/incidents/EvidenceSection";
import { HistorySection } from "@/components/incidents/HistorySection";
import { MissingIncidentState } from "@/components/incidents/MissingIncidentState";
import { VersionSummary } from "@/components/incidents/VersionSummary";
import { ListRow } from "@/components/ListRow";
import { QueryContent } from "@/components/QueryContent";
import { Screen } from "@/components/Screen";
import { ScrollContent } from "@/components/ScrollContent";
import { Section } from "@/components/Section";
import { describePurgeDate } from "@/domain/incidents/retention";
import { useIncidentDetail } from "@/hooks/incidents/useIncidentDetail";
import type { ScreenProps } from "@/types/navigation";

export function IncidentDetailScreen({
  route,
}: ScreenProps<"IncidentDetail">): ReactNode {
  const {
    query,
    gallery,
    isEditable,
    handleBack,
    handleEdit,
    handleDelete,
    handleRestore,
    handleRetry,
    handleDocumentPress,
    handleRevisionPress,
  } = useIncidentDetail(route.params.incidentId);
  return (
    <Screen
      title="Incident"
      onBack={handleBack}
      actions={
        isEditable && (
          <>
            <IconButton
              icon="pencil-outline"
              label="Edit incident"
              onPress={handleEdit}
            />
            <IconButton
              icon="trash-can-outline"
              label="Delete incident"
              onPress={handleDelete}
            />
          </>
        )
      }
    >
      <QueryContent query={query}>
        {(detail) => {
          if (!detail) return <MissingIncidentState />;
          const {
            incident,
            currentVersion,
            citedDocuments,
            edits,
            syncErrorMessage,
          } = detail;
          return (
            <ScrollContent>
              {incident.deletedAt !== null && (
                <Banner
                  icon="trash-can-outline"
                  title="In Recently deleted"
                  message={describePurgeDate(incident.deletedAt)}
                >
                  <Button isCompact label="Restore" onPress={handleRestore} />
                </Banner>
              )}
              {syncErrorMessage !== undefined && (
                <Banner
                  isError
                  title="Saved on this phone, but not fully backed up"
                  message={syncErrorMessage}
                >
                  <Button
                    isCompact
                    variant="outlined"
                    label="Try again"
                    onPress={handleRetry}
                  />
                </Banner>
              )}
              <VersionSummary version={currentVersion} />
              <EvidenceSection {...gallery} />
              {citedDocuments.length > 0 && (
                <Section title="Cited documents">
                  {citedDocuments.map(({ id, name, isActive }) => (
                    <ListRow
                      key={id}
                      icon="file-document-outline"
                      title={name}
                      description={
                        isActive
                          ? undefined
                          : "Deleted from Family, and kept for this incident"
                      }
                      onPress={() => handleDocumentPress(id)}
                    />
                  ))}
                </Section>
              )}
              <HistorySection
                incident={incident}
                edits={edits}
                onRevisionPress={handleRevisionPress}
              />
            </ScrollContent>
          );
        }}
      </QueryContent>
    </Screen>
  );
}
