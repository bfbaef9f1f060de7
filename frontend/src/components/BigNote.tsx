import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { space } from "@/theme/scales";
import { ActionButton } from "./ActionButton";
import { Column } from "./Box";
import { Icon, type Glyph } from "./Icon";
import { Words } from "./Words";

export interface BigNoteProps {
  icon: Glyph;
  title: string;
  text?: string;
  step?: { label: string; onPress(): void };
}

/** What stands in for content that is not there: why not, and the next step if there is one. */
export function BigNote({ icon, title, text, step }: BigNoteProps): ReactNode {
  return (
    <Column gap="md" style={styles.note}>
      <Icon name={icon} size={64} />
      <Words role="status" size={20} weight="semibold" align="center">
        {title}
      </Words>
      {text && (
        <Words size={16} ink="quiet" align="center">
          {text}
        </Words>
      )}
      {step && (
        <Column style={styles.step}>
          <ActionButton look="outlined" {...step} />
        </Column>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  note: { alignItems: "center", paddingVertical: space.huge, paddingHorizontal: space.sm },
  step: { marginTop: space.sm, minWidth: 180, maxWidth: "100%" },
});
