import { useQuery } from "@tanstack/react-query";

import { useAdapters } from "@/context/AdaptersContext";
import { useIsContentVisible } from "@/context/AppLockContext";

export type MicrophonePermission = "unknown" | "granted" | "denied";

/** Prompts once, and checks again without a prompt when the user returns from the system settings. */
export function useMicrophonePermission(): MicrophonePermission {
  const { recorder } = useAdapters();
  const isContentVisible = useIsContentVisible();
  const { data: isGranted, isPending } = useQuery({
    queryKey: ["microphonePermission"],
    queryFn({ client, queryKey }) {
      const hasPrompted = client.getQueryData(queryKey) !== undefined;
      return hasPrompted
        ? recorder.hasPermission()
        : recorder.requestPermission();
    },
    enabled: isContentVisible,
  });
  if (isPending) return "unknown";
  return isGranted ? "granted" : "denied";
}
