import { useEffect, useState, type ReactNode } from "react";
import { Animated, View } from "react-native";
import type { Live } from "@/hooks/useLiveQuery";
import { useMotion } from "@/hooks/useMotion";
import { inBrowser } from "@/platform/window";
import { goHome } from "@/routing/navigation";
import { problemOf, sentenceFor } from "@/services/callFailure";
import { useIsReachable } from "@/store/connection";
import { paletteStyles } from "@/theme/palette";
import { corner, space } from "@/theme/scales";
import { BigNote } from "./BigNote";
import { Column, Row } from "./Box";
import { Panel, RowsPanel } from "./Panel";

/** The cards that a screen will have, from the top. */
export type Outline = ("figure" | "card" | "rows")[];

function Bones({ outline }: { outline: Outline }): ReactNode {
  const styles = useStyles();
  const mayMove = useMotion();
  const [opacity] = useState(() => new Animated.Value(1));

  useEffect(() => {
    if (!mayMove) return undefined;
    const fadeTo = (toValue: number): Animated.CompositeAnimation =>
      Animated.timing(opacity, { toValue, duration: 700, useNativeDriver: !inBrowser });
    const pulse = Animated.loop(Animated.sequence([fadeTo(0.5), fadeTo(1)]));
    pulse.start();
    return () => pulse.stop();
  }, [mayMove, opacity]);

  const headline = (key: number): ReactNode => (
    <Row key={key} style={key > 0 && styles.padded}>
      <View style={[styles.bone, styles.disc]} />
      <Column fill gap="sm">
        <View style={[styles.bone, styles.title]} />
        <View style={[styles.bone, styles.caption]} />
      </Column>
    </Row>
  );

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[styles.stack, { opacity }]}
    >
      {outline.map((shape, index) =>
        shape === "rows" ? (
          <RowsPanel key={index}>{[1, 2, 3, 4].map(headline)}</RowsPanel>
        ) : (
          <Panel key={index}>
            {shape === "card" ? headline(0) : <View style={[styles.bone, styles.figure]} />}
            <View style={[styles.bone, styles.strip]} />
          </Panel>
        )
      )}
    </Animated.View>
  );
}

interface AwaitingProps {
  live: Live<unknown>;
  outline: Outline;
  isSearch?: boolean;
}

/** What shows while there is no data: its outline, or why it has not come. */
export function Awaiting({
  live: { error, refetch },
  outline,
  isSearch,
}: AwaitingProps): ReactNode {
  const isReachable = useIsReachable();
  const step = { label: "Try again", onPress: () => void refetch() };

  if (!isReachable) {
    return isSearch ? (
      <BigNote
        icon="cloud-offline-outline"
        title="Searching needs a connection."
        text="Clear the search to see the last list that was loaded."
      />
    ) : (
      <BigNote
        icon="cloud-offline-outline"
        title="Not available offline."
        text="This will load when you are back online."
        step={step}
      />
    );
  }
  if (problemOf(error)?.code === "not_found") return <NothingHere />;
  if (error)
    return (
      <BigNote
        icon="alert-circle-outline"
        title="That did not load."
        text={sentenceFor(error)}
        step={step}
      />
    );
  return <Bones outline={outline} />;
}

export function NothingHere(): ReactNode {
  return (
    <BigNote
      icon="compass-outline"
      title="There is nothing here."
      text="The link may be wrong, or meant for another company."
      step={{ label: "Go to the Dashboard", onPress: goHome }}
    />
  );
}

/** Shows a record once it is there. One that the server no longer has is not shown from the cache. */
export function WhenLoaded<Data>(props: {
  live: Live<Data>;
  outline: Outline;
  children(data: Data): ReactNode;
}): ReactNode {
  const { live, outline, children } = props;
  const isGone = problemOf(live.error)?.code === "not_found";
  return live.data === undefined || isGone ? (
    <Awaiting live={live} outline={outline} />
  ) : (
    children(live.data)
  );
}

const useStyles = paletteStyles((palette) => ({
  stack: { gap: space.md },
  padded: { paddingVertical: 10 },
  bone: { backgroundColor: palette.well, borderRadius: corner.well },
  disc: { width: 36, height: 36, borderRadius: corner.pill },
  title: { width: "55%", height: 14 },
  caption: { width: "80%", height: 10 },
  figure: { width: "35%", height: 48 },
  strip: { height: 55 },
}));
