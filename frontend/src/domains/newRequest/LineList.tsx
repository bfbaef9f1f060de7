import { LIMITS, type ShortLine } from "@lotbay/contract";
import { useState, type ReactNode } from "react";
import { useFieldArray, useFormState, useWatch } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { ActionButton } from "@/components/ActionButton";
import { FieldMessage } from "@/components/Field";
import { ItemRow } from "@/components/ItemRow";
import { RowsPanel } from "@/components/Panel";
import { useSheet } from "@/hooks/useSheet";
import { feel } from "@/platform/feel";
import { space } from "@/theme/scales";
import type { DraftForm, DraftLine } from "./draft";
import { LineCard } from "./LineCard";
import { StockPicker, type PickerStep } from "./StockPicker";

interface LineListProps {
  form: DraftForm;
  /** Opens the picker on this product's quantity at once. */
  startProductId?: string;
  shortLines: ShortLine[];
  onAvailable(batchId: string, cartons: number): void;
}

/** What is to be shipped: a card for each batch, and the ways to choose them. */
export function LineList({
  form: { control },
  startProductId,
  shortLines,
  onAvailable,
}: LineListProps): ReactNode {
  const { fields, replace, remove } = useFieldArray({ control, name: "lines" });
  const { errors } = useFormState({ control, name: "lines" });
  const dispatchDate = useWatch({ control, name: "requestedDispatchDate" });
  const [picker, openPicker] = useSheet(Boolean(startProductId));
  const lines = useWatch({ control, name: "lines" });
  const linesBut = (index: number): DraftLine[] => lines.filter((_, other) => other !== index);
  const [step, setStep] = useState<PickerStep>({
    byProduct: true,
    product: startProductId ? { id: startProductId } : undefined,
  });
  const [position, setPosition] = useState(0);

  function pickFor(index: number, byProduct = false): void {
    setPosition(index);
    setStep({ byProduct });
    openPicker();
  }

  /** Puts lines in place of the one at `index`, or after the last. A changed batch keeps the typed quantity. */
  function place(index: number, picked: DraftLine[]): void {
    const filled = picked.map((line) => ({
      ...line,
      quantity: line.quantity || (lines[index]?.quantity ?? ""),
    }));
    replace([...lines.slice(0, index), ...filled, ...lines.slice(index + 1)]);
    feel("step");
    picker.onClose();
  }

  return (
    <>
      {fields.length === 0 && (
        <RowsPanel>
          <ItemRow
            icon="cube-outline"
            title="Choose a batch"
            caption="In stock, oldest first"
            chevron
            onPress={() => pickFor(0)}
          />
          <ItemRow
            icon="layers-outline"
            title="Ask by product"
            caption="Give a quantity, and the batches are picked for you"
            chevron
            onPress={() => pickFor(0, true)}
          />
        </RowsPanel>
      )}
      {fields.map(({ id, batchId }, index) => (
        <LineCard
          key={id}
          control={control}
          index={index}
          batchId={batchId}
          dispatchDate={dispatchDate}
          otherLines={linesBut(index)}
          shortMessage={shortLines.find((line) => line.index === index)?.message}
          onAvailable={onAvailable}
          onChangeBatch={() => pickFor(index)}
          onReplace={(picked) => place(index, picked)}
          onRemove={fields.length > 1 ? () => remove(index) : undefined}
        />
      ))}
      <FieldMessage message={errors.lines?.message ?? errors.lines?.root?.message} />
      {fields.length > 0 && fields.length < LIMITS.groupLines && (
        <View style={styles.add}>
          <ActionButton
            look="link"
            icon="add-circle-outline"
            label="Add another batch"
            onPress={() => pickFor(fields.length)}
          />
        </View>
      )}
      <StockPicker
        {...picker}
        step={step}
        onStep={setStep}
        otherLines={linesBut(position)}
        dispatchDate={dispatchDate}
        onPick={(picked) => place(position, picked)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  add: { alignItems: "flex-start", marginVertical: -10, marginLeft: space.xs },
});
