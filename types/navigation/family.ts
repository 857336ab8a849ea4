import type { ChildSummary } from "@/services/database/queries/family";
import type { Contact, FamilyDocument, KeyInfo } from "@/types/records";

/** An editor takes the record as it was when the form opened. `childId` preselects the child of a new record. */
export type FamilyParamList = {
  ChildList: undefined;
  ChildDetail: { childId: string };
  ChildEditor: { child?: ChildSummary };
  ContactList: undefined;
  ContactDetail: { contactId: string };
  ContactEditor: { contact?: Contact; relation?: Contact["relation"] };
  DocumentList: undefined;
  DocumentDetail: { documentId: string };
  DocumentEditor: { document?: FamilyDocument; childId?: string };
  KeyInfoList: undefined;
  KeyInfoEditor: { keyInfo?: KeyInfo; childId?: string };
};
