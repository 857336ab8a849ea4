import { useState } from "react";
import type { UseFormReturn } from "react-hook-form";

import type { LocationStatus } from "@/components/incidents/LocationSection";
import { useAdapters } from "@/context/AdaptersContext";
import type { IncidentFormValues } from "@/domain/incidents/incidentForm";
import { insertCoordinates } from "@/domain/incidents/location";

export type LocationField = { status: LocationStatus; onLocate: () => void };

export function useLocationField(
  form: UseFormReturn<IncidentFormValues>,
): LocationField {
  const { location } = useAdapters();
  const [status, setStatus] = useState<LocationStatus>("idle");

  async function fillCurrentLocation(): Promise<LocationStatus> {
    if (!(await location.requestPermission())) return "denied";
    const coordinates = await location.getCurrentCoordinates();
    const values = form.getValues();
    form.setValue(
      "location",
      insertCoordinates(values.location, coordinates, values.coordinates),
      { shouldDirty: true },
    );
    form.setValue("coordinates", coordinates);
    return "idle";
  }

  return {
    status,
    onLocate() {
      setStatus("locating");
      fillCurrentLocation().then(setStatus, () => setStatus("unavailable"));
    },
  };
}
