import type { ReactNode } from "react";
import { View } from "react-native";

import { BottomSheet } from "./BottomSheet";
import { Button } from "./Button";
import type { IconName } from "./Icon";
import { ListRow } from "./ListRow";

export type MenuAction = {
  label: string;
  icon: IconName;
  onSelect: () => void;
};

export type ActionMenu = { title: string; actions: MenuAction[] };

export function ActionMenuSheet({
  title,
  actions,
  onDismiss,
}: ActionMenu & { onDismiss: () => void }): ReactNode {
  function handleSelect(action: MenuAction): void {
    onDismiss();
    action.onSelect();
  }

  return (
    <BottomSheet
      title={title}
      footer={<Button variant="text" label="Cancel" onPress={onDismiss} />}
      onDismiss={onDismiss}
    >
      <View>
        {actions.map((action) => (
          <ListRow
            key={action.label}
            title={action.label}
            icon={action.icon}
            trailing={false}
            onPress={() => handleSelect(action)}
          />
        ))}
      </View>
    </BottomSheet>
  );
}
