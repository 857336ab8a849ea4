import type { ReactNode } from "react";

import { ListRow } from "@/components/ListRow";
import { Section } from "@/components/Section";

type FamilyPromptProps = {
  hasChildren: boolean;
  hasCoparentContact: boolean;
  onChildAdd: () => void;
  onCoparentAdd: () => void;
};

export function FamilyPrompt({
  hasChildren,
  hasCoparentContact,
  onChildAdd,
  onCoparentAdd,
}: FamilyPromptProps): ReactNode {
  if (hasChildren && hasCoparentContact) return null;
  return (
    <Section title="Set up your family">
      {!hasChildren && (
        <ListRow
          icon="human-child"
          title="Add your children"
          description="So that incidents can name them."
          onPress={onChildAdd}
        />
      )}
      {!hasCoparentContact && (
        <ListRow
          icon="account-plus-outline"
          title="Add the co-parent"
          description="As a private contact. They aren't told."
          onPress={onCoparentAdd}
        />
      )}
    </Section>
  );
}
