import type { AttachmentKind, AttachmentSummary } from "./api";

/** A file outside the app's storage. The OS may delete it at any time. */
export type PickedFile = { uri: string; fileName: string };

/** A file that has been copied into the user's file store and hashed. */
export type ImportedFile = AttachmentSummary & {
  kind: AttachmentKind;
  localPath: string;
};

/** A file that is at `localPath` or can be downloaded from `GET /files/{id}`. */
export type FileReference = AttachmentSummary & {
  localPath?: string | null;
  uploadedAt?: string | null;
};

export type UploadState = "pending" | "uploading" | "done" | "failed";

/** A fraction from 0 to 1 for each attachment ID that is uploading. */
export type UploadProgress = Record<string, number>;
