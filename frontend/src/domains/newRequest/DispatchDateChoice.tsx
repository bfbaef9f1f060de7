import { addDays } from "@lotbay/contract";
import type { ReactNode } from "react";
import { useController } from "react-hook-form";
import { View } from "react-native";
import { ChipRow, ChoiceChip } from "@/components/ChoiceChip";
import { DayPicker } from "@/components/DayPicker";
import { FieldMessage } from "@/components/Field";
import { Sheet, SheetBody } from "@/components/Sheet";
import { Words } from "@/components/Words";
import { useSheet } from "@/hooks/useSheet";
import { localDay, showNearDay, showShortDay } from "@/services/wording";
import type { DraftForm } from "./draft";

export function DispatchDateChoice({ control }: Pick<DraftForm, "control">): ReactNode {
  const {
    field: { value: chosen, onChange },
    fieldState,
  } = useController({ control, name: "requestedDispatchDate" });
  const [calendar, openCalendar] = useSheet();
  const today = localDay();
  const nearDays = [today, addDays(today, 1)];
  const isOtherDay = !nearDays.includes(chosen);

  return (
    <View>
      <Words aria-hidden weight="medium">
        Dispatch date
      </Words>
      <ChipRow label="Dispatch date">
        {nearDays.map((day) => (
          <ChoiceChip
            key={day}
            label={showNearDay(day)}
            selected={day === chosen}
            onPress={() => onChange(day)}
          />
        ))}
        <ChoiceChip
          role="button"
          icon="calendar-outline"
          label={isOtherDay ? showShortDay(chosen) : "Pick a date"}
          selected={isOtherDay}
          onPress={openCalendar}
        />
      </ChipRow>
      <FieldMessage message={fieldState.error?.message} />
      <Sheet {...calendar} title="Dispatch date">
        <SheetBody>
          <DayPicker
            day={chosen}
            earliest={today}
            onPick={(day) => {
              onChange(day);
              calendar.onClose();
            }}
          />
        </SheetBody>
      </Sheet>
    </View>
  );
}
