import { parseISO } from "date-fns";
import type { ReactNode } from "react";
import { type Control, useController } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/Button";
import { DateTimeField } from "@/components/DateTimeField";
import { toCalendarDate } from "@/domain/dates";
import type { ChildValues } from "@/domain/family/childSchema";

export function BirthDateField({
  control,
}: {
  control: Control<ChildValues>;
}): ReactNode {
  const { field, fieldState } = useController({ control, name: "birthDate" });
  return (
    <View>
      <DateTimeField
        label="Birth date"
        mode="date"
        value={field.value === null ? null : parseISO(field.value)}
        errorMessage={fieldState.error?.message}
        onChange={(date) => field.onChange(toCalendarDate(date))}
      />
      {field.value !== null && (
        <Button
          variant="text"
          label="Clear birth date"
          style={styles.clearButton}
          onPress={() => field.onChange(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  clearButton: { alignSelf: "flex-start" },
});
