import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { IconButton } from "@/components/IconButton";
import { SPACING, TOUCH_TARGET_DP } from "@/constants/theme";
import { listContactMethods, RELATION_LABELS } from "@/domain/family/contacts";
import type { Contact } from "@/types/records";

import { Avatar } from "./Avatar";
import { RecordCard } from "./RecordCard";

type ContactCardProps = {
  contact: Contact;
  onPress: () => void;
  onUrlOpen: (url: string) => void;
};

export function ContactCard({
  contact,
  onPress,
  onUrlOpen,
}: ContactCardProps): ReactNode {
  const method = listContactMethods(contact).find(({ url }) => url !== null);
  const methodUrl = method?.url;
  return (
    <View style={styles.container}>
      <RecordCard
        badge={<Avatar name={contact.name} />}
        title={contact.name}
        details={[RELATION_LABELS[contact.relation]]}
        trailing={method && <View style={styles.actionSpacer} />}
        onPress={onPress}
      />
      {/* A sibling of the card, because a screen reader cannot focus a button inside a button. */}
      {method && !!methodUrl && (
        <View style={styles.action}>
          <IconButton
            icon={method.icon}
            label={`${method.action} ${contact.name}`}
            onPress={() => onUrlOpen(methodUrl)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: "center" },
  actionSpacer: { width: TOUCH_TARGET_DP },
  action: { position: "absolute", end: SPACING.md },
});
