import type { ReactNode } from "react";

import { RecordCard } from "@/components/family/RecordCard";
import { RecordListScreen } from "@/components/family/RecordListScreen";
import { Icon } from "@/components/Icon";
import { ColorSwatch } from "@/components/settings/ColorSwatch";
import { useCategoryList } from "@/hooks/settings/useCategoryList";

export function CategoryListScreen(): ReactNode {
  const list = useCategoryList();
  return (
    <RecordListScreen
      title="Categories"
      addLabel="Add a category"
      emptyState={{
        icon: "tag-outline",
        title: "No categories yet",
        message:
          "The standard ones appear once this phone is online. You can also add your own.",
      }}
      list={list}
      renderCard={(category) => (
        <RecordCard
          badge={<ColorSwatch color={category.colour} />}
          title={category.name}
          details={category.archived ? ["Archived"] : []}
          trailing={<Icon name="chevron-right" color="textSecondary" />}
          onPress={() => list.handleOpen(category)}
        />
      )}
    />
  );
}
