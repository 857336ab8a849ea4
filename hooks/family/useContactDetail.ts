import type { RecordDetailState } from "@/components/family/RecordDetailScreen";
import { useAppNavigation } from "@/hooks/navigation/useAppNavigation";
import { findContact } from "@/services/database/queries/family";
import type { Contact } from "@/types/records";

import { useContactUrl } from "./useContactUrl";
import { useRecordDetail } from "./useRecordDetail";

type ContactDetailState = RecordDetailState<Contact> & {
  handleUrlOpen: (url: string) => void;
};

export function useContactDetail(contactId: string): ContactDetailState {
  const navigation = useAppNavigation();
  const detail = useRecordDetail({
    entityType: "contact",
    recordId: contactId,
    findRecord: findContact,
    deleteConfirmation: {
      title: "Delete this contact?",
      message: "Their name stays in past incidents and reports.",
      confirmLabel: "Delete contact",
    },
  });
  return {
    ...detail,
    handleEdit: (contact) => navigation.navigate("ContactEditor", { contact }),
    handleUrlOpen: useContactUrl(),
  };
}
