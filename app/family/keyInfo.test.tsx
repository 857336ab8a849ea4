import { screen } from "@testing-library/react-native";

import { listKeyInfo } from "@/services/database/queries/family";
import {
  enterText,
  pressButton,
  pressControl,
  renderSignedInApp,
} from "@/test-utils/renderApp";

async function openKeyInfoEditor() {
  const app = await renderSignedInApp();
  await pressControl("tab", "Family");
  await pressButton(/Key info/);
  await pressButton("Add key info");
  return app;
}

test("saved key info appears in the list", async () => {
  await openKeyInfoEditor();

  await enterText("Label", "Allergies");
  await enterText("Details", "Peanuts");
  await pressButton("Save");

  expect(await screen.findByText("Peanuts")).toBeVisible();
});

test("key info without a label is rejected at the field", async () => {
  const { database } = await openKeyInfoEditor();

  await enterText("Details", "Peanuts");
  await pressButton("Save");

  expect(await screen.findByText("Enter a label.")).toBeVisible();
  expect(listKeyInfo(database)).toEqual([]);
});

test("closing an edited form asks for confirmation", async () => {
  await openKeyInfoEditor();

  await enterText("Label", "Allergies");
  await pressButton("Close");

  expect(await screen.findByText("Discard your changes?")).toBeOnTheScreen();
});
