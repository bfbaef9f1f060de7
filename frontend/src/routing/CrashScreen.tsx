import type { ErrorBoundaryProps } from "expo-router";
import type { ReactNode } from "react";
import { ScrollView } from "react-native";
import { BigNote } from "@/components/BigNote";
import { CACHE_KEY, useSignIn } from "@/store/session";
import { paletteStyles } from "@/theme/palette";
import { space } from "@/theme/scales";

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const styles = useStyles();

  // If saved data caused the crash, it would only do so again.
  async function recover(): Promise<void> {
    await useSignIn.getState().signIn?.locker.data.removeItem(CACHE_KEY);
    await retry();
  }

  return (
    <ScrollView role="main" style={styles.page} contentContainerStyle={styles.centred}>
      <BigNote
        icon="construct-outline"
        title="Something went wrong."
        text="Your stock and requests are safe at the warehouse."
        step={{ label: "Start again", onPress: recover }}
      />
    </ScrollView>
  );
}

const useStyles = paletteStyles((palette) => ({
  page: { backgroundColor: palette.page },
  centred: { flexGrow: 1, justifyContent: "center", padding: space.lg },
}));
