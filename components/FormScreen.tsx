import type { PropsWithChildren, ReactNode, Ref } from "react";
import type { KeyboardAwareScrollViewRef } from "react-native-keyboard-controller";

import { Button } from "./Button";
import { Screen } from "./Screen";
import { ScrollContent } from "./ScrollContent";

type FormScreenProps = PropsWithChildren<{
  title: string;
  isSaving: boolean;
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
  onSave: () => void;
  onClose: () => void;
}>;

export function FormScreen({
  title,
  isSaving,
  scrollRef,
  onSave,
  onClose,
  children,
}: FormScreenProps): ReactNode {
  return (
    <Screen
      hasGradient
      title={title}
      onClose={onClose}
      actions={
        <Button isCompact label="Save" isDisabled={isSaving} onPress={onSave} />
      }
    >
      <ScrollContent ref={scrollRef}>{children}</ScrollContent>
    </Screen>
  );
}
