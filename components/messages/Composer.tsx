import type { ReactNode } from "react";
import { StyleSheet, TextInput, View } from "react-native";

import { Field } from "@/components/Field";
import { IconButton } from "@/components/IconButton";
import { Text } from "@/components/Text";
import { FONTS, SPACING, TOUCH_TARGET_DP, TYPOGRAPHY } from "@/constants/theme";
import { getPreviewType } from "@/domain/incidents/previewType";
import { useColors } from "@/hooks/ui/useColors";
import type { FileReference } from "@/types/files";

import { FileRow } from "./FileRow";
import { ThreadFooter } from "./ThreadFooter";

export type ComposerProps = {
  body: string;
  file: FileReference | null;
  thumbnailUri: string | undefined;
  errorMessage: string | undefined;
  notice: string | null;
  isImporting: boolean;
  canSend: boolean;
  onBodyChange: (body: string) => void;
  onAttach: () => void;
  onRemoveFile: () => void;
  onSend: () => void;
};

function describeMetadataRemoval({ mime }: FileReference): string {
  return ["image", "video", "audio"].includes(getPreviewType(mime))
    ? "Any location stored in this file is removed before it is delivered."
    : "Check this file for private details before you send it.";
}

export function Composer({
  body,
  file,
  thumbnailUri,
  errorMessage,
  notice,
  isImporting,
  canSend,
  onBodyChange,
  onAttach,
  onRemoveFile,
  onSend,
}: ComposerProps): ReactNode {
  const colors = useColors();
  const inputColors = {
    color: colors.text,
    backgroundColor: colors.surface,
    borderColor: errorMessage ? colors.error : colors.outline,
  };
  return (
    <ThreadFooter>
      {notice && (
        <Text variant="caption" color="textSecondary" style={styles.notice}>
          {notice}
        </Text>
      )}
      {file && (
        <View>
          <FileRow file={file} thumbnailUri={thumbnailUri}>
            <IconButton
              variant="plain"
              icon="close"
              label="Remove file"
              onPress={onRemoveFile}
            />
          </FileRow>
          <Text variant="caption" color="textSecondary">
            {describeMetadataRemoval(file)}
          </Text>
        </View>
      )}
      <Field errorMessage={errorMessage}>
        <View style={styles.row}>
          <IconButton
            variant="plain"
            icon="paperclip"
            label="Attach a file"
            isDisabled={isImporting}
            onPress={onAttach}
          />
          <TextInput
            multiline
            aria-label="Message"
            placeholder="Message"
            placeholderTextColor={colors.textSecondary}
            value={body}
            style={[styles.input, inputColors]}
            onChangeText={onBodyChange}
          />
          <IconButton
            variant="filled"
            icon="send"
            label="Send"
            isDisabled={!canSend}
            onPress={onSend}
          />
        </View>
      </Field>
    </ThreadFooter>
  );
}

const styles = StyleSheet.create({
  notice: { textAlign: "center" },
  row: { flexDirection: "row", alignItems: "flex-end" },
  input: {
    flex: 1,
    minHeight: TOUCH_TARGET_DP,
    maxHeight: 3 * TOUCH_TARGET_DP,
    marginRight: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.md,
    borderWidth: 1,
    borderRadius: TOUCH_TARGET_DP / 2,
    fontFamily: FONTS.regular,
    fontSize: TYPOGRAPHY.body.fontSize,
  },
});
