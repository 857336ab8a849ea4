import type { UseQueryResult } from "@tanstack/react-query";
import type { ComponentProps, ReactElement, ReactNode } from "react";

import { Button } from "@/components/Button";
import { CardList } from "@/components/CardList";
import { EmptyState } from "@/components/EmptyState";
import { IconButton } from "@/components/IconButton";
import { QueryContent } from "@/components/QueryContent";
import { Screen } from "@/components/Screen";

export type RecordListState<Item> = {
  query: UseQueryResult<Item[]>;
  handleBack: () => void;
  handleAdd: () => void;
  handleOpen: (item: Item) => void;
};

type RecordListScreenProps<Item> = {
  title: string;
  addLabel: string;
  emptyState: ComponentProps<typeof EmptyState>;
  list: RecordListState<Item>;
  renderCard: (item: Item) => ReactElement;
};

export function RecordListScreen<Item extends { id: string }>({
  title,
  addLabel,
  emptyState,
  list,
  renderCard,
}: RecordListScreenProps<Item>): ReactNode {
  return (
    <Screen
      title={title}
      onBack={list.handleBack}
      actions={<IconButton icon="plus" label="Add" onPress={list.handleAdd} />}
    >
      <QueryContent query={list.query}>
        {(items) => (
          <CardList
            data={items}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => renderCard(item)}
            ListEmptyComponent={
              <EmptyState {...emptyState}>
                <Button label={addLabel} icon="plus" onPress={list.handleAdd} />
              </EmptyState>
            }
          />
        )}
      </QueryContent>
    </Screen>
  );
}
