import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { usePalette, type Tone } from "@/theme/palette";
import { corner, space } from "@/theme/scales";
import { Column, Row } from "./Box";
import { Icon, type Glyph } from "./Icon";
import { Words } from "./Words";

interface CalloutProps extends PropsWithChildren {
  tone: Tone;
  icon?: Glyph;
  title?: string;
  text: string;
  /** Set when it answers something that the user just did. */
  announce?: boolean;
}

export function Callout({ tone, icon, title, text, announce, children }: CalloutProps): ReactNode {
  const palette = usePalette();
  useAnnouncement(announce && text);
  return (
    <Row
      gap="sm"
      role={announce ? "alert" : undefined}
      style={[
        styles.box,
        { backgroundColor: palette[`${tone}Tint`], borderColor: `${palette[tone]}66` },
      ]}
    >
      {icon && <Icon name={icon} ink={tone} />}
      <Column fill>
        {title && (
          <Words weight="semibold" ink={tone}>
            {title}
          </Words>
        )}
        <Words ink={tone}>{text}</Words>
        {children}
      </Column>
    </Row>
  );
}

/** Why an action failed, if it did. */
export function FailureCallout({ failure }: { failure?: string }): ReactNode {
  return failure ? (
    <Callout announce tone="danger" icon="alert-circle-outline" text={failure} />
  ) : null;
}

const styles = StyleSheet.create({
  box: { borderWidth: 1, borderRadius: corner.well, padding: space.md },
});
