import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Column, Row } from "@/components/Box";
import { IconDisc } from "@/components/Icon";
import { Tappable } from "@/components/Tappable";
import { TextBox, type TextBoxProps } from "@/components/TextBox";
import { feel } from "@/platform/feel";
import { corner, typeStyle } from "@/theme/scales";
import { cartonsIn } from "./draft";

interface CartonStepperProps extends Pick<
  TextBoxProps,
  "ref" | "label" | "invalid" | "autoFocus" | "onSubmitEditing"
> {
  quantity: string;
  most?: number;
  onChange(quantity: string): void;
}

export function CartonStepper({
  quantity,
  most = Infinity,
  onChange,
  ...box
}: CartonStepperProps): ReactNode {
  const cartons = cartonsIn(quantity);
  function step(change: number): void {
    feel("step");
    onChange(String(Math.max(1, Math.min(cartons + change, most))));
  }
  return (
    <Row>
      <Tappable
        aria-label="One fewer"
        disabled={cartons <= 1}
        onPress={() => step(-1)}
        style={styles.step}
      >
        <IconDisc name="remove" size={50} />
      </Tappable>
      <Column fill>
        <TextBox
          {...box}
          value={quantity}
          onChangeText={onChange}
          placeholder="0"
          inputMode="numeric"
          enterKeyHint="done"
          autoComplete="off"
          selectTextOnFocus
          maxFontSizeMultiplier={1.2}
          style={styles.input}
        />
      </Column>
      <Tappable
        aria-label="One more"
        disabled={cartons >= most}
        onPress={() => step(1)}
        style={styles.step}
      >
        <IconDisc name="add" size={50} />
      </Tappable>
    </Row>
  );
}

const styles = StyleSheet.create({
  step: { borderRadius: corner.pill },
  input: { ...typeStyle(24, "bold", 1.2), textAlign: "center", paddingHorizontal: 0 },
});
