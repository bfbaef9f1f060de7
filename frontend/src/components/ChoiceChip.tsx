import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";
import { Chip } from "react-native-paper";
import { feel } from "@/platform/feel";
import { paletteStyles } from "@/theme/palette";
import { corner, measure, space, typeStyle } from "@/theme/scales";
import { Icon, type Glyph } from "./Icon";
import { Tappable } from "./Tappable";

interface ChoiceChipProps {
  label: string;
  fullName?: string;
  icon?: Glyph;
  selected?: boolean;
  /** A radio is one of several, a checkbox turns on and off, and a button opens or fills something. */
  role?: "radio" | "checkbox" | "button";
  onPress(): void;
}

/** Paper draws the chip. The wrapper makes it large enough for a thumb, and tells browsers its state. */
export function ChoiceChip({
  label,
  fullName,
  icon,
  selected = false,
  role = "radio",
  onPress,
}: ChoiceChipProps): ReactNode {
  const styles = useStyles();
  return (
    <Tappable
      role={role}
      aria-label={fullName ?? label}
      aria-checked={role === "button" ? undefined : selected}
      style={styles.target}
      onPress={() => {
        feel("step");
        onPress();
      }}
    >
      <View aria-hidden style={styles.inert}>
        <Chip
          accessibilityRole="none"
          icon={
            icon && (() => <Icon name={icon} size={16} ink={selected ? "onPrimary" : "text"} />)
          }
          style={[styles.chip, icon && styles.withIcon, selected && styles.selectedChip]}
          textStyle={[styles.label, icon && styles.afterIcon, selected && styles.selectedLabel]}
        >
          {label}
        </Chip>
      </View>
      {/* On top, since a chip without a handler of its own swallows clicks in a browser. */}
      <View style={styles.cover} />
    </Tappable>
  );
}

export function ChipRow({ label, children }: PropsWithChildren<{ label: string }>): ReactNode {
  return (
    <View role="group" aria-label={label} style={useStyles().row}>
      {children}
    </View>
  );
}

const useStyles = paletteStyles((palette) => ({
  row: { flexDirection: "row", flexWrap: "wrap", flexShrink: 1, columnGap: 5 },
  target: {
    minHeight: measure.touch,
    minWidth: measure.touch,
    maxWidth: "100%",
    paddingVertical: space.xs,
    borderRadius: corner.pill,
  },
  inert: { pointerEvents: "none" },
  cover: { position: "absolute", inset: 0 },
  chip: { borderRadius: corner.pill, backgroundColor: palette.hairline },
  withIcon: { paddingLeft: space.xs },
  selectedChip: { backgroundColor: palette.primary },
  label: {
    ...typeStyle(14, "medium"),
    color: palette.text,
    flexGrow: 1,
    flexShrink: 1,
    textAlign: "center",
    marginVertical: space.sm,
    marginLeft: 11,
    marginRight: 11,
  },
  afterIcon: { marginLeft: 6 },
  selectedLabel: { color: palette.onPrimary },
}));
