import { screen } from "@testing-library/react-native";

import { listKeyInfo } from "@/services/database/queries/family";
import { createRecord, deleteRecord } from "@/services/sync/localWrites";
import { openFamilyList } from "@/test-utils/familyScreens";
import { enterText, pressButton } from "@/test-utils/renderApp";

async function openKeyInfoEditor() {
  const app = await openFamilyList("Key info");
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

test("a successful save dismisses the validation toast", async () => {
  await openKeyInfoEditor();
  await enterText("Details", "Peanuts");
  await pressButton("Save");
  await screen.findByText(/Not saved yet/);
  await enterText("Label", "Allergies");

  await pressButton("Save");

  await screen.findByText("Peanuts");
  expect(screen.queryByText(/Not saved yet/)).toBeNull();
});

test("closing an edited form asks for confirmation", async () => {
  await openKeyInfoEditor();

  await enterText("Label", "Allergies");
  await pressButton("Close");

  expect(await screen.findByText("Discard your changes?")).toBeOnTheScreen();
});

test("key info added from a child's screen belongs to that child", async () => {
  const { database } = await openFamilyList("Children", (context) =>
    createRecord(context, "child", { name: "Olivia" }),
  );
  await pressButton(/Olivia/);

  await pressButton("Add key info");
  await enterText("Label", "Shoe size");
  await enterText("Details", "EU 33");
  await pressButton("Save");

  await screen.findByText("EU 33");
  expect(listKeyInfo(database)).toMatchObject([{ childName: "Olivia" }]);
});

test("the editor keeps a link to a deleted child", async () => {
  await openFamilyList("Key info", (context) => {
    const childId = createRecord(context, "child", { name: "Olivia" });
    createRecord(context, "key_info", {
      label: "Allergies",
      value: "Peanuts",
      childId,
    });
    deleteRecord(context, "child", childId);
  });

  await pressButton("Peanuts");

  expect(await screen.findByRole("radio", { name: "Olivia" })).toBeChecked();
});

test("deleted key info leaves the list", async () => {
  await openFamilyList("Key info", (context) =>
    createRecord(context, "key_info", { label: "Allergies", value: "Peanuts" }),
  );
  await pressButton("Peanuts");

  await pressButton("Delete key info");
  await pressButton("Delete");

  expect(await screen.findByText("No key info yet")).toBeOnTheScreen();
});
