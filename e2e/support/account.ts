import axios from "axios";
import { randomUUID } from "node:crypto";

import { createApiClient } from "@/services/api/client";
import {
  pullChanges,
  pushMutations,
  requestCode,
  updateProfile,
  verifyCode,
} from "@/services/api/generated";
import type { IncidentFields, PushRequest } from "@/types/api";

export type Account = Awaited<ReturnType<typeof signInThroughApi>>;
type Mutation = PushRequest["mutations"][number];

export function createUniqueEmail() {
  return `${randomUUID().slice(0, 13)}@example.com`;
}

export async function readEmailedCode(
  apiUrl: string,
  recipient: string,
): Promise<string> {
  const { data: emails } = await axios.get(`${apiUrl}/dev/emails`, {
    params: { recipient },
  });
  return emails.at(-1).body.match(/\d{8}/)[0];
}

export async function signInThroughApi(
  apiUrl: string,
  displayName: string,
  email = createUniqueEmail(),
) {
  const anonymousClient = createApiClient({ url: apiUrl });
  await requestCode({ client: anonymousClient, body: { email } });
  const code = await readEmailedCode(apiUrl, email);
  const { token } = (
    await verifyCode({ client: anonymousClient, body: { email, code } })
  ).data;
  const client = createApiClient(
    { url: apiUrl },
    { token, onUnauthenticated: () => {} },
  );
  const { data: user } = await updateProfile({ client, body: { displayName } });
  return { apiUrl, client, token, user };
}

/** Creates a record on the server and returns its ID. */
export async function pushRecord(
  { client }: Account,
  entityType: Mutation["entityType"],
  fields: Mutation["fields"],
) {
  const entityId = randomUUID();
  const mutation = {
    mutationId: randomUUID(),
    entityType,
    entityId,
    operation: "upsert",
    editedAt: new Date().toISOString(),
    fields,
  };
  const { data } = await pushMutations({
    client,
    body: { mutations: [mutation as Mutation] },
  });
  if (data.results[0].status !== "applied")
    throw new Error(
      `entityType=${entityType} rejected with ${data.results[0].errorCode}`,
    );
  return entityId;
}

export async function getCategoryId({ client }: Account, categoryName: string) {
  const { data } = await pullChanges({ client });
  return data.changes.find(
    (change) =>
      change.entityType === "category" && change.record.name === categoryName,
  )!.record.id;
}

export async function pushIncident(
  account: Account,
  categoryName: string,
  fields: IncidentFields = {},
) {
  return pushRecord(account, "incident", {
    categoryId: await getCategoryId(account, categoryName),
    occurredAt: new Date().toISOString(),
    timeZone: "America/New_York",
    severity: 3,
    ...fields,
  });
}
