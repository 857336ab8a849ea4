import type { UseQueryResult } from "@tanstack/react-query";

import { useLocalQuery } from "@/hooks/data/useLocalQuery";
import { useAppNavigation } from "@/hooks/navigation/useAppNavigation";
import { listKeyInfo } from "@/services/database/queries/family";
import type { KeyInfo } from "@/types/records";

type KeyInfoListState = {
  query: UseQueryResult<KeyInfo[]>;
  handleBack: () => void;
  handleAdd: () => void;
  handleEdit: (keyInfo: KeyInfo) => void;
};

export function useKeyInfoList(): KeyInfoListState {
  const navigation = useAppNavigation();
  return {
    query: useLocalQuery(["keyInfo"], listKeyInfo),
    handleBack: navigation.goBack,
    handleAdd: () => navigation.navigate("KeyInfoEditor", {}),
    handleEdit: (keyInfo) => navigation.navigate("KeyInfoEditor", { keyInfo }),
  };
}
