import type { ReactNode } from "react";
import { View } from "react-native";
import { paletteStyles, type Ink } from "@/theme/palette";
import { space } from "@/theme/scales";
import { Tappable } from "./Tappable";
import { Words } from "./Words";

export interface ColumnSpec<Item> {
  title: string;
  /** Its share of the width. */
  flex: number;
  numeric?: boolean;
  strong?: boolean;
  text(item: Item): string;
  caption?(item: Item): string;
  ink?(item: Item): Ink | undefined;
  /** Drawn in place of the text, which screen readers still get. */
  draw?(item: Item): ReactNode;
}

export function TableHead<Item>({ columns }: { columns: ColumnSpec<Item>[] }): ReactNode {
  return (
    <View aria-hidden style={useStyles().row}>
      {columns.map(({ title, flex, numeric }) => (
        <Words
          key={title}
          size={12}
          weight="semibold"
          ink="quiet"
          align={numeric ? "right" : undefined}
          style={{ flex }}
        >
          {title}
        </Words>
      ))}
    </View>
  );
}

interface TableLineProps<Item> {
  columns: ColumnSpec<Item>[];
  item: Item;
  selected: boolean;
  onPress(): void;
}

export function TableLine<Item>({
  columns,
  item,
  selected,
  onPress,
}: TableLineProps<Item>): ReactNode {
  const styles = useStyles();
  const cells = columns.map((column) => ({
    column,
    text: column.text(item),
    caption: column.caption?.(item),
  }));
  return (
    <Tappable
      aria-label={cells
        .map(({ column, text, caption = "" }) => `${column.title} ${text} ${caption}`.trim())
        .join(", ")}
      aria-current={selected}
      onPress={onPress}
      style={[styles.row, styles.line, selected && styles.selected]}
    >
      {cells.map(({ column: { title, flex, numeric, strong, ink, draw }, text, caption }) => (
        <View key={title} style={{ flex, alignItems: numeric ? "flex-end" : "flex-start" }}>
          {draw?.(item) ?? (
            <Words weight={strong ? "semibold" : "regular"} ink={ink?.(item)} tabular={numeric}>
              {text}
            </Words>
          )}
          {Boolean(caption) && (
            <Words size={12} ink="quiet">
              {caption}
            </Words>
          )}
        </View>
      ))}
    </Tappable>
  );
}

const useStyles = paletteStyles((palette) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: 10,
  },
  line: { minHeight: 58, outlineOffset: -2 },
  selected: { backgroundColor: palette.infoTint },
}));
