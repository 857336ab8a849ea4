import type { ExpoConfig } from "expo/config";

function loadConfig(mode: "development" | "production", apiUrl: string) {
  jest.resetModules();
  jest.replaceProperty(process, "env", {
    NODE_ENV: mode,
    EXPO_PUBLIC_API_URL: apiUrl,
  });
  return jest.requireActual<{ default: ExpoConfig }>("./app.config").default;
}

afterEach(() => jest.restoreAllMocks());

test("a release build rejects an http API address", () => {
  expect(() => loadConfig("production", "http://kinlog.example")).toThrow(
    "must start with https://",
  );
});

test("a development build accepts an http API address", () => {
  expect(() => loadConfig("development", "http://127.0.0.1")).not.toThrow();
});

test("Android backup is off", () => {
  const config = loadConfig("production", "https://kinlog.example");

  expect(config.android?.allowBackup).toBe(false);
});
