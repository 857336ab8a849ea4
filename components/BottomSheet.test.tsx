import { renderAsync, screen } from "@testing-library/react-native";
import { PaperProvider } from "react-native-paper";

import { BottomSheet } from "./BottomSheet";

test("the height limit is in dp, since a percentage clips the content on iOS", async () => {
  await renderAsync(<BottomSheet title="Title" onDismiss={() => {}} />, {
    wrapper: PaperProvider,
  });

  expect(screen.getByTestId("modal-surface")).toHaveStyle({
    maxHeight: expect.any(Number),
  });
});
