import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Column } from "@/components/Box";
import { useIsWide } from "@/hooks/useIsWide";
import { useSignIn } from "@/store/session";
import { ScreenStack } from "./gates";
import { SideMenu } from "./SideMenu";
import { SignedInData } from "./SignedInData";
import { ToastHost } from "./ToastHost";

export function ShellLayout(): ReactNode {
  const signIn = useSignIn((state) => state.signIn);
  const isWide = useIsWide();
  return (
    signIn && (
      <SignedInData signIn={signIn}>
        <View style={styles.shell}>
          {isWide && <SideMenu />}
          <Column fill>
            <ScreenStack />
            <ToastHost />
          </Column>
        </View>
      </SignedInData>
    )
  );
}

const styles = StyleSheet.create({ shell: { flex: 1, flexDirection: "row" } });
