import { randomUUID } from "node:crypto";
import { mkdtemp, readFile, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

import { findProgram } from "./environment";
import { test as base } from "./fixtures";
import {
  findFreePort,
  LOOPBACK_ADDRESS,
  startApiServer,
  startProcess,
  STARTUP_TIMEOUT_MS,
  waitForPort,
} from "./processes";

type RelayServer = {
  apiUrl: string;
  startCoturn(): void;
  stopCoturn(): Promise<unknown>;
};

/** The shipped configuration, changed only to listen and relay on loopback. */
async function writeCoturnConfiguration(
  directory: string,
  port: number,
  secret: string,
) {
  const shippedText = await readFile("deploy/turnserver.conf", "utf8");
  const lines = [
    shippedText.replace(/^(denied-peer-ip=127\.|listening-port=).*$/gm, ""),
    "allow-loopback-peers",
    `listening-ip=${LOOPBACK_ADDRESS}`,
    `relay-ip=${LOOPBACK_ADDRESS}`,
    `listening-port=${port}`,
    `static-auth-secret=${secret}`,
    "realm=kinlog.example",
    `pidfile=${path.join(directory, "turnserver.pid")}`,
    `userdb=${path.join(directory, "turndb")}`,
  ];
  const configurationPath = path.join(directory, "turnserver.conf");
  await writeFile(configurationPath, lines.join("\n"));
  return configurationPath;
}

/** Runs each test against a relay-only API server and a loopback coturn. */
export const test = base.extend<object, { relayServer: RelayServer }>({
  relayServer: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads the dependencies of a fixture from this pattern.
    async ({}, provide) => {
      const coturnPath = findProgram("turnserver");
      base.skip(!coturnPath && !process.env.CI, "turnserver is not on PATH");
      if (!coturnPath)
        throw new Error("turnserver is not on PATH, and CI requires it");

      const directory = await mkdtemp(path.join(tmpdir(), "kinlog-coturn-"));
      const turnPort = await findFreePort();
      const secret = randomUUID();
      const coturnArguments = [
        "-c",
        await writeCoturnConfiguration(directory, turnPort, secret),
      ];
      let stopCoturn = startProcess(coturnPath, coturnArguments);
      try {
        await waitForPort(turnPort);
        const { apiUrl, stopServer } = await startApiServer({
          TURN_URL: `turn:${LOOPBACK_ADDRESS}:${turnPort}`,
          TURN_SECRET: secret,
        });
        await provide({
          apiUrl,
          startCoturn() {
            stopCoturn = startProcess(coturnPath, coturnArguments);
          },
          stopCoturn: () => stopCoturn(),
        });
        await stopServer();
      } finally {
        await stopCoturn();
        await rm(directory, { recursive: true });
      }
    },
    { scope: "worker", timeout: 2 * STARTUP_TIMEOUT_MS },
  ],
  apiUrl: ({ relayServer }, provide) => provide(relayServer.apiUrl),
});
