import type { ReactNode } from "react";

import { ChildEventSection } from "@/app/calendar/ChildEventSection";
import { Button } from "@/components/Button";
import { CardGroup } from "@/components/family/CardGroup";
import { DocumentCard } from "@/components/family/DocumentCard";
import { KeyInfoCard } from "@/components/family/KeyInfoCard";
import { NotesSection } from "@/components/family/NotesSection";
import { RecordDetailScreen } from "@/components/family/RecordDetailScreen";
import { useChildDetail } from "@/hooks/family/useChildDetail";
import type { ScreenProps } from "@/types/navigation";

import { ChildCard } from "./ChildCard";
import { LinkedIncidents } from "./LinkedIncidents";

export function ChildDetailScreen({
  route,
}: ScreenProps<"ChildDetail">): ReactNode {
  const detail = useChildDetail(route.params.childId);
  return (
    <RecordDetailScreen title="Child" detail={detail}>
      {(child) => (
        <>
          <ChildCard child={child} />
          <NotesSection notes={child.notes} />
          <CardGroup
            title="Key info"
            emptyMessage="No key info yet."
            action={
              <Button
                variant="text"
                label="Add"
                accessibilityLabel="Add key info"
                onPress={detail.handleKeyInfoAdd}
              />
            }
          >
            {child.keyInfoEntries.map((keyInfo) => (
              <KeyInfoCard
                key={keyInfo.id}
                keyInfo={keyInfo}
                onPress={() => detail.handleKeyInfoPress(keyInfo)}
              />
            ))}
          </CardGroup>
          <LinkedIncidents
            title="Incidents"
            emptyMessage="No incidents involve this child."
            filter={{ childIds: [child.id] }}
          />
          <ChildEventSection childId={child.id} />
          <CardGroup
            title="Documents"
            emptyMessage="No documents yet."
            action={
              <Button
                variant="text"
                label="Add"
                accessibilityLabel="Add a document"
                onPress={detail.handleDocumentAdd}
              />
            }
          >
            {child.documents.map((document) => (
              <DocumentCard
                key={document.id}
                document={document}
                onPress={() => detail.handleDocumentPress(document.id)}
              />
            ))}
          </CardGroup>
        </>
      )}
    </RecordDetailScreen>
  );
}
