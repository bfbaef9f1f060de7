import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { corner, measure, space } from "@/theme/scales";
import { Column } from "./Box";
import { Icon, type Glyph } from "./Icon";
import { Tappable } from "./Tappable";
import { Words } from "./Words";

const MARKS: Record<"checkbox" | "radio", [off: Glyph, on: Glyph]> = {
  checkbox: ["square-outline", "checkbox"],
  radio: ["radio-button-off", "radio-button-on"],
};

interface TickRowProps {
  role: keyof typeof MARKS;
  label: string;
  caption?: string;
  checked: boolean;
  disabled?: boolean;
  onPress(): void;
}

export function TickRow({ label, caption, checked, ...tappable }: TickRowProps): ReactNode {
  return (
    <Tappable {...tappable} aria-checked={checked} style={styles.row}>
      <Icon
        name={MARKS[tappable.role][checked ? 1 : 0]}
        size={24}
        ink={checked ? "primary" : "quiet"}
      />
      <Column fill>
        <Words weight={caption ? "semibold" : "regular"}>{label}</Words>
        {caption && (
          <Words size={12} ink="quiet">
            {caption}
          </Words>
        )}
      </Column>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    minHeight: measure.touch,
    borderRadius: corner.control,
  },
});
