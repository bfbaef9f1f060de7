import { useState, type ReactNode, type Ref } from "react";
import { TextInput, View, type TextInputProps } from "react-native";
import { paletteStyles, usePalette } from "@/theme/palette";
import { corner, measure, space, typeStyle } from "@/theme/scales";
import { Icon, type Glyph } from "./Icon";

export interface TextBoxProps extends TextInputProps {
  ref?: Ref<TextInput>;
  label: string;
  icon?: Glyph;
  trailing?: ReactNode;
  invalid?: boolean;
}

/** The bare input: tinted on focus, and on error. */
export function TextBox({
  label,
  icon,
  trailing,
  invalid,
  style,
  onFocus,
  onBlur,
  ...input
}: TextBoxProps): ReactNode {
  const styles = useBoxStyles();
  const palette = usePalette();
  const [isFocused, setFocused] = useState(false);
  return (
    <View
      style={[
        styles.box,
        icon && styles.withIcon,
        isFocused && styles.focused,
        invalid && styles.invalid,
        invalid && isFocused && styles.invalidFocused,
      ]}
    >
      {icon && <Icon name={icon} />}
      <TextInput
        {...input}
        aria-label={label}
        aria-invalid={invalid}
        placeholderTextColor={palette.quiet}
        cursorColor={palette.primary}
        style={[styles.input, input.multiline && styles.multiline, style]}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
      />
      {trailing}
    </View>
  );
}

export const useBoxStyles = paletteStyles((palette) => ({
  box: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: measure.control,
    borderWidth: 1,
    borderRadius: corner.control,
    borderColor: palette.inputEdge,
    backgroundColor: palette.card,
  },
  withIcon: { paddingLeft: 14 },
  focused: {
    borderColor: palette.primary,
    backgroundColor: palette.infoTint,
    boxShadow: `0 0 0 1px ${palette.primary}`,
  },
  invalid: { borderColor: palette.danger, backgroundColor: palette.dangerTint },
  invalidFocused: { boxShadow: `0 0 0 1px ${palette.danger}` },
  input: {
    ...typeStyle(16, "regular"),
    flex: 1,
    minWidth: 0,
    alignSelf: "stretch",
    padding: space.md,
    color: palette.text,
  },
  multiline: { minHeight: 70, textAlignVertical: "top" },
}));
