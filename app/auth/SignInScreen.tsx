import type { ReactNode } from "react";

import { WelcomeLayout } from "@/components/auth/WelcomeLayout";
import { useSignIn } from "@/hooks/auth/useSignIn";

import { CodeEntrySection } from "./CodeEntrySection";
import { EmailEntrySection } from "./EmailEntrySection";

export function SignInScreen(): ReactNode {
  const verification = useSignIn();
  return (
    <WelcomeLayout>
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
    </WelcomeLayout>
  );
}
