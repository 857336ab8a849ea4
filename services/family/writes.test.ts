import { createFakeWorkspace } from "@/dev/fakes/workspace";
import { findContact } from "@/services/database/queries/family";
import { outbox } from "@/services/database/schema/sync";
import { createRecord, updateRecord } from "@/services/sync/localWrites";
import { runLocalWrite } from "@/services/workspace";

import { saveFormFields } from "./writes";

const FIELDS = { name: "Ms Patel", phone: "555 0100" };

async function openContactForm() {
  const workspace = await createFakeWorkspace();
  const contactId = runLocalWrite(workspace, (context) =>
    createRecord(context, "contact", FIELDS),
  );
  return { workspace, contact: findContact(workspace.database, contactId)! };
}

test("a save keeps a change to another field that arrived while the form was open", async () => {
  const { workspace, contact } = await openContactForm();
  runLocalWrite(workspace, (context) =>
    updateRecord(context, "contact", contact.id, { phone: "555 0199" }),
  );

  runLocalWrite(workspace, (context) =>
    saveFormFields(context, "contact", contact, {
      ...FIELDS,
      name: "Dr Patel",
    }),
  );

  expect(findContact(workspace.database, contact.id)).toMatchObject({
    name: "Dr Patel",
    phone: "555 0199",
  });
});

test("saving an unchanged form enqueues no mutation", async () => {
  const { workspace, contact } = await openContactForm();

  runLocalWrite(workspace, (context) =>
    saveFormFields(context, "contact", contact, FIELDS),
  );

  expect(workspace.database.select().from(outbox).all()).toHaveLength(1);
});
