import type {
  CallAdapter,
  CallPermission,
} from "@/services/device/calls/types";
import type { CallMode } from "@/types/api";

/** Requests the permissions that `mode` needs, and returns the first that is denied. */
export async function findDeniedPermission(
  adapter: CallAdapter,
  mode: CallMode,
): Promise<CallPermission | null> {
  if (!(await adapter.requestPermission("microphone"))) return "microphone";
  if (mode === "video" && !(await adapter.requestPermission("camera")))
    return "camera";
  return null;
}
