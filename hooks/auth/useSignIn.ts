import { useAdapters } from "@/context/AdaptersContext";
import { useSessionState } from "@/context/SessionContext";
import { createApiClient } from "@/services/api/client";
import { requestCode, verifyCode } from "@/services/api/generated";
import { findSuspendedToken } from "@/services/session/storedSession";

import {
  type EmailVerification,
  useEmailVerification,
} from "./useEmailVerification";

export function useSignIn(): EmailVerification {
  const adapters = useAdapters();
  const { storeSession } = useSessionState();
  const client = createApiClient(adapters.server);
  return useEmailVerification({
    sendCode: (email) => requestCode({ client, body: { email } }),
    async submitCode({ email, code }) {
      const { deviceName } = adapters.system;
      const previousToken = await findSuspendedToken(adapters, email);
      const body = { email, code, deviceName, previousToken };
      await storeSession((await verifyCode({ client, body })).data);
    },
  });
}
