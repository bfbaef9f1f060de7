import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Snackbar } from "react-native-paper";
import { Words } from "@/components/Words";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useToastMessage } from "@/store/toast";
import { corner, measure } from "@/theme/scales";

const hide = (): void => useToastMessage.setState({ isShown: false });

export function ToastHost(): ReactNode {
  const { message, isShown } = useToastMessage();
  useAnnouncement(isShown && message);
  return (
    <View role="status" style={styles.aboveFooter}>
      <Snackbar
        key={message}
        visible={isShown}
        duration={4_000}
        onDismiss={hide}
        elevation={0}
        style={styles.toast}
      >
        <Words weight="medium" ink="page">
          {message}
        </Words>
      </Snackbar>
    </View>
  );
}

const styles = StyleSheet.create({
  aboveFooter: {
    position: "absolute",
    bottom: 76,
    width: "96%",
    maxWidth: measure.form,
    alignSelf: "center",
    pointerEvents: "none",
  },
  toast: { borderRadius: corner.well },
});
