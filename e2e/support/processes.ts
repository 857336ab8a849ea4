import { expect } from "@playwright/test";
import { spawn, type SpawnOptions } from "node:child_process";
import { once } from "node:events";
import { type AddressInfo, connect, createServer } from "node:net";

export const LOOPBACK_ADDRESS = "127.0.0.1";
export const STARTUP_TIMEOUT_MS = 120_000;

export async function findFreePort() {
  const server = createServer().listen(0, LOOPBACK_ADDRESS);
  await once(server, "listening");
  const { port } = server.address() as AddressInfo;
  await once(server.close(), "close");
  return port;
}

export function waitForPort(port: number) {
  return expect(async () => {
    const socket = connect(port, LOOPBACK_ADDRESS);
    await once(socket, "connect");
    socket.destroy();
  }).toPass({ timeout: STARTUP_TIMEOUT_MS });
}

/** Returns a function that stops the process. */
export function startProcess(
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

/** Starts an additional dev server with its own database, and with `environment` added to its variables. */
export async function startApiServer(environment: Record<string, string>) {
  const port = await findFreePort();
  const stopServer = startProcess(
    "poetry",
    ["run", "python", "-m", "dev", "--temporary", `--port=${port}`],
    { cwd: "server", env: { ...process.env, ...environment } },
  );
  try {
    await waitForPort(port);
  } catch (error) {
    await stopServer();
    throw error;
  }
  return { apiUrl: `http://${LOOPBACK_ADDRESS}:${port}`, stopServer };
}
