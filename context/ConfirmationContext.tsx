import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  useCallback,
  useState,
} from "react";
import { Keyboard } from "react-native";

import {
  type Confirmation,
  ConfirmationSheet,
} from "@/components/ConfirmationSheet";

import { useRequiredContext } from "./useRequiredContext";

type RequestConfirmation = (confirmation: Confirmation) => Promise<boolean>;
type PendingRequest = {
  confirmation: Confirmation;
  resolve: (isConfirmed: boolean) => void;
};

const ConfirmationContext = createContext<RequestConfirmation | null>(null);

export function ConfirmationProvider({
  children,
}: PropsWithChildren): ReactNode {
  const [requests, setRequests] = useState<PendingRequest[]>([]);
  const activeRequest = requests.at(0);

  const requestConfirmation = useCallback<RequestConfirmation>(
    (confirmation) => {
      Keyboard.dismiss();
      return new Promise((resolve) =>
        setRequests((queued) => [...queued, { confirmation, resolve }]),
      );
    },
    [],
  );

  function handleAnswer(isConfirmed: boolean): void {
    setRequests((queued) =>
      queued.filter((request) => request !== activeRequest),
    );
    activeRequest?.resolve(isConfirmed);
  }

  return (
    <ConfirmationContext value={requestConfirmation}>
      {children}
      {activeRequest && (
        <ConfirmationSheet
          {...activeRequest.confirmation}
          onAnswer={handleAnswer}
        />
      )}
    </ConfirmationContext>
  );
}

export function useConfirmation(): RequestConfirmation {
  return useRequiredContext(ConfirmationContext, "ConfirmationContext");
}
