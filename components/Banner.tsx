import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { RADII, SPACING } from "@/constants/theme";
import { useColors } from "@/hooks/ui/useColors";

import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

type BannerProps = PropsWithChildren<{
  title?: string;
  message: string;
  icon?: IconName;
  isError?: boolean;
}>;

/** An inline notice. `children` are its actions. */
export function Banner({
  title,
  message,
  icon,
  isError,
  children,
}: BannerProps): ReactNode {
  const colors = useColors();
  const bannerColors = isError
    ? { backgroundColor: colors.surface, borderColor: colors.error }
    : { backgroundColor: colors.notesBackground, borderColor: colors.divider };
  return (
    <View
      role={isError ? "alert" : "status"}
      aria-live="polite"
      style={[styles.banner, bannerColors]}
    >
      <Icon
        name={
          icon ?? (isError ? "alert-circle-outline" : "information-outline")
        }
        size={20}
        color={isError ? "error" : "text"}
      />
      <View style={styles.content}>
        {title !== undefined && <Text variant="label">{title}</Text>}
        <Text variant="detail">{message}</Text>
        {children && <View style={styles.actions}>{children}</View>}
      </View>
    </View>
  );
}

export function OfflineBanner({ message }: { message: string }): ReactNode {
  return (
    <Banner icon="cloud-off-outline" title="You're offline" message={message} />
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    gap: SPACING.sm,
    padding: SPACING.md,
    borderWidth: 1,
    borderRadius: RADII.badge,
  },
  content: { flex: 1 },
  actions: {
    flexDirection: "row",
    flexWrap: "wrap",
    gap: SPACING.sm,
    marginTop: SPACING.sm,
  },
});
