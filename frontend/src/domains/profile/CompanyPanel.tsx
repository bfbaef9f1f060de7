import type { Account } from "@lotbay/contract";
import { openURL } from "expo-linking";
import type { ReactNode } from "react";
import { GlyphButton } from "@/components/ActionButton";
import { Column, Row } from "@/components/Box";
import { GradientTile } from "@/components/GradientTile";
import { Icon } from "@/components/Icon";
import { Panel } from "@/components/Panel";
import { Words } from "@/components/Words";
import { toast } from "@/store/toast";
import { paletteStyles } from "@/theme/palette";
import { corner, space } from "@/theme/scales";

function initialsOf(name: string): string {
  return name
    .split(/[\s&]+/)
    .slice(0, 2)
    .map(([letter]) => letter)
    .join("")
    .toUpperCase();
}

/** A device with no phone or mail app at least shows the number or address. */
function reach(url: string, shown: string): void {
  openURL(url).catch(() => toast(`Reach the warehouse at ${shown}`));
}

export function CompanyPanel({ account }: { account: Account }): ReactNode {
  const { companyName, email, warehouseName, warehouseEmail, warehousePhone } = account;
  const styles = useStyles();
  return (
    <Panel>
      <Row>
        <GradientTile gradient="dusk" size={52} content={{ initials: initialsOf(companyName) }} />
        <Column fill>
          <Words size={16} weight="semibold">
            {companyName}
          </Words>
          <Words size={12} ink="quiet">
            {email}
          </Words>
        </Column>
      </Row>
      <Row wrap gap="xs" style={styles.warehouse}>
        <Row style={styles.name}>
          <Icon name="business-outline" ink="text" />
          <Column fill>
            <Words size={12} ink="quiet">
              Warehouse
            </Words>
            <Words weight="medium">{warehouseName}</Words>
          </Column>
        </Row>
        <Row gap="xs">
          {warehousePhone && (
            <GlyphButton
              label="Call the warehouse"
              icon="call-outline"
              onPress={() => reach(`tel:${warehousePhone.replace(/[^\d+]/g, "")}`, warehousePhone)}
            />
          )}
          <GlyphButton
            label="Mail the warehouse"
            icon="mail-outline"
            onPress={() => reach(`mailto:${warehouseEmail}`, warehouseEmail)}
          />
        </Row>
      </Row>
    </Panel>
  );
}

const useStyles = paletteStyles((palette) => ({
  warehouse: {
    backgroundColor: palette.well,
    borderRadius: corner.well,
    padding: space.sm,
    paddingLeft: space.md,
  },
  name: { flexGrow: 1, flexShrink: 1, flexBasis: "60%" },
}));
