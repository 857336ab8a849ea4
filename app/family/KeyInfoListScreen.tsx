import type { ReactNode } from "react";

import { KeyInfoCard } from "@/components/family/KeyInfoCard";
import { RecordListScreen } from "@/components/family/RecordListScreen";
import { useKeyInfoList } from "@/hooks/family/useKeyInfoList";

export function KeyInfoListScreen(): ReactNode {
  const list = useKeyInfoList();
  return (
    <RecordListScreen
      title="Key info"
      addLabel="Add key info"
      emptyState={{
        icon: "key-outline",
        title: "No key info yet",
        message:
          "Keep details such as allergies or a case number where you can find them.",
      }}
      list={list}
      renderCard={(keyInfo) => (
        <KeyInfoCard
          keyInfo={keyInfo}
          onPress={() => list.handleOpen(keyInfo)}
        />
      )}
    />
  );
}
