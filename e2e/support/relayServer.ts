import { spawn, type SpawnOptions } from "node:child_process";
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { mkdtemp, readFile, rm, writeFile } from "node:fs/promises";
import { type AddressInfo, connect, createServer } from "node:net";
import { tmpdir } from "node:os";
import path from "node:path";

import { findProgram } from "./environment";
import { test as base, expect } from "./fixtures";

const LOOPBACK_ADDRESS = "127.0.0.1";
const STARTUP_TIMEOUT_MS = 120_000;

type RelayServer = {
  apiUrl: string;
  startCoturn(): void;
  stopCoturn(): Promise<unknown>;
};

async function findFreePort() {
  const server = createServer().listen(0, LOOPBACK_ADDRESS);
  await once(server, "listening");
  const { port } = server.address() as AddressInfo;
  await once(server.close(), "close");
  return port;
}

function waitForPort(port: number) {
  return expect(async () => {
    const socket = connect(port, LOOPBACK_ADDRESS);
    await once(socket, "connect");
    socket.destroy();
  }).toPass({ timeout: STARTUP_TIMEOUT_MS });
}

/** Returns a function that stops the process. */
function startProcess(
  program: string,
  programArguments: string[],
  options?: SpawnOptions,
) {
  const child = spawn(program, programArguments, {
    stdio: "ignore",
    ...options,
  });
  const exit = once(child, "exit");
  return () => {
    child.kill();
    return exit;
  };
}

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
      const [turnPort, apiPort] = await Promise.all([
        findFreePort(),
        findFreePort(),
      ]);
      const secret = randomUUID();
      const coturnArguments = [
        "-c",
        await writeCoturnConfiguration(directory, turnPort, secret),
      ];
      let stopCoturn = startProcess(coturnPath, coturnArguments);
      const stopApi = startProcess(
        "poetry",
        ["run", "python", "-m", "dev", "--temporary", `--port=${apiPort}`],
        {
          cwd: "server",
          env: {
            ...process.env,
            TURN_URL: `turn:${LOOPBACK_ADDRESS}:${turnPort}`,
            TURN_SECRET: secret,
          },
        },
      );
      try {
        await Promise.all([waitForPort(turnPort), waitForPort(apiPort)]);
        await provide({
          apiUrl: `http://${LOOPBACK_ADDRESS}:${apiPort}`,
          startCoturn() {
            stopCoturn = startProcess(coturnPath, coturnArguments);
          },
          stopCoturn: () => stopCoturn(),
        });
      } finally {
        await Promise.all([stopApi(), stopCoturn()]);
        await rm(directory, { recursive: true });
      }
    },
    { scope: "worker", timeout: 2 * STARTUP_TIMEOUT_MS },
  ],
  apiUrl: ({ relayServer }, provide) => provide(relayServer.apiUrl),
});
