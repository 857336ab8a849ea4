import { Image } from "expo-image";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Badge, IconBadge } from "@/components/Badge";
import { RADII } from "@/constants/theme";

const INITIAL_PATTERN = /[\p{L}\p{N}]\p{M}*/u;

type AvatarProps = { name: string; photoUri?: string };

/** The photo covers the initial once it has loaded. */
export function Avatar({ name, photoUri }: AvatarProps): ReactNode {
  const initial = name.match(INITIAL_PATTERN)?.[0];
  return (
    <View aria-hidden>
      {initial ? (
        <Badge value={initial.toLocaleUpperCase()} />
      ) : (
        <IconBadge icon="account-outline" />
      )}
      {photoUri !== undefined && (
        <Image
          testID="avatar-photo"
          source={{ uri: photoUri }}
          recyclingKey={photoUri}
          cachePolicy="memory"
          style={[StyleSheet.absoluteFill, styles.photo]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  photo: { borderRadius: RADII.badge },
});
