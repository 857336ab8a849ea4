/** Starts the server, Metro for a device, and the browser preview. `--lan` exposes the first two to the local network. */
import concurrently from "concurrently";
import { existsSync } from "node:fs";
import { networkInterfaces } from "node:os";

import { API_PORT, METRO_PORT, PREVIEW_PORT } from "./ports";

function exitWithError(message: string): never {
  console.error(message);
  process.exit(1);
}

function getLanAddress(): string {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find((entry) => entry?.family === "IPv4" && !entry.internal);
  return (
    lanInterface?.address ??
    exitWithError("No network interface has a LAN IPv4 address.")
  );
}

if (!existsSync("server/.venv"))
  exitWithError("server/.venv is missing; run `poetry -P server install`.");

const isLanMode = process.argv.includes("--lan");
const host = isLanMode ? getLanAddress() : "127.0.0.1";

console.log(`Browser preview: http://localhost:${PREVIEW_PORT}`);
console.log(`Metro, for a development build: http://${host}:${METRO_PORT}`);

concurrently(
  [
    {
      name: "server",
      cwd: "server",
      command: `poetry run python -m dev --host ${host} --port ${API_PORT}`,
    },
    {
      name: "metro",
      command: `expo start --dev-client --port ${METRO_PORT} ${isLanMode ? "--lan" : "--localhost"}`,
      env: { EXPO_PUBLIC_API_URL: `http://${host}:${API_PORT}` },
    },
    {
      name: "preview",
      command: `expo start dev --web --localhost --port ${PREVIEW_PORT}`,
      env: { BROWSER: "none" },
    },
  ],
  { killOthersOn: ["failure"], prefixColors: "auto" },
).result.catch(() => process.exit(1));
