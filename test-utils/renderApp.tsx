import {
  act,
  fireEvent,
  fireEventAsync,
  renderAsync,
  screen,
} from "@testing-library/react-native";
import { toast } from "sonner-native";
import initSqlJs from "sql.js";

import { App } from "@/app/App";
import { createApiClient } from "@/services/api/client";
import type { Adapters } from "@/services/device/types";
import { openWorkspace } from "@/services/session/openWorkspace";
import { saveSession, type Session } from "@/services/session/storedSession";
import type { WriteContext } from "@/services/sync/localWrites";
import { runLocalWrite } from "@/services/workspace";

import { createFakeAdapters } from "./fakeAdapters";

export const TEST_SESSION: Session = {
  token: "test-token",
  user: {
    id: "00000000-0000-4000-8000-000000000001",
    email: "owner@example.com",
    displayName: "Maya Reyes",
    role: "owner",
    emailNotificationsEnabled: true,
    createdAt: "2026-01-01T00:00:00Z",
  },
};

type RenderOptions = {
  adapters?: ReturnType<typeof createFakeAdapters>;
  /** Writes local records before the first render. */
  seedRecords?: (context: WriteContext) => void;
};

// Compiling the WebAssembly takes real time, which findBy does not wait for under fake timers.
beforeAll(() => initSqlJs());

// Toasts are stored globally and would outlive their test.
beforeEach(() => {
  toast.dismiss();
});

export async function renderApp(adapters: Adapters) {
  await renderAsync(<App adapters={adapters} />);
}

export async function renderSignedInApp({
  adapters = createFakeAdapters(),
  seedRecords,
}: RenderOptions = {}) {
  const api = {
    client: createApiClient(adapters.server),
    url: adapters.server.url,
    token: TEST_SESSION.token,
  };
  const workspace = await openWorkspace(adapters, TEST_SESSION.user.id, api);
  if (seedRecords) runLocalWrite(workspace, seedRecords);
  await saveSession(adapters, TEST_SESSION);
  await renderApp(adapters);
  return {
    adapters,
    database: workspace.database,
    files: adapters.openFileStore(TEST_SESSION.user.id),
  };
}

/** Unlike fireEventAsync, it does not await the handler, which can be waiting for a confirmation. */
export async function pressElement(
  element: Parameters<typeof fireEvent.press>[0],
) {
  await act(async () => {
    fireEvent.press(element);
  });
}

export async function pressControl(role: string, name: string | RegExp) {
  await pressElement(await screen.findByRole(role, { name, disabled: false }));
}

export function pressButton(name: string | RegExp) {
  return pressControl("button", name);
}

export async function enterText(label: string, text: string) {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}
