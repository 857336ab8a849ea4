import { fireEvent, screen } from "@testing-library/react-native";

import type { createFakeAdapters } from "./fakeAdapters";
import { pressControl, renderSignedInApp } from "./renderApp";

export async function openThread(
  adapters: ReturnType<typeof createFakeAdapters>,
) {
  await renderSignedInApp({ adapters });
  await pressControl("tab", /Messages/);
  fireEvent.press(await screen.findByTestId("conversation-card"));
  await screen.findByTestId("thread");
}
