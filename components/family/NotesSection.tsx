import type { ReactNode } from "react";

import { Section } from "@/components/Section";
import { Text } from "@/components/Text";

export function NotesSection({ notes }: { notes: string }): ReactNode {
  if (notes.trim() === "") return null;
  return (
    <Section title="Notes">
      <Text selectable>{notes}</Text>
    </Section>
  );
}
