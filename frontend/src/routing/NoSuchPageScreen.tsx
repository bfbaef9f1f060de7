import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { NothingHere } from "@/components/Awaiting";
import { Frame, ScrollBody } from "@/components/Frame";

export function NoSuchPageScreen(): ReactNode {
  return (
    <Frame title="Not found">
      <ScrollBody contentContainerStyle={styles.centred}>
        <NothingHere />
      </ScrollBody>
    </Frame>
  );
}

const styles = StyleSheet.create({ centred: { flexGrow: 1, justifyContent: "center" } });
