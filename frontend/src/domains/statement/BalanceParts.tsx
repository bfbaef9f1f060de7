import {
  cartonsWord,
  type Balance,
  type Day,
  type Period,
  type StatementSummary,
} from "@lotbay/contract";
import type { ReactNode } from "react";
import { Callout } from "@/components/Callout";
import { FigureStrip, LeadFigure } from "@/components/FigureStrip";
import { ItemRow } from "@/components/ItemRow";
import { Panel } from "@/components/Panel";
import { Words } from "@/components/Words";
import { dotted, showChange, showCount, showDay, showShortDay } from "@/services/wording";

interface BalanceSummaryProps {
  summary: StatementSummary;
  asked: Period;
  today: Day;
}

export function BalanceSummary({
  summary: { totals, historyStart },
  asked,
  today,
}: BalanceSummaryProps): ReactNode {
  const when = asked.to >= today ? "now" : `on ${showShortDay(asked.to)}`;
  return (
    <>
      <Panel>
        <LeadFigure
          value={showCount(totals.closing)}
          label={`${cartonsWord(totals.closing)} on hand ${when}, reserved ones included`}
        />
        <FigureStrip
          figures={[
            { label: "Opening", value: showCount(totals.opening) },
            {
              label: "Received",
              value: showChange(totals.received),
              ink: totals.received ? "success" : "text",
            },
            { label: "Dispatched", value: showChange(-totals.dispatched) },
            {
              label: "Adjusted",
              value: showChange(totals.adjusted),
              ink: totals.adjusted ? "warning" : "text",
            },
          ]}
        />
      </Panel>
      {historyStart && asked.from < historyStart && (
        <Callout
          tone="info"
          icon="information-circle-outline"
          text={`History starts on ${showDay(historyStart)}, with your warehouse's first stock report. ${
            asked.to < historyStart
              ? "This period is before that."
              : "That report is the opening balance."
          }`}
        />
      )}
    </>
  );
}

export function BalanceRow({
  title,
  balance,
  onPress,
}: {
  title: string;
  balance: Balance;
  onPress(): void;
}): ReactNode {
  const { opening, received, dispatched, adjusted, closing } = balance;
  return (
    <ItemRow
      title={title}
      caption={dotted(
        `Opening ${showCount(opening)}`,
        received !== 0 && `in ${showCount(received)}`,
        dispatched !== 0 && `out ${showCount(dispatched)}`,
        adjusted !== 0 && `adjusted ${showChange(adjusted)}`
      )}
      aside={
        <Words weight="bold" tabular>
          {showCount(closing)}
        </Words>
      }
      chevron
      onPress={onPress}
    />
  );
}
