import type { ReactNode } from "react";

import { ListRow } from "@/components/ListRow";
import { Section } from "@/components/Section";

type ConversationTermsProps = { title: string; emailDescription: string };

export function ConversationTerms({
  title,
  emailDescription,
}: ConversationTermsProps): ReactNode {
  return (
    <Section title={title}>
      <ListRow
        icon="lock-outline"
        title="Messages are permanent"
        description="Neither of you can edit or delete one. Each shows when it was sent and first read."
      />
      <ListRow
        icon="file-multiple-outline"
        title="You both keep a copy"
        description="Either of you can download a transcript, even if the other deletes their account."
      />
      <ListRow
        icon="eye-off-outline"
        title="Everything else stays private"
        description={`They see your name and ${emailDescription}, and nothing else in your account.`}
      />
    </Section>
  );
}
