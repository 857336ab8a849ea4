import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";

import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { IconButton } from "@/components/IconButton";
import { QueryContent } from "@/components/QueryContent";
import { Screen } from "@/components/Screen";
import { ScrollContent } from "@/components/ScrollContent";

export type RecordDetailState<Item> = {
  /** Its data is null when the record is not on this device. */
  query: UseQueryResult<Item | null>;
  handleBack: () => void;
  handleEdit: (item: Item) => void;
  handleDelete: () => void;
  handleRestore: () => void;
};

type RecordDetailScreenProps<Item> = {
  title: string;
  detail: RecordDetailState<Item>;
  children: (item: Item) => ReactNode;
};

export function RecordDetailScreen<Item extends { deletedAt: string | null }>({
  title,
  detail,
  children,
}: RecordDetailScreenProps<Item>): ReactNode {
  const { data } = detail.query;
  const actions = data?.deletedAt === null && (
    <>
      <IconButton
        icon="pencil-outline"
        label="Edit"
        onPress={() => detail.handleEdit(data)}
      />
      <IconButton
        icon="trash-can-outline"
        label="Delete"
        onPress={detail.handleDelete}
      />
    </>
  );

  function renderContent(item: Item | null): ReactNode {
    if (item === null)
      return (
        <EmptyState
          icon="help-circle-outline"
          title="This isn't available"
          message="It was deleted, or hasn't reached this phone yet."
        />
      );
    return (
      <ScrollContent>
        {item.deletedAt !== null && (
          <Banner
            icon="trash-can-outline"
            title="Deleted"
            message="It stays in the incidents and reports that refer to it."
          >
            <Button
              isCompact
              variant="outlined"
              label="Restore"
              onPress={detail.handleRestore}
            />
          </Banner>
        )}
        {children(item)}
      </ScrollContent>
    );
  }

  return (
    <Screen title={title} onBack={detail.handleBack} actions={actions}>
      <QueryContent query={detail.query}>{renderContent}</QueryContent>
    </Screen>
  );
}
