import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Field } from "@/components/Field";
import { Touchable } from "@/components/Touchable";
import { CATEGORY_COLORS } from "@/domain/settings/categories";

import { ColorSwatch } from "./ColorSwatch";

type ColorSelectProps = { value: string; onChange: (value: string) => void };

export function ColorSelect({ value, onChange }: ColorSelectProps): ReactNode {
  return (
    <Field label="Colour">
      <View role="radiogroup" aria-label="Colour" style={styles.grid}>
        {CATEGORY_COLORS.map((color) => (
          <Touchable
            key={color.value}
            role="radio"
            aria-label={color.name}
            aria-checked={color.value === value}
            style={styles.cell}
            onPress={() => onChange(color.value)}
          >
            <ColorSwatch
              color={color.value}
              isSelected={color.value === value}
            />
          </Touchable>
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap" },
  cell: { width: "20%", alignItems: "center", justifyContent: "center" },
});
