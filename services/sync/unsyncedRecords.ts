import { and, gt, inArray, isNotNull, max, min } from "drizzle-orm";

import type { AppErrorCode } from "@/services/api/errors";
import type { Database } from "@/services/database/database";
import { attachments } from "@/services/database/schema/attachments";
import { outbox } from "@/services/database/schema/sync";
import type { RecordKey } from "@/types/sync";

import { IS_UNACKNOWLEDGED } from "./outbox";

type UnsyncedRecord = RecordKey & {
  /** Null while the record is only waiting. */
  errorCode: AppErrorCode | null;
};

/** Lists each record or file that exists only on this device once, failed ones first. */
export function listUnsyncedRecords(database: Database): UnsyncedRecord[] {
  const files = database
    .select({ id: attachments.id, errorCode: attachments.uploadErrorCode })
    .from(attachments)
    .where(
      and(
        inArray(attachments.uploadState, ["pending", "uploading", "failed"]),
        gt(attachments.syncVersion, 0),
        isNotNull(attachments.localPath),
      ),
    )
    .all();
  const fileIds = new Set(files.map(({ id }) => id));
  const records = database
    .select({
      entityType: outbox.entityType,
      id: outbox.entityId,
      errorCode: max(outbox.errorCode),
    })
    .from(outbox)
    .where(IS_UNACKNOWLEDGED)
    .groupBy(outbox.entityType, outbox.entityId)
    .orderBy(min(outbox.sequenceNumber))
    .all();
  return [
    ...records.filter(({ id }) => !fileIds.has(id)),
    ...files.map((file) => ({ ...file, entityType: "attachment" as const })),
  ].sort(
    (first, second) =>
      Number(first.errorCode === null) - Number(second.errorCode === null),
  );
}
