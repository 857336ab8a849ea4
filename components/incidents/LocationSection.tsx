import type { ReactNode } from "react";
import type { Control } from "react-hook-form";

import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { Section } from "@/components/Section";
import { FormTextField } from "@/components/TextField";
import type { IncidentFormValues } from "@/domain/incidents/incidentForm";

export type LocationStatus = "idle" | "locating" | "denied" | "unavailable";

type LocationSectionProps = {
  control: Control<IncidentFormValues>;
  status: LocationStatus;
  onLocate: () => void;
};

export function LocationSection({
  control,
  status,
  onLocate,
}: LocationSectionProps): ReactNode {
  return (
    <Section title="Where">
      <FormTextField
        control={control}
        name="location"
        label="Location"
        placeholder="A place or an address"
        isLabelHidden
        autoComplete="off"
      />
      {status === "denied" && (
        <Banner
          icon="lock-outline"
          message="Kinlog doesn't have access to your location. You can type the place instead."
        />
      )}
      {status === "unavailable" && (
        <Banner message="Your location couldn't be found. Try again, or type the place." />
      )}
      <Button
        isCompact
        variant="outlined"
        icon="crosshairs-gps"
        label="Use current location"
        isLoading={status === "locating"}
        onPress={onLocate}
      />
    </Section>
  );
}
