import type { Category } from "@/types/records";

export type SettingsParamList = {
  Settings: undefined;
  ProfileEditor: undefined;
  CategoryList: undefined;
  CategoryEditor: { category?: Category };
};
