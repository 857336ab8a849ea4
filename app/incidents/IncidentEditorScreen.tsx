import type { ReactNode } from "react";
import { Controller } from "react-hook-form";

import { Banner, OfflineBanner } from "@/components/Banner";
import { Chip } from "@/components/Chip";
import { FormChipSelect } from "@/components/ChipSelect";
import { FileGallery } from "@/components/files/FileGallery";
import { FormScreen } from "@/components/FormScreen";
import { LocationSection } from "@/components/incidents/LocationSection";
import { NewContactSheet } from "@/components/incidents/NewContactSheet";
import { OccurrenceSection } from "@/components/incidents/OccurrenceSection";
import { ReferenceSelect } from "@/components/incidents/ReferenceSelect";
import { SeveritySelect } from "@/components/incidents/SeveritySelect";
import { QueryContent } from "@/components/QueryContent";
import { Section } from "@/components/Section";
import { Text } from "@/components/Text";
import { FormTextField } from "@/components/TextField";
import { MAX_ATTACHMENT_COUNT, MAX_TEXT_LENGTH } from "@/constants/limits";
import { useIsOnline } from "@/context/ConnectivityContext";
import { formatCount } from "@/domain/formatting";
import { useIncidentEditor } from "@/hooks/incidents/useIncidentEditor";
import type { ScreenProps } from "@/types/navigation";

export function IncidentEditorScreen({
  route,
}: ScreenProps<"IncidentEditor">): ReactNode {
  const {
    form: { control },
    draft,
    showsRevisionNotice,
    showsAttachmentNotice,
    optionsQuery,
    contactCreation,
    evidenceField,
    locationField,
    scrollRef,
    handleOccurrenceLayout,
    handleSave,
    handleClose,
  } = useIncidentEditor(route.params);
  const isOnline = useIsOnline();
  return (
    <FormScreen
      title={draft.initialValues ? "Edit incident" : "New incident"}
      isSaving={evidenceField.isImporting}
      scrollRef={scrollRef}
      onSave={handleSave}
      onClose={handleClose}
    >
      {!isOnline && (
        <OfflineBanner message="You can save now. It will be backed up later." />
      )}
      {draft.errorMessage !== undefined && (
        <Banner isError message={draft.errorMessage} />
      )}
      {route.params?.isRestored && (
        <Banner
          icon="file-restore-outline"
          title="Draft restored"
          message="This hasn't been saved yet. Check it, then save."
        />
      )}
      {draft.isAiDraft && (
        <Banner
          icon="creation-outline"
          title="AI draft"
          message="Made from your recording. Check every detail before you save."
        />
      )}
      {showsAttachmentNotice && (
        <Banner
          icon="paperclip"
          message={`${formatCount(evidenceField.files.length, "file")} attached under Evidence, below.`}
        />
      )}
      {showsRevisionNotice && (
        <Banner
          icon="history"
          message="If you edit an incident after saving, its earlier versions are kept and appear in reports."
        />
      )}
      <QueryContent query={optionsQuery}>
        {({ categories, contacts, children, documents }) => (
          <>
            <Section title="What happened">
              {categories.length === 0 && (
                <Banner message="There are no categories yet. Connect to the internet to load yours, or add one in Settings." />
              )}
              <FormChipSelect
                control={control}
                name="categoryId"
                options={categories}
              />
              <FormTextField
                control={control}
                name="notes"
                label="Notes"
                placeholder="Notes: what you saw and heard"
                isLabelHidden
                multiline
                characterLimit={MAX_TEXT_LENGTH}
              />
            </Section>
            <OccurrenceSection
              control={control}
              onLayout={handleOccurrenceLayout}
            />
            <Section title="Severity">
              <Controller
                control={control}
                name="severity"
                render={({ field, fieldState }) => (
                  <SeveritySelect
                    value={field.value}
                    errorMessage={fieldState.error?.message}
                    onChange={field.onChange}
                  />
                )}
              />
            </Section>
            <Section title="Who">
              <ReferenceSelect
                control={control}
                name="contactIds"
                label="People"
                options={contacts}
              >
                <Chip
                  label="Add"
                  accessibilityLabel="Add a person"
                  trailingIcon="plus"
                  onPress={contactCreation.onOpen}
                />
              </ReferenceSelect>
              <ReferenceSelect
                control={control}
                name="childIds"
                label="Children"
                options={children}
                emptyMessage="Children you add in Family appear here."
              />
            </Section>
            <LocationSection control={control} {...locationField} />
            <Section title="Evidence">
              <FileGallery {...evidenceField} />
              <Text variant="detail" color="textSecondary">
                {evidenceField.files.length} of {MAX_ATTACHMENT_COUNT} files, up
                to 25 MB each.
              </Text>
              <ReferenceSelect
                control={control}
                name="documentIds"
                label="Cited documents"
                options={documents}
                emptyMessage="Add a document in Family, such as a court order, to cite it here."
              />
            </Section>
          </>
        )}
      </QueryContent>
      {contactCreation.isOpen && (
        <NewContactSheet
          onSubmit={contactCreation.onSubmit}
          onDismiss={contactCreation.onDismiss}
        />
      )}
    </FormScreen>
  );
}
