import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { Ink, Tone } from "@/theme/palette";
import { corner, measure, space } from "@/theme/scales";
import { Row } from "./Box";
import { Icon, IconDisc, type Glyph } from "./Icon";
import { Tappable } from "./Tappable";
import { Words } from "./Words";

interface HeadlineProps extends PropsWithChildren {
  icon?: Glyph;
  tone?: Tone;
  title: string;
  titleInk?: Ink;
  caption?: string;
  /** At the right, or below when the words need the room. */
  aside?: ReactNode;
  chevron?: boolean;
}

/** An icon disc, a title and its captions: the top of a card, or the whole of a row. */
export function Headline({
  icon,
  tone,
  title,
  titleInk,
  caption,
  aside,
  chevron,
  children,
}: HeadlineProps): ReactNode {
  return (
    <Row>
      {icon && <IconDisc name={icon} tone={tone} />}
      <View style={styles.middle}>
        <View style={styles.words}>
          <Words weight="semibold" ink={titleInk}>
            {title}
          </Words>
          {Boolean(caption) && (
            <Words size={12} ink="quiet">
              {caption}
            </Words>
          )}
          {children}
        </View>
        {aside}
      </View>
      {chevron && <Icon name="chevron-forward" size={18} />}
    </Row>
  );
}

export function ItemRow({
  onPress,
  disabled,
  ...headline
}: HeadlineProps & { disabled?: boolean; onPress?(): void }): ReactNode {
  const content = <Headline {...headline} />;
  return onPress ? (
    <Tappable onPress={onPress} disabled={disabled} style={styles.row}>
      {content}
    </Tappable>
  ) : (
    <View accessible style={styles.row}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  middle: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: space.sm,
    rowGap: space.xs,
  },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: "55%" },
  row: {
    minHeight: measure.touch,
    paddingVertical: 10,
    justifyContent: "center",
    borderRadius: corner.control,
  },
});
