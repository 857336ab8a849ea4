import { getChangedFields } from "@/domain/changedFields";
import type { ChildValues } from "@/domain/family/childSchema";
import type { DocumentValues } from "@/domain/family/documentSchema";
import type { MutableEntityType } from "@/services/database/schema/sync";
import {
  createAttachment,
  createRecord,
  deleteRecord,
  type Fields,
  updateRecord,
  type WriteContext,
} from "@/services/sync/localWrites";
import type { Child, FamilyDocument } from "@/types/records";

/**
 * Creates a record if `initialRecord` is undefined. Otherwise it writes only the `fields` that differ
 * from `initialRecord`, the record as it was when the form opened. Returns the record's ID.
 */
export function saveFormFields<Type extends MutableEntityType>(
  context: WriteContext,
  entityType: Type,
  initialRecord: (Fields<Type> & { id: string }) | undefined,
  fields: Fields<Type>,
): string {
  if (!initialRecord) return createRecord(context, entityType, fields);
  const changedFields = getChangedFields<object>(initialRecord, fields);
  if (Object.keys(changedFields).length > 0)
    updateRecord(
      context,
      entityType,
      initialRecord.id,
      changedFields as Fields<Type>,
    );
  return initialRecord.id;
}

export function saveChild(
  context: WriteContext,
  initialChild: Child | undefined,
  { newPhoto, ...fields }: ChildValues,
): void {
  const photoAssetId = newPhoto?.id ?? fields.photoAssetId;
  const ownerId = saveFormFields(context, "child", initialChild, {
    ...fields,
    photoAssetId,
  });
  if (newPhoto)
    createAttachment(context, newPhoto, { ownerType: "child", ownerId });
  const previousPhotoId = initialChild?.photoAssetId;
  if (previousPhotoId && previousPhotoId !== photoAssetId)
    deleteRecord(context, "attachment", previousPhotoId);
}

export function saveDocument(
  context: WriteContext,
  initialDocument: FamilyDocument | undefined,
  { newFile, ...fields }: DocumentValues,
): void {
  const ownerId = saveFormFields(
    context,
    "document",
    initialDocument,
    newFile ? { ...fields, attachmentId: newFile.id } : fields,
  );
  if (newFile)
    createAttachment(context, newFile, { ownerType: "document", ownerId });
}
