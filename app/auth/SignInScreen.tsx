import type { ReactNode } from "react";

import { SignInLayout } from "@/components/auth/SignInLayout";
import { Banner } from "@/components/Banner";
import { useSignIn } from "@/hooks/auth/useSignIn";

import { CodeEntrySection } from "./CodeEntrySection";
import { EmailEntrySection } from "./EmailEntrySection";

export function SignInScreen(): ReactNode {
  const { verification, hasSuspendedSession } = useSignIn();
  return (
    <SignInLayout>
      {hasSuspendedSession && verification.codeRecipient === null && (
        <Banner
          title="This phone was signed out"
          message="Signing in again brings everything back. If you didn't expect this, sign in now and check your devices in Settings."
        />
      )}
      {verification.codeRecipient === null ? (
        <EmailEntrySection
          verification={verification}
          title="Sign in or create an account"
          label="Email"
        />
      ) : (
        <CodeEntrySection
          verification={verification}
          submitLabel="Sign in"
          emailChangeLabel="Change email"
        />
      )}
    </SignInLayout>
  );
}
