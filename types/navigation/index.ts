import type {
  NavigatorScreenParams,
  RouteProp,
} from "@react-navigation/native";

import type { IncidentFilter } from "@/domain/incidents/filter";

import type { AccountParamList } from "./account";
import type { CalendarParamList } from "./calendar";
import type { FamilyParamList } from "./family";
import type { IncidentParamList } from "./incidents";
import type { MessageParamList } from "./messages";
import type { ReportParamList } from "./reports";
import type { SettingsParamList } from "./settings";

export type TabParamList = {
  Home: undefined;
  Timeline: { filter: IncidentFilter } | undefined;
  Messages: undefined;
  Family: undefined;
};

export type StackParamList = AccountParamList &
  CalendarParamList &
  FamilyParamList &
  IncidentParamList &
  MessageParamList &
  ReportParamList &
  SettingsParamList & {
    Tabs: NavigatorScreenParams<TabParamList>;
    Insights: undefined;
    SyncStatus: undefined;
    VoiceLog: undefined;
  };

type ParamList = StackParamList & TabParamList;

export type ScreenProps<Name extends keyof ParamList> = {
  route: RouteProp<ParamList, Name>;
};
