import { getDeviceTimeZone } from "@/domain/dates";

/** The server formats a PDF's dates and selects its paper size from these. */
export function getRegionalSettings(): { timeZone: string; locale: string } {
  return {
    timeZone: getDeviceTimeZone(),
    locale: new Intl.DateTimeFormat().resolvedOptions().locale,
  };
}
