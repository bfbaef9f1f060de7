import { Children, Fragment, type PropsWithChildren, type ReactNode } from "react";
import { View, type StyleProp, type ViewStyle } from "react-native";
import { Card, Divider } from "react-native-paper";
import { paletteStyles } from "@/theme/palette";
import { corner, space } from "@/theme/scales";
import { Tappable } from "./Tappable";

interface PanelProps extends PropsWithChildren {
  style?: StyleProp<ViewStyle>;
  innerStyle?: StyleProp<ViewStyle>;
  onPress?(): void;
}

export function Panel({ children, style, innerStyle, onPress }: PanelProps): ReactNode {
  const styles = useStyles();
  const card = (
    <Card mode="contained" style={[styles.card, style]}>
      <View style={[styles.inner, innerStyle]}>{children}</View>
    </Card>
  );
  return onPress ? (
    <Tappable onPress={onPress} style={styles.rounded}>
      {card}
    </Tappable>
  ) : (
    card
  );
}

/** Rows with a hairline between each two. */
export function Divided({ children }: PropsWithChildren): ReactNode {
  return Children.toArray(children).map((child, index) => (
    <Fragment key={(child as { key?: string }).key ?? index}>
      {index > 0 && <Divider bold />}
      {child}
    </Fragment>
  ));
}

export function RowsPanel({ children }: PropsWithChildren): ReactNode {
  return (
    <Panel innerStyle={useStyles().rows}>
      <Divided>{children}</Divided>
    </Panel>
  );
}

const useStyles = paletteStyles((palette) => ({
  card: {
    backgroundColor: palette.card,
    borderColor: palette.hairline,
    borderWidth: 1,
    borderRadius: corner.card,
    boxShadow: `0 1px 4px ${palette.shadow}`,
  },
  rounded: { borderRadius: corner.card },
  inner: { paddingHorizontal: space.lg, paddingVertical: 14, gap: space.md },
  rows: { paddingVertical: space.xs, gap: 0 },
}));
