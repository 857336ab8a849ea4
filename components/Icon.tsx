import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import type { ReactNode } from "react";

import type { ColorName } from "@/constants/theme";
import { useColors } from "@/hooks/ui/useColors";

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

type IconProps = {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** Replaces `color` on a background that does not follow the theme. */
  fixedColor?: string;
};

export function Icon({
  name,
  size = 22,
  color = "text",
  fixedColor,
}: IconProps): ReactNode {
  const colors = useColors();
  return (
    <MaterialCommunityIcons
      aria-hidden
      name={name}
      size={size}
      color={fixedColor ?? colors[color]}
    />
  );
}
