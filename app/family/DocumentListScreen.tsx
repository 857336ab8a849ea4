import type { ReactNode } from "react";

import { DocumentCard } from "@/components/family/DocumentCard";
import { RecordListScreen } from "@/components/family/RecordListScreen";
import { useDocumentList } from "@/hooks/family/useDocumentList";

export function DocumentListScreen(): ReactNode {
  const list = useDocumentList();
  return (
    <RecordListScreen
      title="Documents"
      addLabel="Add a document"
      emptyState={{
        icon: "file-document-outline",
        title: "No documents yet",
        message:
          "Keep the court order, parenting plan and school letters here. An incident can cite them.",
      }}
      list={list}
      renderCard={(document) => (
        <DocumentCard
          document={document}
          onPress={() => list.handleOpen(document)}
        />
      )}
    />
  );
}
