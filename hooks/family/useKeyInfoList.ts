import type { RecordListState } from "@/components/family/RecordListScreen";
import { useLocalQuery } from "@/hooks/data/useLocalQuery";
import { useAppNavigation } from "@/hooks/navigation/useAppNavigation";
import {
  type KeyInfoSummary,
  listKeyInfo,
} from "@/services/database/queries/family";

export function useKeyInfoList(): RecordListState<KeyInfoSummary> {
  const navigation = useAppNavigation();
  return {
    query: useLocalQuery(["keyInfo"], listKeyInfo),
    handleBack: navigation.goBack,
    handleAdd: () => navigation.navigate("KeyInfoEditor", {}),
    handleOpen: (keyInfo) => navigation.navigate("KeyInfoEditor", { keyInfo }),
  };
}
