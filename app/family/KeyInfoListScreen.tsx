import type { ReactNode } from "react";

import { IconBadge } from "@/components/Badge";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { CardList } from "@/components/CardList";
import { EmptyState } from "@/components/EmptyState";
import { IconButton } from "@/components/IconButton";
import { QueryContent } from "@/components/QueryContent";
import { Screen } from "@/components/Screen";
import { Text } from "@/components/Text";
import { useKeyInfoList } from "@/hooks/family/useKeyInfoList";

export function KeyInfoListScreen(): ReactNode {
  const { query, handleBack, handleAdd, handleEdit } = useKeyInfoList();
  return (
    <Screen
      title="Key info"
      onBack={handleBack}
      actions={<IconButton icon="plus" label="Add" onPress={handleAdd} />}
    >
      <QueryContent query={query}>
        {(entries) => (
          <CardList
            data={entries}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => (
              <Card
                badge={<IconBadge icon="key-outline" />}
                onPress={() => handleEdit(item)}
              >
                <Text variant="bodyStrong">{item.label}</Text>
                <Text variant="detail" color="textSecondary" numberOfLines={3}>
                  {item.value}
                </Text>
              </Card>
            )}
            ListEmptyComponent={
              <EmptyState
                icon="key-outline"
                title="No key info yet"
                message="Keep details such as allergies or a case number where you can find them."
              >
                <Button label="Add key info" icon="plus" onPress={handleAdd} />
              </EmptyState>
            }
          />
        )}
      </QueryContent>
    </Screen>
  );
}
