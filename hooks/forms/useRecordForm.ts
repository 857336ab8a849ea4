import { zodResolver } from "@hookform/resolvers/zod";
import { useEffect, useRef } from "react";
import {
  type DefaultValues,
  type FieldValues,
  useForm,
  type UseFormReturn,
  useFormState,
} from "react-hook-form";
import { toast } from "sonner-native";
import type { z } from "zod";

import { useAdapters } from "@/context/AdaptersContext";
import { useLocalMutation } from "@/hooks/data/useLocalMutation";
import { useAppNavigation } from "@/hooks/navigation/useAppNavigation";
import { useDiscardGuard } from "@/hooks/navigation/useDiscardGuard";
import type { WriteContext } from "@/services/sync/localWrites";

const INVALID_FORM_TOAST_ID = "invalidForm";

type RecordFormOptions<Values extends FieldValues, Fields> = {
  schema: z.ZodType<Fields, Values>;
  defaultValues: Values;
  saveRecord: (context: WriteContext, fields: Fields) => void;
  /** Runs after the form has closed. */
  onSaved?: (fields: Fields) => void;
};

export type RecordForm<Values extends FieldValues, Fields = Values> = {
  form: UseFormReturn<Values, unknown, Fields>;
  isSaving: boolean;
  handleSave: () => void;
  handleClose: () => void;
  /** Runs another write that finishes the form, such as a delete. */
  writeAndClose: (write: (context: WriteContext) => void) => void;
};

/** A form that validates, writes to the local database once, and closes. */
export function useRecordForm<Values extends FieldValues, Fields>({
  schema,
  defaultValues,
  saveRecord,
  onSaved,
}: RecordFormOptions<Values, Fields>): RecordForm<Values, Fields> {
  const navigation = useAppNavigation();
  const { system } = useAdapters();
  const form = useForm<Values, unknown, Fields>({
    resolver: zodResolver(schema),
    defaultValues: defaultValues as DefaultValues<Values>,
  });
  const { isDirty } = useFormState({ control: form.control });
  const { disableGuard } = useDiscardGuard(isDirty);
  const mutation = useLocalMutation(
    (context, write: (context: WriteContext) => void) => write(context),
  );
  // A ref, because a second tap can arrive before the next render disables the button.
  const hasStartedWriteRef = useRef(false);

  // On the next screen, the toast would read as a failed save.
  useEffect(() => () => void toast.dismiss(INVALID_FORM_TOAST_ID), []);

  function writeAndClose(
    write: (context: WriteContext) => void,
    onClosed?: () => void,
  ): void {
    if (hasStartedWriteRef.current) return;
    hasStartedWriteRef.current = true;
    mutation.mutate(write, {
      onSuccess() {
        system.playHaptic("success");
        disableGuard();
        navigation.goBack();
        onClosed?.();
      },
      onError() {
        hasStartedWriteRef.current = false;
      },
    });
  }

  return {
    form,
    isSaving: mutation.isPending || mutation.isSuccess,
    handleSave: () =>
      form.handleSubmit(
        (fields) =>
          writeAndClose(
            (context) => saveRecord(context, fields),
            () => onSaved?.(fields),
          ),
        // The invalid field can be scrolled out of view.
        () =>
          toast.error("Not saved yet. Check the marked field.", {
            id: INVALID_FORM_TOAST_ID,
          }),
      )(),
    handleClose: navigation.goBack,
    writeAndClose,
  };
}
