import { screen } from "@testing-library/react-native";

import type { createFakeAdapters } from "./fakeAdapters";
import { pressControl, pressElement, renderSignedInApp } from "./renderApp";

export async function openThread(
  adapters: ReturnType<typeof createFakeAdapters>,
) {
  await renderSignedInApp({ adapters });
  await pressControl("tab", /Messages/);
  await pressElement(await screen.findByTestId("conversation-card"));
  await screen.findByTestId("thread");
}
