import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { ChipSelect } from "@/components/ChipSelect";
import { IconButton } from "@/components/IconButton";
import { Text } from "@/components/Text";
import { formatDate } from "@/domain/formatting";

type MonthFieldsProps = {
  /** "yyyy-MM" */
  value: string | null;
  onChange: (month: string) => void;
};

/** Neither platform's date picker has a month mode. */
export function MonthFields({ value, onChange }: MonthFieldsProps): ReactNode {
  const currentYear = new Date().getFullYear();
  const [year, setYear] = useState(
    value ? Number(value.slice(0, 4)) : currentYear,
  );
  const monthOptions = Array.from({ length: 12 }, (_, index) => {
    const id = `${year}-${String(index + 1).padStart(2, "0")}`;
    return { id, name: formatDate(id, "shortMonth") };
  });

  function changeYear(nextYear: number): void {
    setYear(nextYear);
    if (value) onChange(`${nextYear}${value.slice(4)}`);
  }

  return (
    <>
      <View style={styles.yearRow}>
        <IconButton
          variant="plain"
          icon="chevron-left"
          label="Previous year"
          onPress={() => changeYear(year - 1)}
        />
        <Text variant="heading" aria-live="polite">
          {year}
        </Text>
        <IconButton
          variant="plain"
          icon="chevron-right"
          label="Next year"
          isDisabled={year >= currentYear}
          onPress={() => changeYear(year + 1)}
        />
      </View>
      <ChipSelect options={monthOptions} value={value} onChange={onChange} />
    </>
  );
}

const styles = StyleSheet.create({
  yearRow: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
  },
});
