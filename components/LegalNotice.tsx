import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Text } from "./Text";

export function LegalNotice(): ReactNode {
  return (
    <Text variant="detail" style={styles.notice}>
      Kinlog is not a law firm and gives no legal advice.
    </Text>
  );
}

const styles = StyleSheet.create({
  notice: { textAlign: "center" },
});
