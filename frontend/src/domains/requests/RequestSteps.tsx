import { isOpen, type ShipmentRequest } from "@lotbay/contract";
import type { ReactNode } from "react";
import { View } from "react-native";
import { IconDisc, type Glyph } from "@/components/Icon";
import { Panel } from "@/components/Panel";
import { Words } from "@/components/Words";
import { dotted, showCartons, showDay, showMoment } from "@/services/wording";
import { paletteStyles, type Tone } from "@/theme/palette";
import { space } from "@/theme/scales";
import { isOverdue } from "./requestStatus";

interface Step {
  icon: Glyph;
  tone: Tone;
  caption: string;
  isAhead?: boolean;
}

const WAITING: Step = {
  icon: "time-outline",
  tone: "warning",
  caption: "Waiting for the warehouse",
  isAhead: true,
};
const NOT_YET: Step = { icon: "ellipse-outline", tone: "quiet", caption: "Not yet", isAhead: true };
const NOT_REACHED: Step = { icon: "remove", tone: "quiet", caption: "Not reached", isAhead: true };

const done = (at: string): Step => ({
  icon: "checkmark",
  tone: "success",
  caption: showMoment(at),
});

function expectedTone(request: ShipmentRequest): Tone {
  if (isOpen(request.status)) return isOverdue(request) ? "danger" : "info";
  return request.status === "dispatched" ? "success" : "quiet";
}

function dispatchStep({
  status,
  dispatchedAt,
  dispatchedQuantity,
  destination,
}: ShipmentRequest): Step {
  if (dispatchedAt) {
    const caption = `${showMoment(dispatchedAt)}\n${showCartons(dispatchedQuantity ?? 0)} to ${destination}`;
    return { icon: "paper-plane", tone: "success", caption };
  }
  if (!isOpen(status)) return NOT_REACHED;
  return status === "approved" ? WAITING : NOT_YET;
}

export function RequestSteps({ request }: { request: ShipmentRequest }): ReactNode {
  const styles = useStyles();
  const steps = Object.entries<Step>({
    Requested: done(request.createdAt),
    Expected: {
      icon: "calendar-outline",
      tone: expectedTone(request),
      caption: dotted(showDay(request.requestedDispatchDate), isOverdue(request) && "Overdue"),
    },
    Approved: request.approvedAt
      ? done(request.approvedAt)
      : request.status === "pending"
        ? WAITING
        : NOT_REACHED,
    Dispatched: dispatchStep(request),
  });

  return (
    <Panel>
      <View role="list" aria-label="Timeline">
        {steps.map(([title, { icon, tone, caption, isAhead }], index) => (
          <View key={title} accessible role="listitem" style={styles.step}>
            <View style={styles.rail}>
              <IconDisc name={icon} tone={tone} size={28} />
              {index < steps.length - 1 && <View style={styles.line} />}
            </View>
            <View style={[styles.words, index < steps.length - 1 && styles.spaced]}>
              <Words weight="semibold" ink={isAhead ? "quiet" : "text"}>
                {title}
              </Words>
              <Words size={12} ink={tone === "danger" ? tone : "quiet"}>
                {caption}
              </Words>
            </View>
          </View>
        ))}
      </View>
    </Panel>
  );
}

const useStyles = paletteStyles((palette) => ({
  step: { flexDirection: "row", gap: space.md },
  rail: { alignItems: "center" },
  line: { flex: 1, width: 2, backgroundColor: palette.hairline },
  words: { flex: 1 },
  spaced: { paddingBottom: space.md },
}));
