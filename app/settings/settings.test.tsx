import { act, screen } from "@testing-library/react-native";

import { AppError } from "@/services/api/errors";
import { listCategories } from "@/services/database/queries/categories";
import { createRecord } from "@/services/sync/localWrites";
import { createCategory } from "@/test-utils/incidentRecords";
import {
  enterText,
  pressButton,
  pressControl,
  renderSignedInApp,
  TEST_SESSION,
} from "@/test-utils/renderApp";

const EMAIL_SWITCH_NAME = "Email me about unread messages";

async function openSettings(options?: Parameters<typeof renderSignedInApp>[0]) {
  const app = await renderSignedInApp(options);
  app.adapters.server.setHandler("PATCH /me", ({ body }) => ({
    ...TEST_SESSION.user,
    ...(body as object),
  }));
  await pressButton("Settings");
  return app;
}

async function openCategories({ isCourtArchived = false } = {}) {
  const app = await openSettings({
    seedRecords(context) {
      createCategory(context);
      createRecord(context, "category", {
        name: "Court",
        colour: "#256A99",
        archived: isCourtArchived,
      });
    },
  });
  await pressButton("Categories");
  return app;
}

async function saveCategory() {
  await pressButton("Save");
  await screen.findByRole("heading", { name: "Categories" });
}

test.each(["owner@example.com", /not a law firm/, "Version 1.0.0", "Sign out"])(
  "Settings shows %s",
  async (text) => {
    await openSettings();

    expect(await screen.findByText(text)).toBeVisible();
  },
);

test("a changed name shows in Settings", async () => {
  await openSettings();

  await pressButton("Maya Reyes");
  await enterText("Your name", "Maya Ortiz");
  await pressButton("Save");

  expect(await screen.findByText("Maya Ortiz")).toBeVisible();
});

test("the unread-message email can be turned off", async () => {
  await openSettings();

  await pressControl("switch", EMAIL_SWITCH_NAME);

  expect(
    await screen.findByRole("switch", {
      name: EMAIL_SWITCH_NAME,
      checked: false,
    }),
  ).toBeVisible();
});

test("the email switch stays on when the server cannot be reached", async () => {
  const { adapters } = await openSettings();
  adapters.server.setHandler("PATCH /me", () => {
    throw new AppError("network_error", "connection refused");
  });

  await pressControl("switch", EMAIL_SWITCH_NAME);

  await screen.findByText(/couldn't connect/);
  expect(screen.getByRole("switch", { name: EMAIL_SWITCH_NAME })).toBeChecked();
});

test("the email switch shows a change made on another device", async () => {
  const { adapters } = await renderSignedInApp();
  adapters.server.setHandler("GET /me", () => ({
    ...TEST_SESSION.user,
    emailNotificationsEnabled: false,
  }));

  await pressButton("Settings");

  expect(
    await screen.findByRole("switch", {
      name: EMAIL_SWITCH_NAME,
      checked: false,
    }),
  ).toBeVisible();
});

test("the email switch is disabled offline", async () => {
  const { adapters } = await openSettings();

  await act(async () => adapters.system.setOnline(false));

  expect(
    await screen.findByRole("switch", { name: EMAIL_SWITCH_NAME }),
  ).toBeDisabled();
});

test("a new category is saved with its color", async () => {
  const { database } = await openCategories();

  await pressButton("Add");
  await enterText("Name", "Expenses");
  await pressControl("radio", "Purple");
  await saveCategory();

  expect(listCategories(database).at(-1)).toMatchObject({
    name: "Expenses",
    colour: "#6A4C93",
  });
});

test("a duplicate category name is rejected at the field", async () => {
  await openCategories();

  await pressButton("Add");
  await enterText("Name", "COURT");
  await pressButton("Save");

  expect(
    await screen.findByText("You already have a category with this name."),
  ).toBeVisible();
});

test("a renamed category shows in the list", async () => {
  await openCategories();

  await pressButton("Court");
  await enterText("Name", "Hearing");
  await saveCategory();

  expect(await screen.findByText("Hearing")).toBeVisible();
});

test.each([false, true])(
  "the switch inverts a category with archived=%s",
  async (isCourtArchived) => {
    const { database } = await openCategories({ isCourtArchived });

    await pressButton("Court");
    await pressControl("switch", "Archived");
    await saveCategory();

    expect(listCategories(database)).toContainEqual(
      expect.objectContaining({ name: "Court", archived: !isCourtArchived }),
    );
  },
);
