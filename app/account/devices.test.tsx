import { act, screen, waitFor } from "@testing-library/react-native";

import { AppError } from "@/services/api/errors";
import { createFakeAdapters } from "@/test-utils/fakeAdapters";
import { pressButton, renderSignedInApp } from "@/test-utils/renderApp";
import type { AccountNoticeResponse, SessionResponse } from "@/types/api";

const OTHER_SESSION: SessionResponse = {
  id: "other-session",
  deviceName: "Pixel 9",
  createdAt: "2026-08-01T12:00:00Z",
  isCurrent: false,
};
const NOTICE: AccountNoticeResponse = {
  id: "notice",
  kind: "new_sign_in",
  deviceName: "Pixel 9",
  createdAt: "2026-08-01T12:00:00Z",
};

async function renderWithHandler(route: string, handler: () => unknown) {
  const adapters = createFakeAdapters();
  adapters.server.setHandler(route, handler);
  await renderSignedInApp({ adapters });
  return adapters;
}

async function openDevices() {
  await pressButton("Settings");
  await pressButton(/Signed-in devices/);
}

test("a device that is signed out leaves the list", async () => {
  let sessions = [OTHER_SESSION];
  const { server } = await renderWithHandler(
    "GET /account/sessions",
    () => sessions,
  );
  server.setHandler("DELETE /account/sessions/other-session", () => {
    sessions = [];
  });
  await openDevices();

  await pressButton("Sign out Pixel 9");
  await pressButton("Sign out device");

  await waitFor(() => expect(screen.queryByText("Pixel 9")).toBeNull());
});

test("a device list that fails to load shows an error", async () => {
  await renderWithHandler("GET /account/sessions", () => {
    throw new AppError("network_error", "offline");
  });

  await openDevices();

  expect(await screen.findByText("This couldn't be loaded")).toBeVisible();
});

test("a sign-in that happened while the app was closed shows a notice", async () => {
  await renderWithHandler("GET /account/notices", () => [NOTICE]);

  expect(await screen.findByText("New sign-in on Pixel 9")).toBeOnTheScreen();
});

test("a session.new frame shows the notice", async () => {
  const listNotices = jest.fn().mockReturnValue([]);
  const { sockets } = await renderWithHandler(
    "GET /account/notices",
    listNotices,
  );
  await waitFor(() => expect(listNotices).toHaveBeenCalled());

  listNotices.mockReturnValue([NOTICE]);
  await act(async () => sockets.pushFrame({ type: "session.new" }));

  expect(await screen.findByText("New sign-in on Pixel 9")).toBeOnTheScreen();
});

test("an acknowledged notice is dismissed on the server", async () => {
  const { server } = await renderWithHandler("GET /account/notices", () => [
    NOTICE,
  ]);
  const dismissNotice = jest.fn();
  server.setHandler("DELETE /account/notices/notice", dismissNotice);

  await pressButton("Yes, it was me");

  await waitFor(() => expect(dismissNotice).toHaveBeenCalledTimes(1));
});
