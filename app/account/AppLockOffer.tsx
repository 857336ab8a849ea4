import type { ReactNode } from "react";

import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { useAppLockOffer } from "@/hooks/account/useAppLockOffer";

export function AppLockOffer(): ReactNode {
  const { isVisible, handleAccept, handleDecline } = useAppLockOffer();
  if (!isVisible) return null;
  return (
    <Banner
      icon="lock-outline"
      title="Keep Kinlog private"
      message="Ask for your face, fingerprint or phone passcode before Kinlog opens."
    >
      <Button isCompact label="Turn on app lock" onPress={handleAccept} />
      <Button variant="text" label="No thanks" onPress={handleDecline} />
    </Banner>
  );
}
