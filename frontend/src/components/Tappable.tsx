import type { ReactNode } from "react";
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import { useMotion } from "@/hooks/useMotion";
import { pressOnSpace } from "@/platform/keyboard";

interface TappableProps extends Omit<PressableProps, "style" | "onPress"> {
  style?: StyleProp<ViewStyle>;
  onPress(): void;
}

/** Anything that can be pressed, and shows that it was. */
export function Tappable({
  style,
  role = "button",
  onPress,
  ...pressable
}: TappableProps): ReactNode {
  const mayMove = useMotion();
  return (
    <Pressable
      {...pressable}
      {...(role !== "button" && pressOnSpace(onPress))}
      role={role}
      onPress={() => onPress()}
      style={({ pressed }) => [
        style,
        pressable.disabled && styles.disabled,
        pressed && styles.pressed,
        pressed && mayMove && styles.shrunk,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  disabled: { opacity: 0.45 },
  pressed: { opacity: 0.7 },
  shrunk: { transform: [{ scale: 0.98 }] },
});
