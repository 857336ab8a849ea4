import axios, { type AxiosAdapter, AxiosError } from "axios";

import { createDataUri, FakeFileStore } from "@/dev/fakes/files";
import { createFakeWorkspace } from "@/dev/fakes/workspace";
import { createApiClient } from "@/services/api/client";
import {
  buildCurrentVersion,
  insertRevision,
} from "@/services/database/queries/revisions";
import { findRecord, RECORD_TABLES } from "@/services/database/recordTables";
import { importFile } from "@/services/files/importFile";
import {
  createAttachment,
  updateRecord,
  type WriteContext,
} from "@/services/sync/localWrites";
import { syncRecords } from "@/services/sync/syncRecords";
import { listUnsyncedRecords } from "@/services/sync/unsyncedRecords";
import { UploadQueue } from "@/services/sync/uploadQueue";
import { runLocalWrite, type Workspace } from "@/services/workspace";
import { createIncident } from "@/test-utils/incidentRecords";
import type { IncidentFields } from "@/types/api";

import type { Account } from "./account";
import { test as base } from "./fixtures";

export type NetworkFault = "none" | "lost_request" | "lost_response";
type EntityType = keyof typeof RECORD_TABLES;

/** The app's real sync code without screens, running in Node against the real server. */
export class SyncDevice {
  private constructor(
    readonly workspace: Workspace,
    private readonly pendingFaults: NetworkFault[],
  ) {}

  /** Returns a device that has pulled everything, so a new one also shows what the server holds. */
  static async signIn({ apiUrl: url, token }: Account) {
    const pendingFaults: NetworkFault[] = [];
    const httpAdapter: AxiosAdapter = async (config) => {
      const fault = pendingFaults.shift();
      if (fault === "lost_request") throw new AxiosError(fault);
      const response = await axios.getAdapter("http")(config);
      if (fault === "lost_response") throw new AxiosError(fault);
      return response;
    };
    const client = createApiClient(
      { url, httpAdapter },
      { token, onUnauthenticated: () => {} },
    );
    const files = new FakeFileStore({
      handleRequest: (method, fileUrl, data, headers) =>
        axios.request({
          method,
          url: fileUrl,
          data,
          headers,
          adapter: httpAdapter,
          responseType: method === "GET" ? "arraybuffer" : "json",
          validateStatus: null,
        }),
    });
    const device = new SyncDevice(
      { ...(await createFakeWorkspace()), api: { client, url, token }, files },
      pendingFaults,
    );
    await device.runSync();
    return device;
  }

  /** Syncs records and files. `faults` apply to its requests in order. */
  async runSync(faults: NetworkFault[] = []) {
    this.pendingFaults.splice(0, Infinity, ...faults);
    let needsSync = false;
    await syncRecords(this.workspace);
    await new UploadQueue(
      this.workspace,
      () => (needsSync = true),
    ).uploadDueFiles(new AbortController().signal);
    if (needsSync) await syncRecords(this.workspace);
  }

  runWrite<Result>(write: (context: WriteContext) => Result) {
    return runLocalWrite(this.workspace, write);
  }

  createIncident(fields: IncidentFields) {
    const categoryId = this.listRows("category")[0].id;
    return this.runWrite((context) =>
      createIncident(context, { categoryId, ...fields }),
    );
  }

  editIncident(incidentId: string, fields: IncidentFields) {
    this.runWrite((context) => {
      const { transaction, currentTime } = context;
      const snapshot = buildCurrentVersion(
        transaction,
        findRecord(transaction, "incident", incidentId)!,
      );
      const id = updateRecord(context, "incident", incidentId, fields);
      insertRevision(transaction, {
        id,
        incidentId,
        snapshot,
        editedAt: currentTime.toISOString(),
      });
    });
  }

  importText(content: string) {
    return importFile(this.workspace, {
      uri: createDataUri(content),
      fileName: `${content}.txt`,
    });
  }

  async attachFile(incidentId: string, content: string) {
    const file = await this.importText(content);
    this.editIncident(incidentId, {});
    this.runWrite((context) =>
      createAttachment(context, file, {
        ownerType: "incident",
        ownerId: incidentId,
      }),
    );
    return file.id;
  }

  listRows<Type extends EntityType>(entityType: Type) {
    const table = RECORD_TABLES[entityType as EntityType];
    return this.workspace.database
      .select()
      .from(table)
      .orderBy(table.syncVersion)
      .all() as (typeof RECORD_TABLES)[Type]["$inferSelect"][];
  }

  /** The notes of all revisions, then of all current versions. */
  listNotes() {
    const snapshots = this.listRows("incident_revision").map(
      ({ snapshot }) => snapshot,
    );
    return [...snapshots, ...this.listRows("incident")].map(
      ({ notes }) => notes,
    );
  }

  listUnsyncedRecords() {
    return listUnsyncedRecords(this.workspace.database);
  }
}

export async function controlServer(
  { client }: Account,
  action: "purge" | "backup" | "restore",
) {
  await client.post({
    url: `/dev/workspace/${action}`,
    security: [{ type: "http", scheme: "bearer" }],
  });
}

export const test = base.extend<{
  device: SyncDevice;
  otherDevice: SyncDevice;
  incidentId: string;
}>({
  device: async ({ account }, provide) =>
    provide(await SyncDevice.signIn(account)),
  otherDevice: async ({ account }, provide) =>
    provide(await SyncDevice.signIn(account)),
  /** An incident with the notes "Original" that both devices hold. */
  incidentId: async ({ device, otherDevice }, provide) => {
    const incidentId = device.createIncident({ notes: "Original" });
    await device.runSync();
    await otherDevice.runSync();
    await provide(incidentId);
  },
});
