import { zodResolver } from "@hookform/resolvers/zod";
import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { type Control, useForm } from "react-hook-form";
import { toast } from "sonner-native";
import { z } from "zod";

import { emailCodeSchema, emailSchema } from "@/domain/fieldSchemas";
import { getErrorMessage } from "@/services/api/errorMessages";

type EmailVerificationOptions = {
  initialEmail?: string;
  sendCode: (email: string) => Promise<unknown>;
  submitCode: (credentials: { email: string; code: string }) => Promise<void>;
};

export type EmailVerification = {
  /** The address that the code went to, or null on the email step. */
  codeRecipient: string | null;
  emailControl: Control<{ email: string }>;
  codeControl: Control<{ code: string }>;
  isRequestingCode: boolean;
  isVerifyingCode: boolean;
  handleEmailSubmit: () => void;
  handleCodeSubmit: () => void;
  handleEmailChange: () => void;
};

/** The two steps that prove access to an inbox: request a code, then submit it. */
export function useEmailVerification({
  initialEmail = "",
  sendCode,
  submitCode,
}: EmailVerificationOptions): EmailVerification {
  const [codeRecipient, setCodeRecipient] = useState<string | null>(null);
  const emailForm = useForm({
    resolver: zodResolver(z.object({ email: emailSchema })),
    defaultValues: { email: initialEmail },
  });
  const codeForm = useForm({
    resolver: zodResolver(z.object({ code: emailCodeSchema })),
    defaultValues: { code: "" },
  });

  const codeRequest = useMutation({
    mutationFn: sendCode,
    onSuccess(_response, email) {
      if (codeRecipient) toast.success("We sent you a new code.");
      codeForm.reset();
      setCodeRecipient(email);
    },
    onError(error) {
      const fieldError = { message: getErrorMessage(error) };
      if (codeRecipient) codeForm.setError("code", fieldError);
      else emailForm.setError("email", fieldError);
    },
  });

  const verification = useMutation({
    mutationFn: submitCode,
    onError: (error) =>
      codeForm.setError("code", { message: getErrorMessage(error) }),
  });

  return {
    codeRecipient,
    emailControl: emailForm.control,
    codeControl: codeForm.control,
    isRequestingCode: codeRequest.isPending,
    isVerifyingCode: verification.isPending,
    handleEmailSubmit: emailForm.handleSubmit(({ email }) =>
      codeRequest.mutate(email),
    ),
    handleCodeSubmit: codeForm.handleSubmit(({ code }) => {
      if (codeRecipient) verification.mutate({ email: codeRecipient, code });
    }),
    handleEmailChange: () => setCodeRecipient(null),
  };
}
