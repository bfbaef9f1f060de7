import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { space } from "@/theme/scales";
import { RowsPanel } from "./Panel";
import { Words } from "./Words";

/** Labels beside their values. One without a value is left out. */
export function FactsPanel({
  facts,
}: {
  facts: Record<string, string | false | null | undefined>;
}): ReactNode {
  return (
    <RowsPanel>
      {Object.entries(facts)
        .filter(([, value]) => value)
        .map(([label, value]) => (
          <View key={label} accessible style={styles.fact}>
            <Words ink="quiet" style={styles.label}>
              {label}
            </Words>
            <Words selectable weight="medium" style={styles.value}>
              {value}
            </Words>
          </View>
        ))}
    </RowsPanel>
  );
}

const styles = StyleSheet.create({
  fact: { flexDirection: "row", flexWrap: "wrap", columnGap: space.md, paddingVertical: 10 },
  label: { minWidth: 96 },
  value: { flexGrow: 1, flexBasis: "55%" },
});
