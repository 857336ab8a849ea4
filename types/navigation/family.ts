import type { KeyInfo } from "@/types/records";

export type FamilyParamList = {
  KeyInfoList: undefined;
  KeyInfoEditor: { keyInfo?: KeyInfo };
  DocumentDetail: { documentId: string };
};
