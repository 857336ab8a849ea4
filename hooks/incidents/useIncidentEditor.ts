import { zodResolver } from "@hookform/resolvers/zod";
import type { UseQueryResult } from "@tanstack/react-query";
import { type RefObject, useEffect, useRef, useState } from "react";
import {
  type FieldErrors,
  useForm,
  type UseFormReturn,
  useFormState,
} from "react-hook-form";
import { AppState, Keyboard, type LayoutChangeEvent } from "react-native";
import type { KeyboardAwareScrollViewRef } from "react-native-keyboard-controller";

import { SPACING } from "@/constants/theme";
import { useAdapters } from "@/context/AdaptersContext";
import { useWorkspace } from "@/context/WorkspaceContext";
import {
  type IncidentDraft,
  incidentFormSchema,
  type IncidentFormValues,
} from "@/domain/incidents/incidentForm";
import {
  getSelectableReferences,
  type IncidentReferences,
} from "@/domain/incidents/references";
import { useLocalQuery } from "@/hooks/data/useLocalQuery";
import { useAppNavigation } from "@/hooks/navigation/useAppNavigation";
import { useDiscardGuard } from "@/hooks/navigation/useDiscardGuard";
import { getIncidentReferences } from "@/services/database/queries/incidentReferences";
import { hasSavedIncidentOnDevice } from "@/services/database/queries/revisions";
import { openDraftSession } from "@/services/incidents/draftSession";
import { showErrorToast } from "@/services/toasts";
import type { IncidentParamList } from "@/types/navigation/incidents";

import { type ContactCreation, useContactCreation } from "./useContactCreation";
import { type EvidenceField, useEvidenceField } from "./useEvidenceField";
import { type LocationField, useLocationField } from "./useLocationField";

type IncidentEditorState = {
  form: UseFormReturn<IncidentFormValues>;
  draft: IncidentDraft;
  showsRevisionNotice: boolean;
  /** The Evidence section is out of view, so nothing else shows that a shared file arrived. */
  showsAttachmentNotice: boolean;
  optionsQuery: UseQueryResult<IncidentReferences>;
  contactCreation: ContactCreation;
  evidenceField: EvidenceField;
  locationField: LocationField;
  scrollRef: RefObject<KeyboardAwareScrollViewRef | null>;
  handleOccurrenceLayout: (event: LayoutChangeEvent) => void;
  handleSave: () => void;
  handleClose: () => void;
};

export function useIncidentEditor(
  parameters: IncidentParamList["IncidentEditor"],
): IncidentEditorState {
  const workspace = useWorkspace();
  const { system } = useAdapters();
  const navigation = useAppNavigation();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const occurrenceOffsetRef = useRef(0);
  const [session] = useState(() => openDraftSession(workspace, parameters));
  const [showsRevisionNotice] = useState(
    () => !hasSavedIncidentOnDevice(workspace.database),
  );
  const { initialDraft: draft, isFromStoredDraft } = session;
  const form = useForm({
    resolver: zodResolver(incidentFormSchema),
    defaultValues: draft.values,
  });
  const { isDirty } = useFormState({ control: form.control });
  const optionsQuery = useLocalQuery(
    ["incidentOptions", draft.incidentId],
    (database) =>
      getSelectableReferences(getIncidentReferences(database), draft.values),
  );
  const contactCreation = useContactCreation(form);
  const evidenceField = useEvidenceField(form, session);
  const locationField = useLocationField(form);

  const isPrefilled = parameters?.prefill !== undefined;
  const hasChanges =
    isDirty || isPrefilled || isFromStoredDraft || evidenceField.isImporting;
  const { disableGuard } = useDiscardGuard(hasChanges, () =>
    session.discardDraft().catch(showErrorToast),
  );

  // An unchanged form has a stored draft after a cancelled picker or an undone change.
  useEffect(() => {
    if (hasChanges) return;
    return navigation.addListener("beforeRemove", () =>
      session.discardDraft().catch(showErrorToast),
    );
  }, [hasChanges, navigation, session]);

  useEffect(() => {
    if (isPrefilled) session.storeValues(form.getValues());
    const unsubscribe = form.subscribe({
      formState: { values: true },
      callback: ({ values }) => session.scheduleAutosave(values),
    });
    const appStateSubscription = AppState.addEventListener("change", () =>
      session.flushAutosave(),
    );
    return () => {
      unsubscribe();
      appStateSubscription.remove();
      session.flushAutosave();
    };
  }, [form, session, isPrefilled]);

  function saveAndClose(values: IncidentFormValues): void {
    const incidentId = session.commitDraft(values);
    if (!incidentId) return;
    system.playHaptic("success");
    disableGuard();
    if (draft.initialValues) navigation.popTo("IncidentDetail", { incidentId });
    else navigation.replace("IncidentDetail", { incidentId });
  }

  /** react-hook-form focuses an invalid text input by itself. */
  function scrollToError({
    categoryId,
    occurrence,
    severity,
  }: FieldErrors<IncidentFormValues>): void {
    if (!categoryId && !occurrence && !severity) return;
    Keyboard.dismiss();
    scrollRef.current?.scrollTo({
      y: categoryId ? 0 : occurrenceOffsetRef.current - SPACING.lg,
    });
  }

  return {
    form,
    draft,
    showsRevisionNotice,
    showsAttachmentNotice:
      draft.values.source === "manual" &&
      draft.values.addedFiles.length > 0 &&
      evidenceField.files.length > 0,
    optionsQuery,
    contactCreation,
    evidenceField,
    locationField,
    scrollRef,
    handleOccurrenceLayout({ nativeEvent }) {
      occurrenceOffsetRef.current = nativeEvent.layout.y;
    },
    handleSave: () =>
      form.handleSubmit(saveAndClose, scrollToError)().catch(showErrorToast),
    handleClose: navigation.goBack,
  };
}
