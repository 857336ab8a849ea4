import type { ReactNode } from "react";

import { RecordListScreen } from "@/components/family/RecordListScreen";
import { useChildList } from "@/hooks/family/useChildList";

import { ChildCard } from "./ChildCard";

export function ChildListScreen(): ReactNode {
  const list = useChildList();
  return (
    <RecordListScreen
      title="Children"
      addLabel="Add a child"
      emptyState={{
        icon: "human-child",
        title: "No children added yet",
        message:
          "Add each child to see their incidents, events and documents in one place.",
      }}
      list={list}
      renderCard={(child) => (
        <ChildCard child={child} onPress={() => list.handleOpen(child)} />
      )}
    />
  );
}
