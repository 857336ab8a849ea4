import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { PrivacyCover } from "@/components/account/PrivacyCover";
import { Button } from "@/components/Button";
import { Text } from "@/components/Text";
import { useAppLock } from "@/context/AppLockContext";
import { useLockScreen } from "@/hooks/account/useLockScreen";

type AppLockGateProps = PropsWithChildren<{
  /** Stays usable above the lock screen. */
  overlay: ReactNode;
}>;

function LockScreen(): ReactNode {
  const { handleUnlock } = useLockScreen();
  return (
    <PrivacyCover>
      <Text role="heading" variant="title" color="heading" style={styles.text}>
        Kinlog is locked
      </Text>
      <Text style={styles.text}>
        Use your face, fingerprint or phone passcode.
      </Text>
      <Button label="Unlock" icon="lock-open-outline" onPress={handleUnlock} />
    </PrivacyCover>
  );
}

/** Hides `children` while locked and keeps them mounted, so that an open form keeps its values. */
export function AppLockGate({
  overlay,
  children,
}: AppLockGateProps): ReactNode {
  const { isLocked, isForeground } = useAppLock();
  return (
    <>
      <View
        aria-hidden={isLocked}
        collapsable={false}
        style={[styles.content, isLocked && styles.hidden]}
      >
        {children}
      </View>
      {isLocked && <LockScreen />}
      {overlay}
      {!isForeground && (
        <View style={[StyleSheet.absoluteFill, styles.topLayer]}>
          <PrivacyCover />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: "none" },
  topLayer: { zIndex: 100 },
  text: { textAlign: "center" },
});
