import { defineConfig } from "@playwright/test";
import path from "node:path";

import {
  API_PORT,
  API_URL,
  getChromiumPath,
  PREVIEW_PORT,
  SERVER_LOG_PATH,
} from "./e2e/support/environment";

export default defineConfig({
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: "list",
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: `http://localhost:${PREVIEW_PORT}`,
    viewport: { width: 390, height: 844 },
    locale: "en-US",
    timezoneId: "America/New_York",
    actionTimeout: 30_000,
    screenshot: "only-on-failure",
    launchOptions: {
      executablePath: getChromiumPath(),
      args: [
        "--use-fake-device-for-media-stream",
        `--use-file-for-fake-audio-capture=${path.resolve("e2e/fixtures/missed_visit.wav")}`,
        "--disable-features=WebRtcHideLocalIpsWithMdns",
        "--allow-loopback-in-peer-connection",
      ],
    },
  },
  projects: [
    {
      name: "e2e",
      testDir: "e2e",
      testMatch: "*.spec.ts",
      teardown: "server-log",
    },
    { name: "server-log", testDir: "e2e", testMatch: "*.teardown.ts" },
    { name: "screenshots", testDir: "e2e", testMatch: "*.screenshots.ts" },
    {
      name: "benchmark",
      testDir: "benchmarks",
      testMatch: "*.browser.ts",
      timeout: 900_000,
    },
  ],
  webServer: [
    {
      command: `poetry run python -m dev --temporary --access-log --port ${API_PORT} > "${SERVER_LOG_PATH}" 2>&1`,
      cwd: "server",
      url: `${API_URL}/health`,
      timeout: 120_000,
      gracefulShutdown: { signal: "SIGTERM", timeout: 15_000 },
    },
    {
      command: `expo export --platform web && expo serve --port ${PREVIEW_PORT}`,
      cwd: "dev",
      port: PREVIEW_PORT,
      timeout: 900_000,
    },
  ],
});
