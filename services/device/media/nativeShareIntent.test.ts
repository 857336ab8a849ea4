import { ShareIntentModule } from "expo-share-intent";
import { Platform } from "react-native";

import { subscribeToSharedContent } from "./nativeShareIntent";
import { deleteTemporaryFile } from "./nativeTemporaryFiles";

const SHARE_URL = "kinlog://dataUrl=kinlogShareKey#media";

jest.mock("expo-linking", () => ({
  getLinkingURL: () => "kinlog://dataUrl=kinlogShareKey#media",
  addEventListener: () => ({ remove: () => {} }),
}));
jest.mock("expo-share-intent", () => ({
  parseShareIntent: jest.requireActual("expo-share-intent").parseShareIntent,
  getScheme: () => "kinlog",
  getShareExtensionKey: () => "kinlogShareKey",
  ShareIntentModule: {
    addListener: jest.fn(),
    getShareIntent: jest.fn(),
    clearShareIntent: jest.fn(),
  },
}));
jest.mock("./nativeTemporaryFiles", () => ({
  deleteTemporaryFile: jest.fn(async () => {}),
}));

const nativeModule = jest.mocked(ShareIntentModule!);
const listener = jest.fn();

function emitEvent(eventName: string, value: unknown) {
  const [, handleEvent] = (
    nativeModule.addListener as jest.Mock
  ).mock.calls.find(([name]) => name === eventName);
  handleEvent({ value });
}

function createAndroidFile(contentUri: string, fileName = "image.png") {
  return { contentUri, fileName, filePath: `/cache/${fileName}` };
}

beforeEach(() => {
  jest.clearAllMocks();
  subscribeToSharedContent(listener);
});

test("subscribing requests the content that launched the app", () => {
  expect(nativeModule.getShareIntent).toHaveBeenCalledWith(
    Platform.select({ ios: SHARE_URL, android: "" }),
  );
});

test("an iOS payload gives the extension's copy and the display name", () => {
  const file = {
    path: "file:///group/1.png",
    fileName: "IMG_1.png",
    mimeType: "image/png",
  };

  emitEvent("onChange", JSON.stringify({ files: [file] }));

  expect(listener).toHaveBeenCalledWith({
    files: [{ uri: "file:///group/1.png", fileName: "IMG_1.png" }],
    text: "",
  });
});

test("two Android files with one name stay distinct", () => {
  const contentUris = ["content://media/1", "content://media/2"];

  emitEvent("onChange", {
    files: contentUris.map((uri) => createAndroidFile(uri)),
  });

  expect(listener.mock.lastCall[0].files).toMatchObject(
    contentUris.map((uri) => ({ uri })),
  );
});

test("the entry that Android appends to a single file is ignored", () => {
  emitEvent("onChange", {
    files: [createAndroidFile("content://media/1"), ["type", "file"]],
  });

  expect(listener.mock.lastCall[0].files).toHaveLength(1);
});

test("the Android module's copy is deleted through an encoded URI", () => {
  emitEvent("onChange", {
    files: [createAndroidFile("content://media/1", "50% #1.png")],
  });

  expect(deleteTemporaryFile).toHaveBeenCalledWith(
    "file:///cache/50%25%20%231.png",
  );
});

test("content that the Android module drops is reported as empty", () => {
  emitEvent(
    "onError",
    "Invalid action for text sharing: android.intent.action.SEND_MULTIPLE",
  );

  expect(listener).toHaveBeenCalledWith({ files: [], text: "" });
});

test("delivered content is cleared from the native module", () => {
  emitEvent("onChange", { text: "Running late" });

  expect(nativeModule.clearShareIntent).toHaveBeenCalledWith("kinlogShareKey");
});
