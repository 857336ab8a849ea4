import { Stack } from "@/app/navigation/Stack";

import { ChildDetailScreen } from "./ChildDetailScreen";
import { ChildEditorScreen } from "./ChildEditorScreen";
import { ChildListScreen } from "./ChildListScreen";
import { ContactDetailScreen } from "./ContactDetailScreen";
import { ContactEditorScreen } from "./ContactEditorScreen";
import { ContactListScreen } from "./ContactListScreen";
import { DocumentDetailScreen } from "./DocumentDetailScreen";
import { DocumentEditorScreen } from "./DocumentEditorScreen";
import { DocumentListScreen } from "./DocumentListScreen";
import { KeyInfoEditorScreen } from "./KeyInfoEditorScreen";
import { KeyInfoListScreen } from "./KeyInfoListScreen";

export const familyScreens = (
  <Stack.Group>
    <Stack.Screen name="ChildList" component={ChildListScreen} />
    <Stack.Screen name="ChildDetail" component={ChildDetailScreen} />
    <Stack.Screen name="ChildEditor" component={ChildEditorScreen} />
    <Stack.Screen name="ContactList" component={ContactListScreen} />
    <Stack.Screen name="ContactDetail" component={ContactDetailScreen} />
    <Stack.Screen name="ContactEditor" component={ContactEditorScreen} />
    <Stack.Screen name="DocumentList" component={DocumentListScreen} />
    <Stack.Screen name="DocumentDetail" component={DocumentDetailScreen} />
    <Stack.Screen name="DocumentEditor" component={DocumentEditorScreen} />
    <Stack.Screen name="KeyInfoList" component={KeyInfoListScreen} />
    <Stack.Screen name="KeyInfoEditor" component={KeyInfoEditorScreen} />
  </Stack.Group>
);
