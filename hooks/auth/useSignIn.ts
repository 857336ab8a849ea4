import { useState } from "react";

import { useAdapters } from "@/context/AdaptersContext";
import { useSessionState } from "@/context/SessionContext";
import { createApiClient } from "@/services/api/client";
import { requestCode, verifyCode } from "@/services/api/generated";
import { findSuspendedToken } from "@/services/session/storedSession";

import {
  type EmailVerification,
  useEmailVerification,
} from "./useEmailVerification";

type SignInState = {
  verification: EmailVerification;
  hasSuspendedSession: boolean;
};

export function useSignIn(): SignInState {
  const adapters = useAdapters();
  const { storeSession, hasSuspendedSession } = useSessionState();
  const client = createApiClient(adapters.server);
  const [requesterId] = useState(adapters.system.createId);
  const verification = useEmailVerification({
    sendCode: (email) => requestCode({ client, body: { email, requesterId } }),
    async submitCode({ email, code }) {
      const { deviceName } = adapters.system;
      const previousToken = await findSuspendedToken(adapters, email);
      const body = { email, code, requesterId, deviceName, previousToken };
      await storeSession((await verifyCode({ client, body })).data);
    },
  });
  return { verification, hasSuspendedSession };
}
