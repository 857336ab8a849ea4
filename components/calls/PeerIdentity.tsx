import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/Icon";
import { FIXED_COLORS, LIGHT_COLORS, RADII } from "@/constants/theme";

import { CallText } from "./CallText";

const AVATAR_DIAMETER_DP = 96;

/** Shows only an icon when `name` is null. */
export function PeerIdentity({ name }: { name: string | null }): ReactNode {
  return (
    <>
      <View aria-hidden style={styles.avatar}>
        {name ? (
          <CallText variant="displayLarge" allowFontScaling={false}>
            {[...name][0].toLocaleUpperCase()}
          </CallText>
        ) : (
          <Icon name="account" size={48} fixedColor={FIXED_COLORS.white} />
        )}
      </View>
      {!!name && (
        <CallText role="heading" variant="display" numberOfLines={3}>
          {name}
        </CallText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: AVATAR_DIAMETER_DP,
    height: AVATAR_DIAMETER_DP,
    alignSelf: "center",
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.full,
    backgroundColor: LIGHT_COLORS.primary,
  },
});
