import type { ReactNode } from "react";

import { DocumentCard } from "@/components/family/DocumentCard";
import { RecordDetailScreen } from "@/components/family/RecordDetailScreen";
import { Section } from "@/components/Section";
import { Text } from "@/components/Text";
import { useDocumentDetail } from "@/hooks/family/useDocumentDetail";
import type { ScreenProps } from "@/types/navigation";

import { DocumentFile } from "./DocumentFile";
import { LinkedIncidents } from "./LinkedIncidents";

export function DocumentDetailScreen({
  route,
}: ScreenProps<"DocumentDetail">): ReactNode {
  const detail = useDocumentDetail(route.params.documentId);
  return (
    <RecordDetailScreen title="Document" detail={detail}>
      {(document) => (
        <>
          <DocumentCard document={document} />
          <Section title="File">
            {document.attachment ? (
              <DocumentFile file={document.attachment} />
            ) : (
              <Text color="textSecondary">
                The file has not reached this phone yet.
              </Text>
            )}
          </Section>
          <LinkedIncidents
            title="Cited in"
            emptyMessage="No incidents cite this document. You can cite it when you log or edit one."
            filter={{ documentIds: [document.id] }}
          />
        </>
      )}
    </RecordDetailScreen>
  );
}
