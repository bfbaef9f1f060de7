import type { ReactNode } from "react";
import { useAction } from "@/hooks/useAction";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import type { Live } from "@/hooks/useLiveQuery";
import { useOpenApi } from "@/services/apiContext";
import { problemOf } from "@/services/callFailure";
import { showRecentMoment } from "@/services/wording";
import { useIsReachable } from "@/store/connection";
import { paletteStyles } from "@/theme/palette";
import { corner, space } from "@/theme/scales";
import { Column, Row } from "./Box";
import { Icon } from "./Icon";
import { Tappable } from "./Tappable";
import { Words } from "./Words";

interface ConnectionStripProps {
  /** What the screen shows, so that the strip can say how old it is. */
  live?: Live<unknown>;
  /** What cannot be done on this screen while offline. */
  consequence?: string;
  inset?: boolean;
}

function stripMessage(isReachable: boolean, live?: Live<unknown>): string | undefined {
  if (!live?.dataUpdatedAt) return isReachable ? undefined : "Offline";
  const age = `Last updated ${showRecentMoment(live.dataUpdatedAt)}`;
  if (!isReachable) return `Offline. ${age}`;
  return live.error && problemOf(live.error)?.code !== "not_found"
    ? `Could not refresh. ${age}`
    : undefined;
}

/** Appears when the server is out of reach, or when what is shown could not be refreshed. */
export function ConnectionStrip({ live, consequence, inset }: ConnectionStripProps): ReactNode {
  const styles = useStyles();
  const api = useOpenApi();
  const isReachable = useIsReachable();
  const retry = useAction(() => live?.refetch() ?? api.ping());
  const message = stripMessage(isReachable, live);
  useAnnouncement(message);
  if (!message) return null;

  return (
    <Row gap="sm" style={[styles.strip, inset && styles.inset]}>
      <Icon name={isReachable ? "alert-circle-outline" : "cloud-offline-outline"} ink="warning" />
      <Column fill role="alert">
        <Words weight="medium" ink="warning" maxFontSizeMultiplier={1.4}>
          {message}
        </Words>
        {!isReachable && consequence && (
          <Words size={12} ink="warning" maxFontSizeMultiplier={1.4}>
            {consequence}
          </Words>
        )}
      </Column>
      <Tappable onPress={retry.run} disabled={retry.isBusy} style={styles.retry}>
        <Words weight="semibold" ink="warning" maxFontSizeMultiplier={1.4}>
          Retry
        </Words>
      </Tappable>
    </Row>
  );
}

const useStyles = paletteStyles((palette) => ({
  strip: {
    backgroundColor: palette.warningTint,
    paddingLeft: space.lg,
    paddingRight: space.xs,
    paddingVertical: 2,
  },
  inset: { marginHorizontal: space.xl, marginTop: space.md, borderRadius: corner.well },
  retry: { padding: space.md, borderRadius: corner.control },
}));
