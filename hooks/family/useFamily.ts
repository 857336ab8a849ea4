import type { UseQueryResult } from "@tanstack/react-query";

import { useLocalQuery } from "@/hooks/data/useLocalQuery";
import { useAppNavigation } from "@/hooks/navigation/useAppNavigation";
import type { Database } from "@/services/database/database";
import {
  listChildren,
  listContacts,
  listDocuments,
  listKeyInfo,
} from "@/services/database/queries/family";

export type FamilyListRoute =
  "ChildList" | "ContactList" | "DocumentList" | "Calendar" | "KeyInfoList";
type RecordNames = Partial<Record<FamilyListRoute, string[]>>;

type FamilyState = {
  query: UseQueryResult<RecordNames>;
  handleListPress: (routeName: FamilyListRoute) => void;
};

function listRecordNames(database: Database): RecordNames {
  return {
    ChildList: listChildren(database).map(({ name }) => name),
    ContactList: listContacts(database).map(({ name }) => name),
    DocumentList: listDocuments(database).map(({ title }) => title),
    KeyInfoList: listKeyInfo(database).map(({ label }) => label),
  };
}

export function useFamily(): FamilyState {
  const navigation = useAppNavigation();
  return {
    query: useLocalQuery(["familyRecordNames"], listRecordNames),
    handleListPress: (routeName) => navigation.navigate(routeName),
  };
}
