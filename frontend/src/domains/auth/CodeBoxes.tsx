import { CODE_RULES } from "@lotbay/contract";
import { useState, type ReactNode } from "react";
import { useController, type Control } from "react-hook-form";
import { Platform, StyleSheet, TextInput, View } from "react-native";
import { Column, Row } from "@/components/Box";
import { FieldMessage } from "@/components/Field";
import { useBoxStyles } from "@/components/TextBox";
import { Words } from "@/components/Words";

/** One real input, so that paste, autofill and screen readers work, drawn as a box for each digit. */
export function CodeBoxes({
  control,
  onComplete,
}: {
  control: Control<{ code: string }>;
  onComplete(): void;
}): ReactNode {
  const box = useBoxStyles();
  const {
    field: { ref, value: code, onChange },
    fieldState,
  } = useController({ control, name: "code" });
  const [isFocused, setFocused] = useState(false);
  const cursorAt = isFocused ? Math.min(code.length, CODE_RULES.digits - 1) : undefined;

  function change(text: string): void {
    const digits = text.replace(/\D/g, "");
    // A whole code pasted after some typed digits takes their place.
    const isPasted = digits.length === code.length + CODE_RULES.digits;
    const next = isPasted ? digits.slice(code.length) : digits.slice(0, CODE_RULES.digits);
    onChange(next);
    if (next.length === CODE_RULES.digits && next !== code) onComplete();
  }

  return (
    <Column gap="xs">
      <View>
        <Row gap="sm" aria-hidden>
          {Array.from({ length: CODE_RULES.digits }, (_, index) => (
            <View
              key={index}
              style={[
                box.box,
                styles.digit,
                fieldState.invalid && box.invalid,
                index === cursorAt && box.focused,
              ]}
            >
              <Words size={24} weight="bold" maxFontSizeMultiplier={1.4}>
                {code[index]}
              </Words>
            </View>
          ))}
        </Row>
        <TextInput
          ref={ref}
          aria-label={`${CODE_RULES.digits}-digit code`}
          value={code}
          onChangeText={change}
          onSubmitEditing={onComplete}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          inputMode="numeric"
          autoComplete={Platform.OS === "android" ? "email-otp" : "one-time-code"}
          autoFocus
          cursorColor="transparent"
          style={styles.input}
        />
      </View>
      <FieldMessage message={fieldState.error?.message} />
    </Column>
  );
}

const styles = StyleSheet.create({
  digit: { flex: 1, minHeight: 58, justifyContent: "center" },
  // Not quite invisible, since iOS sends no touches to a view that is.
  input: {
    position: "absolute",
    inset: 0,
    width: "100%",
    opacity: 0.02,
    color: "transparent",
    fontSize: 16,
  },
});
