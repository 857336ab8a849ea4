import type { ReactNode } from "react";

import { ContactCard } from "@/components/family/ContactCard";
import { RecordListScreen } from "@/components/family/RecordListScreen";
import { useContactList } from "@/hooks/family/useContactList";

export function ContactListScreen(): ReactNode {
  const list = useContactList();
  return (
    <RecordListScreen
      title="Contacts"
      addLabel="Add a contact"
      emptyState={{
        icon: "account-multiple-outline",
        title: "No contacts yet",
        message:
          "Add the co-parent, the school or your lawyer. They aren't told that you added them.",
      }}
      list={list}
      renderCard={(contact) => (
        <ContactCard
          contact={contact}
          onPress={() => list.handleOpen(contact)}
          onUrlOpen={list.handleUrlOpen}
        />
      )}
    />
  );
}
