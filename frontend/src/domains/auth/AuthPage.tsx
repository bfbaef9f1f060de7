import { router, useLocalSearchParams, type Href } from "expo-router";
import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { GlyphButton } from "@/components/ActionButton";
import { Column } from "@/components/Box";
import { ConnectionStrip } from "@/components/ConnectionStrip";
import { Frame, ScrollBody } from "@/components/Frame";
import { Panel } from "@/components/Panel";
import { TopBar } from "@/components/TopBar";
import { useKeyboardShown } from "@/hooks/useKeyboardShown";
import { measure, space } from "@/theme/scales";

interface AuthPageProps extends PropsWithChildren {
  title: string;
  /** Shows a header with a back arrow. */
  onBack?(): void;
  /** The picture above the form. It gives its room to the keyboard, so that the button stays in view. */
  emblem: ReactNode;
  introduction?: ReactNode;
  below?: ReactNode;
}

export function AuthPage({
  title,
  onBack,
  emblem,
  introduction,
  below,
  children,
}: AuthPageProps): ReactNode {
  const { top } = useSafeAreaInsets();
  const isTyping = useKeyboardShown();
  return (
    <Frame title={title}>
      {onBack ? (
        <TopBar
          title={title}
          leading={
            <GlyphButton label="Back" icon="arrow-back" ink="text" size={24} onPress={onBack} />
          }
        />
      ) : (
        <View style={{ height: top }} />
      )}
      <ConnectionStrip consequence="You need a connection to go on." />
      <ScrollBody contentContainerStyle={styles.body}>
        <View style={styles.spaceAbove} />
        <Column gap="md" style={styles.top}>
          {!isTyping && emblem}
          {introduction}
        </Column>
        <Panel innerStyle={styles.form}>{children}</Panel>
        {below}
        <View style={styles.spaceBelow} />
      </ScrollBody>
    </Frame>
  );
}

/** The address of another step of signing in. It carries along the link that the user first opened. */
export function useStepAddress(pathname: "/sign-in" | "/verify" | "/forgot-password"): Href {
  const { next } = useLocalSearchParams<{ next?: string }>();
  return { pathname, params: next ? { next } : {} };
}

export function useBackToSignIn(): () => void {
  const address = useStepAddress("/sign-in");
  return () => router.dismissTo(address);
}

const styles = StyleSheet.create({
  body: { flexGrow: 1, maxWidth: measure.form, paddingHorizontal: 20, paddingTop: 0, gap: 20 },
  spaceAbove: { flexGrow: 1 },
  spaceBelow: { flexGrow: 4 },
  top: { alignItems: "center" },
  form: { paddingHorizontal: 20, paddingVertical: 20, gap: space.lg },
});
