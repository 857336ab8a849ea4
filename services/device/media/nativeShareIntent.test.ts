import { ShareIntentModule } from "expo-share-intent";
import { Platform } from "react-native";

import { subscribeToSharedContent } from "./nativeShareIntent";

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

const nativeModule = jest.mocked(ShareIntentModule!);

function emitSharedImage() {
  const file = { fileName: "50% #1.png", mimeType: "image/png" };
  const value = Platform.select<unknown>({
    ios: JSON.stringify({
      files: [{ ...file, path: "file:///shared/50%25%20%231.png" }],
    }),
    android: {
      files: [
        {
          ...file,
          contentUri: "content://media/1",
          filePath: "/shared/50% #1.png",
        },
      ],
    },
  });
  (nativeModule.addListener as jest.Mock).mock.lastCall[1]({ value });
}

beforeEach(() => jest.clearAllMocks());

test("subscribing requests the content that launched the app", () => {
  subscribeToSharedContent(() => {});

  expect(nativeModule.getShareIntent).toHaveBeenCalledWith(
    Platform.select({ ios: SHARE_URL, android: "" }),
  );
});

test("a name with reserved URI characters gives an encoded URI", () => {
  const listener = jest.fn();
  subscribeToSharedContent(listener);

  emitSharedImage();

  expect(listener).toHaveBeenCalledWith({
    files: [{ uri: "file:///shared/50%25%20%231.png", fileName: "50% #1.png" }],
    text: "",
  });
});

test("delivered content is cleared from the native module", () => {
  subscribeToSharedContent(() => {});

  emitSharedImage();

  expect(nativeModule.clearShareIntent).toHaveBeenCalledWith("kinlogShareKey");
});
