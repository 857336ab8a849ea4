import { screen } from "@testing-library/react-native";

import { listContacts } from "@/services/database/queries/family";
import { createRecord } from "@/services/sync/localWrites";
import { openFamilyList } from "@/test-utils/familyScreens";
import { enterText, pressButton, pressControl } from "@/test-utils/renderApp";

const CONTACT = {
  name: "Ms Patel",
  relation: "school",
  phone: "(555) 010-0199",
  email: "patel@example.com",
  notes: "Class teacher",
} as const;

async function openListWithContact() {
  const app = await openFamilyList("Contacts", (context) =>
    createRecord(context, "contact", CONTACT),
  );
  return { ...app, openUrl: jest.spyOn(app.adapters.system, "openUrl") };
}

async function openNewContact() {
  const app = await openFamilyList("Contacts");
  await pressButton("Add a contact");
  await enterText("Name", CONTACT.name);
  return app;
}

test("every field of a new contact is saved", async () => {
  const { database } = await openNewContact();

  await pressControl("radio", "School");
  await enterText("Phone", CONTACT.phone);
  await enterText("Email", " Patel@Example.com ");
  await enterText("Notes", CONTACT.notes);
  await pressButton("Save");

  await screen.findByText(CONTACT.name);
  expect(listContacts(database)).toMatchObject([CONTACT]);
});

test("a malformed email is rejected at the field", async () => {
  const { database } = await openNewContact();

  await enterText("Email", "patel@");
  await pressButton("Save");

  expect(await screen.findByText(/Enter an email address like/)).toBeVisible();
  expect(listContacts(database)).toEqual([]);
});

test("one tap in the list calls the contact", async () => {
  const { openUrl } = await openListWithContact();

  await pressButton("Call Ms Patel");

  expect(openUrl).toHaveBeenCalledWith("tel:5550100199");
});

test("one tap on the address starts an email", async () => {
  const { openUrl } = await openListWithContact();
  await pressButton("Ms Patel");

  await pressButton(CONTACT.email);

  expect(openUrl).toHaveBeenCalledWith("mailto:patel@example.com");
});

test("a device that cannot place calls says so", async () => {
  const { openUrl } = await openListWithContact();
  openUrl.mockRejectedValue(new Error("no handler for the tel scheme"));

  await pressButton("Call Ms Patel");

  expect(
    await screen.findByText(/couldn't be opened on this phone/),
  ).toBeOnTheScreen();
});

test("an edit shows on the detail screen", async () => {
  await openListWithContact();
  await pressButton("Ms Patel");

  await pressButton("Edit");
  await enterText("Name", "Dr Patel");
  await pressButton("Save");

  expect(await screen.findByText("Dr Patel")).toBeVisible();
});

test("a deleted contact leaves the list", async () => {
  await openListWithContact();
  await pressButton("Ms Patel");

  await pressButton("Delete");
  await pressButton("Delete contact");

  expect(await screen.findByText("No contacts yet")).toBeOnTheScreen();
});

test("cancelling the confirmation keeps the contact", async () => {
  const { database } = await openListWithContact();
  await pressButton("Ms Patel");

  await pressButton("Delete");
  await pressButton("Cancel");

  await screen.findByRole("button", { name: "Edit" });
  expect(listContacts(database)).toHaveLength(1);
});
