import type { ReactNode } from "react";
import { ActivityIndicator } from "react-native";
import { paletteStyles, usePalette, type Ink } from "@/theme/palette";
import { corner, measure, space } from "@/theme/scales";
import { Icon, type Glyph } from "./Icon";
import { Tappable } from "./Tappable";
import { Words } from "./Words";

export interface ActionButtonProps {
  label: string;
  /** For screen readers, where the label alone does not say what it acts on. */
  fullName?: string;
  icon?: Glyph;
  look?: "filled" | "outlined" | "link";
  danger?: boolean;
  busy?: boolean;
  disabled?: boolean;
  /** Shares a row's width with its neighbours. */
  grow?: boolean;
  onPress(): void;
}

export function ActionButton(props: ActionButtonProps): ReactNode {
  const { label, fullName, icon, look = "filled", danger, busy, disabled, grow, onPress } = props;
  const styles = useStyles();
  const palette = usePalette();
  const accent = danger ? "danger" : "primary";
  const ink: Ink = look === "filled" ? "onPrimary" : accent;
  return (
    <Tappable
      aria-label={fullName ?? label}
      aria-busy={busy}
      disabled={disabled}
      onPress={onPress}
      style={[
        styles.button,
        look !== "link" && [styles.boxed, { borderColor: palette[accent] }],
        look === "filled" && { backgroundColor: palette[accent] },
        grow && styles.grow,
      ]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={palette[ink]} />
      ) : (
        icon && <Icon name={icon} ink={ink} />
      )}
      <Words size={look === "link" ? 14 : 16} weight="semibold" ink={ink} align="center">
        {label}
      </Words>
    </Tappable>
  );
}

interface GlyphButtonProps extends Pick<
  ActionButtonProps,
  "label" | "busy" | "disabled" | "onPress"
> {
  icon: Glyph;
  ink?: Ink;
  size?: number;
}

export function GlyphButton({
  label,
  icon,
  ink = "primary",
  size = 22,
  busy,
  ...tappable
}: GlyphButtonProps): ReactNode {
  const color = usePalette()[ink];
  return (
    <Tappable {...tappable} aria-label={label} aria-busy={busy} style={useStyles().glyph}>
      {busy ? (
        <ActivityIndicator aria-hidden color={color} />
      ) : (
        <Icon name={icon} ink={ink} size={size} />
      )}
    </Tappable>
  );
}

const useStyles = paletteStyles((palette) => ({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.sm,
    minHeight: measure.touch,
    minWidth: measure.touch,
    maxWidth: "100%",
    borderRadius: corner.control,
  },
  boxed: {
    minHeight: measure.control,
    borderWidth: 1,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    backgroundColor: palette.card,
  },
  grow: { flexGrow: 1, minWidth: "40%" },
  glyph: {
    width: measure.touch,
    height: measure.touch,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: corner.pill,
  },
}));
