import { type PropsWithChildren, type ReactNode, useState } from "react";
import { Keyboard, ScrollView, StyleSheet } from "react-native";

import { BottomSheet } from "@/components/BottomSheet";
import { Button } from "@/components/Button";
import { Chip } from "@/components/Chip";
import { ChipMultiSelect } from "@/components/ChipSelect";
import { Text } from "@/components/Text";
import { SPACING } from "@/constants/theme";
import { describeDateRange } from "@/domain/dateRanges";
import type { IncidentFilter } from "@/domain/incidents/filter";
import {
  describeSelection,
  getListCriteria,
} from "@/domain/incidents/listCriteria";
import type { IncidentReferences } from "@/domain/incidents/references";

import { DateRangeFields } from "./DateRangeFields";

function ActiveFilterChip({
  label,
  onClear,
}: {
  label: string;
  onClear: () => void;
}): ReactNode {
  return (
    <Chip
      isSelected
      label={label}
      accessibilityLabel={`Clear filter: ${label}`}
      trailingIcon="close"
      onPress={onClear}
    />
  );
}

type FilterChipProps = PropsWithChildren<{
  label: string;
  selectionText: string | undefined;
  onClear: () => void;
}>;

/** `children` are the inputs of the sheet that the chip opens. */
function FilterChip({
  label,
  selectionText,
  onClear,
  children,
}: FilterChipProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);

  function handleOpen(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <>
      {selectionText ? (
        <ActiveFilterChip label={selectionText} onClear={onClear} />
      ) : (
        <Chip label={label} trailingIcon="menu-down" onPress={handleOpen} />
      )}
      {isOpen && (
        <BottomSheet
          title={label}
          footer={
            <Button label="Show incidents" onPress={() => setIsOpen(false)} />
          }
          onDismiss={() => setIsOpen(false)}
        >
          {children}
        </BottomSheet>
      )}
    </>
  );
}

type FilterBarProps = {
  filter: IncidentFilter;
  references: IncidentReferences;
  onChange: (changes: IncidentFilter) => void;
  onRecentlyDeletedPress: () => void;
};

export function FilterBar({
  filter,
  references,
  onChange,
  onRecentlyDeletedPress,
}: FilterBarProps): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={styles.chips}
    >
      <FilterChip
        label="Dates"
        selectionText={
          filter.dateRange && describeDateRange(filter.dateRange, new Date())
        }
        onClear={() =>
          onChange({ dateRange: undefined, excludesMonthPrecision: undefined })
        }
      >
        <DateRangeFields
          value={filter.dateRange}
          onChange={(dateRange) => onChange({ dateRange })}
        />
      </FilterChip>
      {filter.hasEvidence !== undefined && (
        <ActiveFilterChip
          label={filter.hasEvidence ? "With evidence" : "No evidence"}
          onClear={() => onChange({ hasEvidence: undefined })}
        />
      )}
      {getListCriteria(references).map((criterion) => {
        const { name, label, options } = criterion;
        return (
          <FilterChip
            key={name}
            label={label}
            selectionText={describeSelection(criterion, filter[name])}
            onClear={() => onChange({ [name]: undefined })}
          >
            {options.length === 0 ? (
              <Text color="textSecondary">
                Children and contacts you add in Family appear here.
              </Text>
            ) : (
              <ChipMultiSelect
                options={options}
                value={filter[name] ?? []}
                onChange={(ids) => onChange({ [name]: ids })}
              />
            )}
          </FilterChip>
        );
      })}
      <Chip
        label="Recently deleted"
        trailingIcon="chevron-right"
        onPress={onRecentlyDeletedPress}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0 },
  chips: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.xs,
  },
});
