import type { ReactNode } from "react";

import { IconBadge } from "@/components/Badge";
import { Card } from "@/components/Card";
import { IconLabel } from "@/components/files/IconLabel";
import { Icon, type IconName } from "@/components/Icon";
import { QueryContent } from "@/components/QueryContent";
import { Screen } from "@/components/Screen";
import { ScrollContent } from "@/components/ScrollContent";
import { Text } from "@/components/Text";
import { type FamilyListRoute, useFamily } from "@/hooks/family/useFamily";

type FamilyList = {
  routeName: FamilyListRoute;
  title: string;
  icon: IconName;
  description: string;
};

const FAMILY_LISTS: FamilyList[] = [
  {
    routeName: "ChildList",
    title: "Children",
    icon: "human-child",
    description: "Names, birthdays and photos",
  },
  {
    routeName: "ContactList",
    title: "Contacts",
    icon: "account-multiple-outline",
    description: "Co-parent, school, lawyer",
  },
  {
    routeName: "DocumentList",
    title: "Documents",
    icon: "file-document-outline",
    description: "Orders, plans and letters",
  },
  {
    routeName: "Calendar",
    title: "Calendar",
    icon: "calendar-month-outline",
    description: "Handovers, visits and hearings",
  },
  {
    routeName: "KeyInfoList",
    title: "Key info",
    icon: "key-outline",
    description: "Details to keep at hand",
  },
];

export function FamilyScreen(): ReactNode {
  const { query, handleListPress } = useFamily();
  return (
    <Screen title="Family">
      <QueryContent query={query}>
        {(recordNames) => (
          <ScrollContent>
            {FAMILY_LISTS.map(({ routeName, title, icon, description }) => (
              <Card
                key={routeName}
                badge={<IconBadge icon={icon} />}
                trailing={<Icon name="chevron-right" color="textSecondary" />}
                onPress={() => handleListPress(routeName)}
              >
                <Text variant="bodyStrong">{title}</Text>
                <Text variant="detail" color="textSecondary" numberOfLines={2}>
                  {recordNames[routeName]?.join(", ") || description}
                </Text>
              </Card>
            ))}
            <IconLabel
              icon="lock-outline"
              label="The other parent can't see these records."
            />
          </ScrollContent>
        )}
      </QueryContent>
    </Screen>
  );
}
