import type { ReactNode } from "react";

import { DeviceCard } from "@/components/account/DeviceCard";
import { Banner, OfflineBanner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { QueryContent } from "@/components/QueryContent";
import { Screen } from "@/components/Screen";
import { ScrollContent } from "@/components/ScrollContent";
import { useDevices } from "@/hooks/account/useDevices";

export function DevicesScreen(): ReactNode {
  const { query, isOnline, handleSignOut, handleEmailChange, handleBack } =
    useDevices();
  return (
    <Screen title="Devices" onBack={handleBack}>
      <ScrollContent>
        {!isOnline && (
          <OfflineBanner message="Connect to see or sign out your devices." />
        )}
        <QueryContent query={query}>
          {(sessions) => (
            <>
              {sessions.map((session) => (
                <DeviceCard
                  key={session.id}
                  session={session}
                  onSignOut={() => handleSignOut(session)}
                />
              ))}
              <Banner
                title="See a device that isn't yours?"
                message="Anyone who can open your inbox can sign in again. Sign the device out, then change your email password or move to a new address."
              >
                <Button
                  isCompact
                  variant="outlined"
                  label="Change email"
                  onPress={handleEmailChange}
                />
              </Banner>
            </>
          )}
        </QueryContent>
      </ScrollContent>
    </Screen>
  );
}
