import { existsSync } from "node:fs";
import path from "node:path";

export const API_PORT = Number(process.env.E2E_PORT ?? 8100);
export const PREVIEW_PORT = API_PORT + 1;
export const API_URL = `http://127.0.0.1:${API_PORT}`;
export const SERVER_LOG_PATH = path.resolve("e2e-server.log");

export function findProgram(...names: string[]) {
  const directories = (process.env.PATH ?? "").split(path.delimiter);
  return names
    .flatMap((name) =>
      directories.map((directory) => path.join(directory, name)),
    )
    .find(existsSync);
}

export function getChromiumPath() {
  const chromiumPath =
    process.env.CHROMIUM_PATH ??
    findProgram("chromium", "chromium-browser", "google-chrome");
  if (!chromiumPath)
    throw new Error("Chromium is not on PATH; install it or set CHROMIUM_PATH");
  return chromiumPath;
}
