import { registerRootComponent } from "expo";
import type { ReactNode } from "react";
import { StyleSheet, Switch, Text, View } from "react-native";
import { initialWindowMetrics } from "react-native-safe-area-context";
import { create } from "zustand";
import { LotbayApp } from "@/LotbayApp";
import { createLotbayApi } from "@/services/lotbayApi";
import palettes from "@/theme/palettes.json";
import { playSampleStory } from "../sample/story";
import { openFakeStage } from "./fakeStage";
import { linkTo } from "./link";

const SLOW_MS = 1_500;

const useSwitches = create(() => ({ latencyMs: 0, isOffline: false, code: "" }));
const stage = openFakeStage((code) => useSwitches.setState({ code }));
const staged = playSampleStory(stage).then(() => stage);
const api = createLotbayApi({ adapter: linkTo(staged, useSwitches.getState) });

function SwitchBar(): ReactNode {
  const { latencyMs, isOffline, code } = useSwitches();
  return (
    <View style={styles.bar}>
      <Text style={styles.label}>Slow</Text>
      <Switch
        aria-label="Slow"
        value={latencyMs > 0}
        onValueChange={(isSlow) => useSwitches.setState({ latencyMs: isSlow ? SLOW_MS : 0 })}
      />
      <Text style={styles.label}>Offline</Text>
      <Switch
        aria-label="Offline"
        value={isOffline}
        onValueChange={(value) => useSwitches.setState({ isOffline: value })}
      />
      <Text selectable style={styles.label}>
        {code && `Code ${code}`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  bar: {
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    padding: 8,
    paddingBottom: 8 + (initialWindowMetrics?.insets.bottom ?? 0),
    backgroundColor: palettes.dark.card,
  },
  label: { color: palettes.dark.text },
});

registerRootComponent(() => (
  <View style={styles.screen}>
    <View style={styles.screen}>
      <LotbayApp api={api} />
    </View>
    <SwitchBar />
  </View>
));
