import type { RecordListState } from "@/components/family/RecordListScreen";
import { useLocalQuery } from "@/hooks/data/useLocalQuery";
import { useAppNavigation } from "@/hooks/navigation/useAppNavigation";
import { listContacts } from "@/services/database/queries/family";
import type { Contact } from "@/types/records";

import { useContactUrl } from "./useContactUrl";

type ContactListState = RecordListState<Contact> & {
  handleUrlOpen: (url: string) => void;
};

export function useContactList(): ContactListState {
  const navigation = useAppNavigation();
  return {
    query: useLocalQuery(["contacts"], listContacts),
    handleBack: navigation.goBack,
    handleAdd: () => navigation.navigate("ContactEditor", {}),
    handleOpen: ({ id }) =>
      navigation.navigate("ContactDetail", { contactId: id }),
    handleUrlOpen: useContactUrl(),
  };
}
