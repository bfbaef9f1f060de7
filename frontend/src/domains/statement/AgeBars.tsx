import type { Charts } from "@lotbay/contract";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import Svg, { Rect } from "react-native-svg";
import { Column, Row } from "@/components/Box";
import { Icon } from "@/components/Icon";
import { Panel } from "@/components/Panel";
import { Tappable } from "@/components/Tappable";
import { Words } from "@/components/Words";
import { showInventory } from "@/domains/inventory/showInventory";
import { counted, showCount } from "@/services/wording";
import { usePalette } from "@/theme/palette";
import { corner, measure, space } from "@/theme/scales";

const BAR_HEIGHT = 8;

export function AgeBars({ ages }: Pick<Charts, "ages">): ReactNode {
  const palette = usePalette();
  const most = Math.max(1, ...ages.map(({ cartons }) => cartons));
  return (
    <Panel innerStyle={styles.card}>
      <Row spread wrap gap="xs">
        <Words role="heading" aria-level={2} weight="semibold">
          Stock by age
        </Words>
        <Words size={12} ink="quiet">
          Cartons on hand now
        </Words>
      </Row>
      {ages.map(({ label, from, to, cartons, batchCount }) => (
        <Tappable
          key={label}
          style={styles.band}
          onPress={() => showInventory({ stock: "held", range: { from, to } })}
        >
          <Column fill gap="xs">
            <Row spread wrap gap="xs">
              <Words size={12} weight="medium">
                {label}
              </Words>
              <Words size={12} ink="quiet" tabular>
                {cartons > 0
                  ? `${showCount(cartons)} in ${counted(batchCount, "batch", "batches")}`
                  : "None"}
              </Words>
            </Row>
            <Svg aria-hidden width="100%" height={BAR_HEIGHT}>
              <Rect width="100%" height={BAR_HEIGHT} rx={4} fill={palette.well} />
              <Rect
                width={`${(100 * cartons) / most}%`}
                height={BAR_HEIGHT}
                rx={4}
                fill={from ? palette.primary : palette.warning}
              />
            </Svg>
          </Column>
          <Icon name="chevron-forward" size={18} />
        </Tappable>
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingBottom: space.sm },
  band: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    minHeight: measure.touch,
    paddingVertical: space.xs,
    borderRadius: corner.control,
  },
});
