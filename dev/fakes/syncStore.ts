import { AppError } from "@/services/api/errors";
import type { PushRequest } from "@/types/api";
import { randomUUID } from "node:crypto";

const PULL_PAGE_VERSION_COUNT = 500;

type StoredRecord = Record<string, unknown> & { syncVersion: number };

/** The records and files of the in-memory API. It accepts every mutation and creates no revisions. */
export class InMemorySyncStore {
  syncEpoch = randomUUID();
  private syncVersion = 0;
  private readonly changesById = new Map<
    string,
    { entityType: string; record: StoredRecord }
  >();
  private readonly contentsById = new Map<string, Uint8Array>();

  /** Merges `values` into the record `id`, as a write from another device would. */
  putRecord(entityType: string, id: string, values: object): StoredRecord {
    const currentTime = new Date().toISOString();
    const record = {
      createdAt: currentTime,
      updatedAt: currentTime,
      firstReceivedAt: currentTime,
      ...this.findRecord(id),
      receivedAt: currentTime,
      ...values,
      id,
      syncVersion: ++this.syncVersion,
    };
    this.changesById.set(id, { entityType, record });
    return record;
  }

  findRecord(id: string): StoredRecord | undefined {
    return this.changesById.get(id)?.record;
  }

  pushMutations({ mutations }: PushRequest): object {
    const appliedAt = new Date().toISOString();
    const results = mutations.map(
      ({ mutationId, entityType, entityId, operation, editedAt, fields }) => ({
        mutationId,
        status: "applied",
        errorCode: null,
        errorFields: [],
        appliedAt,
        record: this.putRecord(entityType, entityId, {
          ...fields,
          ...(operation === "upsert" && { updatedAt: editedAt }),
          createdAt: this.findRecord(entityId)?.createdAt ?? editedAt,
          deletedAt: operation === "delete" ? editedAt : null,
        }),
      }),
    );
    return { results, syncEpoch: this.syncEpoch };
  }

  pullChanges(since: number): object {
    const nextCursor = Math.min(
      since + PULL_PAGE_VERSION_COUNT,
      this.syncVersion,
    );
    return {
      changes: [...this.changesById.values()]
        .filter(
          ({ record }) =>
            record.syncVersion > since && record.syncVersion <= nextCursor,
        )
        .sort(
          (first, second) =>
            first.record.syncVersion - second.record.syncVersion,
        ),
      nextCursor,
      hasMore: nextCursor < this.syncVersion,
      latestAppliedAt: null,
      syncEpoch: this.syncEpoch,
    };
  }

  storeFile(id: string, content: Uint8Array): StoredRecord {
    this.contentsById.set(id, content);
    return this.putRecord("attachment", id, {
      uploadedAt: new Date().toISOString(),
    });
  }

  readFile(id: string): Uint8Array {
    const content = this.contentsById.get(id);
    if (!content) throw new AppError("not_found", `fileId=${id} not found`);
    return content;
  }
}
