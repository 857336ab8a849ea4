import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Switch } from "react-native-paper";

import { SPACING } from "@/constants/theme";

import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

type RowContentProps = {
  title: string;
  description?: string;
  icon?: IconName;
  isDestructive?: boolean;
};

function RowContent({
  title,
  description,
  icon,
  isDestructive,
}: RowContentProps): ReactNode {
  return (
    <>
      {icon && (
        <Icon name={icon} color={isDestructive ? "error" : "textSecondary"} />
      )}
      <View style={styles.text}>
        <Text color={isDestructive ? "error" : "text"}>{title}</Text>
        {!!description && (
          <Text variant="detail" color="textSecondary">
            {description}
          </Text>
        )}
      </View>
    </>
  );
}

type ListRowProps = RowContentProps & {
  trailing?: ReactNode;
  onPress?: () => void;
};

/** A row inside a Section. */
export function ListRow({
  trailing,
  onPress,
  ...contentProps
}: ListRowProps): ReactNode {
  const Container = onPress ? Touchable : View;
  return (
    <Container style={styles.row} onPress={onPress}>
      <RowContent {...contentProps} />
      {trailing ??
        (onPress && <Icon name="chevron-right" color="textSecondary" />)}
    </Container>
  );
}

type SwitchRowProps = RowContentProps & {
  value: boolean;
  isDisabled?: boolean;
  onChange: (value: boolean) => void;
};

export function SwitchRow({
  value,
  isDisabled,
  onChange,
  ...contentProps
}: SwitchRowProps): ReactNode {
  return (
    <Touchable
      role="switch"
      aria-label={contentProps.title}
      accessibilityHint={contentProps.description}
      aria-checked={value}
      disabled={isDisabled}
      style={styles.row}
      onPress={() => onChange(!value)}
    >
      <RowContent {...contentProps} />
      <View aria-hidden style={styles.switch}>
        <Switch value={value} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  text: { flex: 1 },
  switch: { pointerEvents: "none" },
});
