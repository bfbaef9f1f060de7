import type { Charts } from "@lotbay/contract";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Rect } from "react-native-svg";
import { ActionButton } from "@/components/ActionButton";
import { Column, Row } from "@/components/Box";
import { Panel } from "@/components/Panel";
import { Words } from "@/components/Words";
import { showCount, showMonth } from "@/services/wording";
import { usePalette } from "@/theme/palette";
import { space } from "@/theme/scales";

const BAR = { width: 16, gap: 3, height: 96 };

type Month = Charts["months"][number];

const flowWords = ({ received, dispatched }: Month): string =>
  `in ${showCount(received)}, out ${showCount(dispatched)}`;

export function MonthBars({ months }: Pick<Charts, "months">): ReactNode {
  const palette = usePalette();
  const [showsFigures, setShowsFigures] = useState(false);
  const series = [
    { label: "In", key: "received", colour: palette.primary },
    { label: "Out", key: "dispatched", colour: palette.inputEdge },
  ] as const;
  const most = Math.max(1, ...months.flatMap(({ received, dispatched }) => [received, dispatched]));

  const bars = (month: Month): ReactNode =>
    series.map(({ key, colour }, index) => {
      const height = Math.max(1, (month[key] / most) * BAR.height);
      return (
        <Rect
          key={key}
          x={index * (BAR.width + BAR.gap)}
          y={BAR.height - height}
          width={BAR.width}
          height={height + 4}
          rx={4}
          fill={colour}
        />
      );
    });

  return (
    <Panel innerStyle={styles.card}>
      <Row spread wrap gap="xs">
        <Words role="heading" aria-level={2} weight="semibold">
          Cartons by month
        </Words>
        <Row gap="sm" aria-hidden>
          {series.map(({ label, colour }) => (
            <Row key={label} gap="xs">
              <View style={[styles.swatch, { backgroundColor: colour }]} />
              <Words size={12} ink="quiet">
                {label}
              </Words>
            </Row>
          ))}
        </Row>
      </Row>
      <Row
        accessible
        role="img"
        aria-label={months
          .map((month) => `${showMonth(month.month)}: ${flowWords(month)}`)
          .join("; ")}
        gap="xs"
      >
        {months.map((month) => (
          <Column key={month.month} fill gap="xs" style={styles.month}>
            <Svg width={2 * BAR.width + BAR.gap} height={BAR.height}>
              {bars(month)}
            </Svg>
            <Words size={12} ink="quiet" maxFontSizeMultiplier={1.3}>
              {showMonth(month.month)}
            </Words>
          </Column>
        ))}
      </Row>
      {showsFigures &&
        months.map((month) => (
          <Row key={month.month} accessible spread wrap gap="xs">
            <Words weight="medium">{showMonth(month.month)}</Words>
            <Words ink="quiet" tabular>
              {flowWords(month)}
            </Words>
          </Row>
        ))}
      <View style={styles.toggle}>
        <ActionButton
          look="link"
          label={showsFigures ? "Hide figures" : "Show figures"}
          onPress={() => setShowsFigures(!showsFigures)}
        />
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: 2 },
  swatch: { width: 9, height: 9, borderRadius: 2 },
  month: { alignItems: "center" },
  toggle: { marginTop: -space.md },
});
