import type { ReactNode } from "react";

import { ChipMultiSelect } from "@/components/ChipSelect";
import { SwitchRow } from "@/components/ListRow";
import { Section } from "@/components/Section";
import { Text } from "@/components/Text";
import {
  includesConversations,
  type ReportFormValues,
} from "@/domain/reports/reportForm";
import type { Conversation } from "@/types/messages";
import type { Category, Child } from "@/types/records";

export type ReportChoices = {
  categories: Category[];
  children: Child[];
  conversations: Conversation[];
};

type ReportSectionProps = {
  choices: ReportChoices;
  values: ReportFormValues;
  onChange: (changes: Partial<ReportFormValues>) => void;
};

export function FilterSection({
  choices,
  values,
  onChange,
}: ReportSectionProps): ReactNode {
  return (
    <Section title="Incidents">
      <Text variant="detail" color="textSecondary">
        All are included unless you narrow them down.
      </Text>
      <ChipMultiSelect
        label="Categories"
        options={choices.categories}
        value={values.categoryIds}
        onChange={(categoryIds) => onChange({ categoryIds })}
      />
      {choices.children.length > 0 && (
        <ChipMultiSelect
          label="Children"
          options={choices.children}
          value={values.childIds}
          onChange={(childIds) => onChange({ childIds })}
        />
      )}
    </Section>
  );
}

export function ContentSection({
  choices: { conversations },
  values,
  onChange,
}: ReportSectionProps): ReactNode {
  const hasNoConversation = conversations.length === 0;
  return (
    <Section title="Contents">
      <SwitchRow
        title="Include attachments list"
        description="Each file's name and its SHA-256 fingerprint"
        value={values.includeAttachments}
        onChange={(includeAttachments) => onChange({ includeAttachments })}
      />
      {values.includeAttachments && (
        <SwitchRow
          title="Append photos and PDFs"
          description="As numbered exhibits at the end"
          value={values.includeExhibits}
          onChange={(includeExhibits) => onChange({ includeExhibits })}
        />
      )}
      <SwitchRow
        title="Append cited documents"
        description="Such as a court order that an incident refers to"
        value={values.includeCitedDocuments}
        onChange={(includeCitedDocuments) =>
          onChange({ includeCitedDocuments })
        }
      />
      <SwitchRow
        title="Include messages"
        description={
          hasNoConversation
            ? "You have no conversations yet"
            : "Every message in the period"
        }
        isDisabled={hasNoConversation}
        value={values.includeMessages}
        onChange={(includeMessages) => onChange({ includeMessages })}
      />
      <SwitchRow
        title="Include calls"
        isDisabled={hasNoConversation}
        value={values.includeCalls}
        onChange={(includeCalls) => onChange({ includeCalls })}
      />
      {conversations.length > 1 && includesConversations(values) && (
        <ChipMultiSelect
          label="Conversations"
          options={conversations.map(({ id, peerName, peerEmail }) => ({
            id,
            name: `${peerName} (${peerEmail})`,
          }))}
          value={values.conversationIds}
          onChange={(conversationIds) => onChange({ conversationIds })}
        />
      )}
      <SwitchRow
        title="Include parenting schedule"
        description="Planned handovers and visits, and how they went"
        value={values.includeSchedule}
        onChange={(includeSchedule) => onChange({ includeSchedule })}
      />
    </Section>
  );
}

export function PrivacySection({
  values,
  onChange,
}: Omit<ReportSectionProps, "choices">): ReactNode {
  return (
    <Section title="Privacy">
      <Text variant="detail" color="textSecondary">
        A report that you hand over may later be shown to the other parent.
      </Text>
      <SwitchRow
        title="Show children by initials"
        description="Replaces the names saved in Family. Nicknames, photos and documents stay as they are."
        value={values.useChildInitials}
        onChange={(useChildInitials) => onChange({ useChildInitials })}
      />
      <SwitchRow
        title="Leave out locations"
        description="Places that you named in notes still appear"
        value={!values.includeLocations}
        onChange={(isOmitted) => onChange({ includeLocations: !isOmitted })}
      />
      {values.includeLocations && (
        <SwitchRow
          title="Show GPS coordinates"
          description="From “Use current location”, or pasted from a map"
          value={values.includeCoordinates}
          onChange={(includeCoordinates) => onChange({ includeCoordinates })}
        />
      )}
    </Section>
  );
}
