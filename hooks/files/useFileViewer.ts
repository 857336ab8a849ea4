import { useMutation } from "@tanstack/react-query";
import { type RefObject, useRef, useState } from "react";
import {
  type FlatList,
  type LayoutChangeEvent,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  useWindowDimensions,
} from "react-native";

import { useAdapters } from "@/context/AdaptersContext";
import { useConfirmation } from "@/context/ConfirmationContext";
import { useWorkspace } from "@/context/WorkspaceContext";
import { getPreviewType } from "@/domain/incidents/previewType";
import { useLocalQuery } from "@/hooks/data/useLocalQuery";
import { useAppNavigation } from "@/hooks/navigation/useAppNavigation";
import { listAttachmentsByIds } from "@/services/database/queries/attachments";
import { shareFile } from "@/services/files/shareFile";
import { showErrorToast } from "@/services/toasts";
import type { FileReference } from "@/types/files";
import type { IncidentParamList } from "@/types/navigation/incidents";

export type PageSize = { width: number; height: number };

type FileViewerState = {
  files: FileReference[];
  currentIndex: number;
  pageSize: PageSize;
  pagerRef: RefObject<FlatList<FileReference> | null>;
  isSharing: boolean;
  showPage: (index: number) => void;
  handlePagerLayout: (event: LayoutChangeEvent) => void;
  handleScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
  handleShare: () => void;
  handleClose: () => void;
};

export function useFileViewer(
  parameters: IncidentParamList["FileViewer"],
): FileViewerState {
  const workspace = useWorkspace();
  const { system } = useAdapters();
  const navigation = useAppNavigation();
  const requestConfirmation = useConfirmation();
  const { width } = useWindowDimensions();
  const [height, setHeight] = useState(0);
  const [currentIndex, setCurrentIndex] = useState(parameters.initialIndex);
  const pagerRef = useRef<FlatList<FileReference>>(null);
  const fileIds = parameters.files.map(({ id }) => id);
  // An upload can finish while the viewer is open.
  const { data: attachments } = useLocalQuery(
    ["attachments", fileIds],
    (database) => listAttachmentsByIds(database, fileIds),
  );
  const files = parameters.files.map(
    (file) => attachments?.find(({ id }) => id === file.id) ?? file,
  );
  const shareMutation = useMutation({
    mutationFn: (file: FileReference) => shareFile(workspace, system, file),
    onError: showErrorToast,
  });

  async function handleShare(): Promise<void> {
    const file = files[currentIndex];
    const canHoldLocation = ["image", "video"].includes(
      getPreviewType(file.mime),
    );
    const isConfirmed =
      !canHoldLocation ||
      (await requestConfirmation({
        title: "Share the original file?",
        message:
          "An original photo or video can reveal where it was taken. Kinlog removes that only when you send it in Messages.",
        confirmLabel: "Share original",
      }));
    if (isConfirmed) shareMutation.mutate(file);
  }

  return {
    files,
    currentIndex,
    pageSize: { width, height },
    pagerRef,
    isSharing: shareMutation.isPending,
    showPage(index) {
      setCurrentIndex(index);
      pagerRef.current?.scrollToIndex({ index, animated: false });
    },
    handlePagerLayout: ({ nativeEvent }) =>
      setHeight(nativeEvent.layout.height),
    handleScroll({ nativeEvent }) {
      const index = Math.round(nativeEvent.contentOffset.x / width);
      if (index >= 0 && index < files.length) setCurrentIndex(index);
    },
    handleShare,
    handleClose: navigation.goBack,
  };
}
