import { toast } from "sonner-native";

import { useAdapters } from "@/context/AdaptersContext";

/** Returns a function that opens a `tel:` or `mailto:` URL. */
export function useContactUrl(): (url: string) => void {
  const { system } = useAdapters();
  return (url) => {
    system
      .openUrl(url)
      .catch(() => toast.error("That couldn't be opened on this phone."));
  };
}
