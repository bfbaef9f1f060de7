import { hasExpired, type Batch, type Day } from "@lotbay/contract";
import { useEffect, type ReactNode } from "react";
import { useController } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { ActionButton, GlyphButton } from "@/components/ActionButton";
import { Row } from "@/components/Box";
import { Callout } from "@/components/Callout";
import { FieldMessage } from "@/components/Field";
import { Headline } from "@/components/ItemRow";
import { Panel } from "@/components/Panel";
import { Words } from "@/components/Words";
import { expiryWords } from "@/domains/inventory/stockEntries";
import { useBatch } from "@/domains/inventory/useBatch";
import { sentenceFor } from "@/services/callFailure";
import { dotted, showCartons, showDay, showLot, showRecentMoment } from "@/services/wording";
import { useIsReachable } from "@/store/connection";
import { space } from "@/theme/scales";
import { CartonStepper } from "./CartonStepper";
import { cartonsIn, type DraftForm, type DraftLine } from "./draft";
import { useProposal } from "./useProposal";

export function lotCaption(batch: Batch): string {
  return dotted(
    showLot(batch.lotNumber),
    expiryWords(batch) || `Inward ${showDay(batch.inwardDate)}`
  );
}

interface OtherLotsProps {
  batch: Batch;
  cartons: number;
  dispatchDate: Day;
  /** The form's other lines, as they stand. */
  otherLines: DraftLine[];
  onReplace(lines: DraftLine[]): void;
}

/** For a batch that is empty: the same product, from the lots that should go first. */
function OtherLots({
  batch,
  cartons,
  dispatchDate,
  otherLines,
  onReplace,
}: OtherLotsProps): ReactNode {
  const proposal = useProposal(
    batch.productId,
    { quantity: cartons || 1, dispatchDate },
    otherLines
  ).data;
  if (!proposal) return null;
  const { lines, missingCartons } = proposal;
  const [first, second] = lines;
  if (!first)
    return (
      <Callout
        tone="warning"
        text="This batch is empty, and no other lot of the product can take its place."
      />
    );

  const replacements = lines.map((line) => ({
    batchId: line.batch.id,
    quantity: cartons ? String(line.quantity) : "",
  }));
  const text =
    missingCartons > 0
      ? `Other lots have ${showCartons(cartons - missingCartons)} in all.`
      : "The product is in stock in another lot.";
  return (
    <Callout tone="info" title="This batch is empty" text={text}>
      <View style={styles.offer}>
        <ActionButton
          look="outlined"
          label={
            second
              ? `Use ${lines.length} other lots`
              : `Use lot ${first.batch.lotNumber || "without a number"}`
          }
          onPress={() => onReplace(replacements)}
        />
      </View>
    </Callout>
  );
}

interface LineCardProps extends Pick<OtherLotsProps, "dispatchDate" | "otherLines" | "onReplace"> {
  control: DraftForm["control"];
  index: number;
  batchId: string;
  /** Set when the line asks for more than there is. */
  shortMessage?: string;
  onAvailable(batchId: string, cartons: number): void;
  onChangeBatch(): void;
  /** Given when there are several lines. */
  onRemove?(): void;
}

export function LineCard(props: LineCardProps): ReactNode {
  const {
    control,
    index,
    batchId,
    dispatchDate,
    otherLines,
    shortMessage,
    onAvailable,
    onChangeBatch,
    onReplace,
    onRemove,
  } = props;
  const { data: batch, error, dataUpdatedAt } = useBatch(batchId);
  const isOutOfDate = !useIsReachable() || error !== null;
  const {
    field: { ref, value: quantity, onChange },
    fieldState,
  } = useController({ control, name: `lines.${index}.quantity` });
  const message = fieldState.error?.message ?? shortMessage;
  const which = onRemove ? `, line ${index + 1}` : "";

  const available = batch?.availableCartons;
  const most =
    available &&
    otherLines
      .filter((line) => line.batchId === batchId)
      .reduce((left, line) => Math.max(0, left - cartonsIn(line.quantity)), available);
  useEffect(() => {
    if (available !== undefined) onAvailable(batchId, available);
  }, [available, batchId, onAvailable]);

  return (
    <Panel innerStyle={styles.card}>
      <Headline
        icon={onRemove ? undefined : "cube-outline"}
        title={batch?.productName ?? (error ? "This batch did not load" : "Loading…")}
        caption={batch ? lotCaption(batch) : error ? sentenceFor(error) : undefined}
        aside={
          <Row gap="xs">
            <ActionButton
              look="link"
              label="Change"
              fullName={`Change batch${which}`}
              onPress={onChangeBatch}
            />
            {onRemove && (
              <GlyphButton
                label={`Remove line ${index + 1}`}
                icon="trash-outline"
                ink="quiet"
                size={20}
                onPress={onRemove}
              />
            )}
          </Row>
        }
      />
      <CartonStepper
        ref={ref}
        label={`Cartons${which}`}
        quantity={quantity}
        most={most}
        invalid={Boolean(message)}
        onChange={onChange}
      />
      <FieldMessage message={message} />
      {batch && hasExpired(batch, dispatchDate) && (
        <Callout
          tone="warning"
          icon="warning-outline"
          text="This lot is past its expiry date on the day of dispatch."
        />
      )}
      {batch?.availableCartons === 0 && (Boolean(shortMessage) || quantity === "") && (
        <OtherLots
          batch={batch}
          cartons={cartonsIn(quantity)}
          dispatchDate={dispatchDate}
          otherLines={otherLines}
          onReplace={onReplace}
        />
      )}
      <Row spread wrap gap="xs" style={styles.remaining}>
        <Words weight="medium">
          {available === undefined ? "" : `Remaining: ${showCartons(available)}`}
          {batch && isOutOfDate && (
            <Words
              size={12}
              ink="warning"
            >{`\nLast updated ${showRecentMoment(dataUpdatedAt)}`}</Words>
          )}
        </Words>
        <ActionButton
          look="link"
          label="Use all"
          fullName={`Use all${which}`}
          disabled={!most}
          onPress={() => onChange(String(most))}
        />
      </Row>
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm, paddingTop: space.md, paddingBottom: 2 },
  remaining: { marginTop: -space.sm },
  offer: { marginTop: space.sm, alignItems: "flex-start" },
});
