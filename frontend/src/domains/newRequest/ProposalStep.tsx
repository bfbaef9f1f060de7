import { LIMITS, type Day, type ProductTotals } from "@lotbay/contract";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { useDebounce } from "use-debounce";
import { ActionButton } from "@/components/ActionButton";
import { WhenLoaded } from "@/components/Awaiting";
import { Callout } from "@/components/Callout";
import { FieldMessage } from "@/components/Field";
import { ItemRow } from "@/components/ItemRow";
import { Divided } from "@/components/Panel";
import { TYPING_PAUSE_MS } from "@/components/SearchBox";
import { SheetBody } from "@/components/Sheet";
import { Words } from "@/components/Words";
import { counted, showCartons } from "@/services/wording";
import { CartonStepper } from "./CartonStepper";
import { cartonsIn, typedQuantity, type DraftLine } from "./draft";
import { lotCaption } from "./LineCard";
import { useProposal } from "./useProposal";

export type ChosenProduct = Pick<ProductTotals, "id"> & Partial<ProductTotals>;

interface ProposalStepProps {
  product: ChosenProduct;
  dispatchDate: Day;
  otherLines: DraftLine[];
  onPick(lines: DraftLine[]): void;
}

/** Takes a quantity of one product, and shows which batches it would come from. */
export function ProposalStep({
  product,
  dispatchDate,
  otherLines,
  onPick,
}: ProposalStepProps): ReactNode {
  const [quantity, setQuantity] = useState("");
  const [cartons] = useDebounce(cartonsIn(quantity), TYPING_PAUSE_MS);
  const live = useProposal(product.id, { quantity: cartons, dispatchDate }, otherLines);
  // Never the lines for an earlier keystroke.
  const lines = (cartons === cartonsIn(quantity) && live.data?.lines) || [];
  const fault =
    quantity === "" ? undefined : typedQuantity.safeParse(quantity).error?.issues[0]?.message;

  function accept(): void {
    if (lines.length > 0)
      onPick(lines.map((line) => ({ batchId: line.batch.id, quantity: String(line.quantity) })));
  }

  const label =
    lines.length > 0 ? `Use ${counted(lines.length, "batch", "batches")}` : "Use these batches";
  return (
    <SheetBody
      buttons={<ActionButton grow label={label} disabled={lines.length === 0} onPress={accept} />}
    >
      <CartonStepper
        autoFocus
        label="Cartons of this product"
        quantity={quantity}
        most={product.availableCartons}
        invalid={Boolean(fault)}
        onChange={setQuantity}
        onSubmitEditing={accept}
      />
      <FieldMessage message={fault} />
      <Words ink="quiet">
        {product.availableCartons !== undefined &&
          `${showCartons(product.availableCartons)} available. `}
        The lots that expire first, or else the oldest, go first.
      </Words>
      {cartons > 0 && (
        <WhenLoaded live={live} outline={["rows"]}>
          {(proposal) => (
            <>
              {proposal.missingCartons > 0 && (
                <Callout
                  announce
                  tone="warning"
                  title={`${showCartons(proposal.missingCartons)} short`}
                  text={
                    proposal.lines.length === LIMITS.groupLines
                      ? `One form takes at most ${LIMITS.groupLines} batches. Ask for the rest in another.`
                      : "That is all there is, leaving out expired lots and those already in the form."
                  }
                />
              )}
              <View>
                <Divided>
                  {proposal.lines.map((line) => (
                    <ItemRow
                      key={line.batch.id}
                      icon="cube-outline"
                      title={showCartons(line.quantity)}
                      caption={lotCaption(line.batch)}
                    />
                  ))}
                </Divided>
              </View>
            </>
          )}
        </WhenLoaded>
      )}
    </SheetBody>
  );
}
