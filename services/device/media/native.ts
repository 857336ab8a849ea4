import { Camera } from "expo-camera";
import * as DocumentPicker from "expo-document-picker";
import { Paths } from "expo-file-system";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";

import type { PickedFile } from "@/types/files";

import { subscribeToSharedContent } from "./nativeShareIntent";
import { deleteTemporaryFile } from "./nativeTemporaryFiles";
import {
  NativeMediaPlayer,
  NativePdfView,
  NativeVideoCamera,
} from "./nativeViews";
import type { MediaAdapter } from "./types";

const THUMBNAIL_JPEG_QUALITY = 0.8;

// Any other value makes the picker encode the file again, which changes its hash.
const ORIGINAL_BYTES_OPTIONS: ImagePicker.ImagePickerOptions = {
  quality: 1,
  allowsEditing: false,
  preferredAssetRepresentationMode:
    ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Current,
};

const PERMISSION_REQUESTS = {
  camera: ImagePicker.requestCameraPermissionsAsync,
  library: ImagePicker.requestMediaLibraryPermissionsAsync,
  microphone: Camera.requestMicrophonePermissionsAsync,
};

function toPickedFiles({
  assets,
}: ImagePicker.ImagePickerResult): PickedFile[] {
  return (assets ?? []).map(({ uri, fileName }) => ({
    uri,
    fileName: fileName ?? Paths.basename(uri),
  }));
}

export const nativeMediaAdapter: MediaAdapter = {
  requestPermission: async (permission) =>
    (await PERMISSION_REQUESTS[permission]()).granted,
  capturePhoto: async () =>
    toPickedFiles(
      await ImagePicker.launchCameraAsync({
        ...ORIGINAL_BYTES_OPTIONS,
        mediaTypes: ["images"],
      }),
    ),
  pickFromLibrary: async ({ maxCount, isImageOnly }) =>
    toPickedFiles(
      await ImagePicker.launchImageLibraryAsync({
        ...ORIGINAL_BYTES_OPTIONS,
        mediaTypes: isImageOnly ? ["images"] : ["images", "videos"],
        allowsMultipleSelection: maxCount > 1,
        selectionLimit: maxCount,
        orderedSelection: true,
        shouldDownloadFromNetwork: true,
      }),
    ),
  async pickDocuments({ maxCount, isImageOnly }) {
    const { assets } = await DocumentPicker.getDocumentAsync({
      type: isImageOnly ? "image/*" : "*/*",
      multiple: maxCount > 1,
    });
    return (assets ?? []).map(({ uri, name }) => ({ uri, fileName: name }));
  },
  async recoverPickedFiles() {
    const result = await ImagePicker.getPendingResultAsync();
    return result && "assets" in result ? toPickedFiles(result) : [];
  },
  deleteTemporaryFile,
  subscribeToSharedContent,
  async createThumbnail(imageUri, widthPixels) {
    const context = ImageManipulator.manipulate(imageUri);
    try {
      const image = await context.resize({ width: widthPixels }).renderAsync();
      const { uri } = await image.saveAsync({
        format: SaveFormat.JPEG,
        compress: THUMBNAIL_JPEG_QUALITY,
      });
      image.release();
      return uri;
    } finally {
      context.release();
    }
  },
  PdfView: NativePdfView,
  MediaPlayer: NativeMediaPlayer,
  VideoCamera: NativeVideoCamera,
};
