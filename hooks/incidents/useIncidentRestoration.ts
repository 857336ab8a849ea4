import { toast } from "sonner-native";

import { useLocalMutation } from "@/hooks/data/useLocalMutation";
import { restoreRecord } from "@/services/sync/localWrites";

export function useIncidentRestoration(): (incidentId: string) => void {
  const mutation = useLocalMutation((context, incidentId: string) =>
    restoreRecord(context, "incident", incidentId),
  );
  return (incidentId) =>
    mutation.mutate(incidentId, {
      onSuccess: () => toast.success("Restored to your timeline"),
    });
}
