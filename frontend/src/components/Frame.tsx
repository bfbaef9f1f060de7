import { useFocusEffect, useIsFocused } from "expo-router";
import {
  createContext,
  useCallback,
  useContext,
  type PropsWithChildren,
  type ReactNode,
} from "react";
import { KeyboardAvoidingView, ScrollView, View, type ScrollViewProps } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useFocusedFieldInView } from "@/hooks/useFocusedFieldInView";
import { keyboardScrolling } from "@/platform/keyboard";
import { screenBehind, setWindowTitle } from "@/platform/window";
import { paletteStyles } from "@/theme/palette";
import { measure, space } from "@/theme/scales";

/** Set around a detail that is open beside its list. It closes the detail. */
export const PaneContext = createContext<(() => void) | null>(null);

/** What every screen stands in. It names the window, and keeps clear of notches and of the keyboard. */
export function Frame({ title, children }: PropsWithChildren<{ title: string }>): ReactNode {
  const { left, right } = useSafeAreaInsets();
  const isPane = useContext(PaneContext) !== null;
  useFocusEffect(useCallback(() => void (isPane || setWindowTitle(title)), [isPane, title]));
  return (
    <KeyboardAvoidingView
      behavior="padding"
      role={isPane ? "complementary" : "main"}
      aria-label={isPane ? title : undefined}
      style={[
        useStyles().frame,
        { paddingLeft: left, paddingRight: right },
        !useIsFocused() && screenBehind.style,
      ]}
    >
      {children}
    </KeyboardAvoidingView>
  );
}

export function ScrollBody({
  contentContainerStyle,
  ...scroll
}: Pick<ScrollViewProps, "children" | "refreshControl" | "contentContainerStyle">): ReactNode {
  const paddingBottom = useSafeAreaInsets().bottom + space.xl;
  return (
    <ScrollView
      {...scroll}
      {...useFocusedFieldInView()}
      {...keyboardScrolling}
      contentContainerStyle={[useStyles().body, { paddingBottom }, contentContainerStyle]}
    />
  );
}

/** Holds a screen's main action, and any word of its failure, above the keyboard and the home bar. */
export function Footer({ above, children }: PropsWithChildren<{ above?: ReactNode }>): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.footer}>
      <View
        style={[
          styles.body,
          { paddingTop: space.md, paddingBottom: Math.max(useSafeAreaInsets().bottom, space.md) },
        ]}
      >
        {above}
        <View style={styles.actions}>{children}</View>
      </View>
    </View>
  );
}

const useStyles = paletteStyles((palette) => ({
  frame: { flex: 1, backgroundColor: palette.page },
  body: {
    width: "100%",
    maxWidth: measure.reading,
    alignSelf: "center",
    padding: space.lg,
    gap: space.md,
  },
  footer: { borderTopWidth: 1, borderColor: palette.hairline, backgroundColor: palette.card },
  actions: { flexDirection: "row", flexWrap: "wrap", gap: space.md },
}));
