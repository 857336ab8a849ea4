import * as DocumentPicker from "expo-document-picker";
import * as ImagePicker from "expo-image-picker";

import { nativeMediaAdapter } from "./native";

const mockDeleteFile = jest.fn();
const mockImageContext = {
  resize: jest.fn().mockReturnThis(),
  renderAsync: jest.fn(),
  release: jest.fn(),
};

jest.mock("./nativeViews", () => ({}));
jest.mock("./nativeShareIntent", () => ({}));
jest.mock("expo-camera", () => ({
  Camera: {
    requestMicrophonePermissionsAsync: async () => ({ granted: true }),
  },
}));
jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: () => mockImageContext },
  SaveFormat: { JPEG: "jpeg" },
}));
jest.mock("expo-image-picker", () => ({
  ...jest.requireActual("expo-image-picker"),
  requestCameraPermissionsAsync: async () => ({ granted: false }),
  requestMediaLibraryPermissionsAsync: async () => ({ granted: true }),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));
jest.mock("expo-file-system", () => ({
  Paths: {
    basename: jest.requireActual("node:path").basename,
    cache: { uri: "file:///cache/" },
    appleSharedContainers: { group: { uri: "file:///group/" } },
  },
  File: function File(uri: string) {
    return { uri, exists: true, delete: () => mockDeleteFile(uri) };
  },
}));

const PICK_OPTIONS = { maxCount: 5, isImageOnly: false };
const CANCELLED_RESULT = { canceled: true, assets: null };
const CAMERA_RESULT = {
  canceled: false,
  assets: [{ uri: "file:///cache/1.jpg", fileName: null }],
};
const CAMERA_FILE = { uri: "file:///cache/1.jpg", fileName: "1.jpg" };

function setResult(pickerFunction: unknown, result: unknown) {
  (pickerFunction as jest.Mock).mockResolvedValue(result);
}

beforeEach(() => jest.clearAllMocks());

test.each([
  ["camera", false],
  ["library", true],
  ["microphone", true],
] as const)(
  "the %s permission resolves to granted=%s",
  async (permission, isGranted) => {
    expect(await nativeMediaAdapter.requestPermission(permission)).toBe(
      isGranted,
    );
  },
);

test("the library is asked for original bytes", async () => {
  setResult(ImagePicker.launchImageLibraryAsync, CANCELLED_RESULT);

  await nativeMediaAdapter.pickFromLibrary(PICK_OPTIONS);

  expect(ImagePicker.launchImageLibraryAsync).toHaveBeenCalledWith(
    expect.objectContaining({
      quality: 1,
      allowsEditing: false,
      preferredAssetRepresentationMode: "current",
    }),
  );
});

test("the library allows a selection of maxCount files", async () => {
  setResult(ImagePicker.launchImageLibraryAsync, CANCELLED_RESULT);

  await nativeMediaAdapter.pickFromLibrary(PICK_OPTIONS);

  expect(ImagePicker.launchImageLibraryAsync).toHaveBeenCalledWith(
    expect.objectContaining({
      allowsMultipleSelection: true,
      selectionLimit: 5,
    }),
  );
});

test("a photo without a name takes the name of its file", async () => {
  setResult(ImagePicker.launchCameraAsync, CAMERA_RESULT);

  expect(await nativeMediaAdapter.capturePhoto()).toEqual([CAMERA_FILE]);
});

test("a document keeps its display name", async () => {
  setResult(DocumentPicker.getDocumentAsync, {
    assets: [{ uri: "file:///cache/2.pdf", name: 'Décision "finale".pdf' }],
  });

  expect(await nativeMediaAdapter.pickDocuments(PICK_OPTIONS)).toEqual([
    { uri: "file:///cache/2.pdf", fileName: 'Décision "finale".pdf' },
  ]);
});

test("a cancelled document picker returns no files", async () => {
  setResult(DocumentPicker.getDocumentAsync, CANCELLED_RESULT);

  expect(await nativeMediaAdapter.pickDocuments(PICK_OPTIONS)).toEqual([]);
});

test.each([
  [CAMERA_RESULT, [CAMERA_FILE]],
  [null, []],
  [{ code: "ERR", message: "failed" }, []],
])(
  "the pending result %j is recovered as %j",
  async (result, expectedFiles) => {
    setResult(ImagePicker.getPendingResultAsync, result);

    expect(await nativeMediaAdapter.recoverPickedFiles()).toEqual(
      expectedFiles,
    );
  },
);

test.each(["file:///cache/ImagePicker/1.jpg", "file:///group/shared.png"])(
  "the temporary copy %s is deleted",
  async (uri) => {
    await nativeMediaAdapter.deleteTemporaryFile(uri);

    expect(mockDeleteFile).toHaveBeenCalledWith(uri);
  },
);

test("the user's own file is never deleted", async () => {
  await nativeMediaAdapter.deleteTemporaryFile(
    "file:///storage/emulated/0/DCIM/1.jpg",
  );

  expect(mockDeleteFile).not.toHaveBeenCalled();
});

test("a thumbnail is the saved, resized image", async () => {
  mockImageContext.renderAsync.mockResolvedValue({
    saveAsync: async () => ({ uri: "file:///cache/small.jpg" }),
    release: () => {},
  });

  expect(
    await nativeMediaAdapter.createThumbnail("file:///large.heic", 480),
  ).toBe("file:///cache/small.jpg");
  expect(mockImageContext.resize).toHaveBeenCalledWith({ width: 480 });
});

test("an undecodable image releases its native context", async () => {
  mockImageContext.renderAsync.mockRejectedValue(new Error("undecodable"));

  await expect(
    nativeMediaAdapter.createThumbnail("file:///corrupt.jpg", 480),
  ).rejects.toThrow();

  expect(mockImageContext.release).toHaveBeenCalled();
});
