import type { ReactNode } from "react";

import { Avatar } from "@/components/family/Avatar";
import { NotesSection } from "@/components/family/NotesSection";
import { RecordCard } from "@/components/family/RecordCard";
import { RecordDetailScreen } from "@/components/family/RecordDetailScreen";
import { ListRow } from "@/components/ListRow";
import { Section } from "@/components/Section";
import { listContactMethods, RELATION_LABELS } from "@/domain/family/contacts";
import { useContactDetail } from "@/hooks/family/useContactDetail";
import type { ScreenProps } from "@/types/navigation";

import { LinkedIncidents } from "./LinkedIncidents";

export function ContactDetailScreen({
  route,
}: ScreenProps<"ContactDetail">): ReactNode {
  const detail = useContactDetail(route.params.contactId);
  return (
    <RecordDetailScreen title="Contact" detail={detail}>
      {(contact) => (
        <>
          <RecordCard
            badge={<Avatar name={contact.name} />}
            title={contact.name}
            details={[RELATION_LABELS[contact.relation]]}
          />
          {!!(contact.phone || contact.email) && (
            <Section>
              {listContactMethods(contact).map(
                ({ action, icon, text, url }) => (
                  <ListRow
                    key={action}
                    icon={icon}
                    title={text}
                    description={url ? action : undefined}
                    onPress={url ? () => detail.handleUrlOpen(url) : undefined}
                  />
                ),
              )}
            </Section>
          )}
          <NotesSection notes={contact.notes} />
          <LinkedIncidents
            title="Incidents"
            emptyMessage="No incidents involve this contact."
            filter={{ contactIds: [contact.id] }}
          />
        </>
      )}
    </RecordDetailScreen>
  );
}
