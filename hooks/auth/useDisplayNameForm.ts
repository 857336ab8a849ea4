import { zodResolver } from "@hookform/resolvers/zod";
import { type Control, useForm } from "react-hook-form";
import { z } from "zod";

import { useSession } from "@/context/SessionContext";
import { createNameSchema } from "@/domain/fieldSchemas";
import { getErrorMessage } from "@/services/api/errorMessages";

import { useProfileUpdate } from "./useProfileUpdate";

const displayNameSchema = z.object({
  displayName: createNameSchema("Enter your name."),
});

type DisplayNameForm = {
  control: Control<{ displayName: string }>;
  isSaving: boolean;
  handleSave: () => void;
};

export function useDisplayNameForm(onSaved?: () => void): DisplayNameForm {
  const { user } = useSession();
  const profileUpdate = useProfileUpdate();
  const form = useForm({
    resolver: zodResolver(displayNameSchema),
    defaultValues: { displayName: user.displayName },
  });
  return {
    control: form.control,
    isSaving: profileUpdate.isPending,
    handleSave: form.handleSubmit((fields) =>
      profileUpdate.mutate(fields, {
        onSuccess: onSaved,
        onError: (error) =>
          form.setError("displayName", { message: getErrorMessage(error) }),
      }),
    ),
  };
}
