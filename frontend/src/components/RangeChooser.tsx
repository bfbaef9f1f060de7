import {
  addDays,
  monthEnd,
  monthStart,
  type Day,
  type DayRange,
  type Period,
} from "@lotbay/contract";
import { useState, type PropsWithChildren, type ReactNode } from "react";
import { showDay, showRange } from "@/services/wording";
import { ActionButton } from "./ActionButton";
import { ChipRow, ChoiceChip } from "./ChoiceChip";
import { DayPicker } from "./DayPicker";
import { SheetBody } from "./Sheet";
import { Words } from "./Words";

export const RANGE_PRESETS = {
  "Any date": (): DayRange => ({}),
  Today: (today: Day): Period => ({ from: today, to: today }),
  "Next 7 days": (today: Day): Period => ({ from: today, to: addDays(today, 6) }),
  "Last 7 days": (today: Day): Period => ({ from: addDays(today, -6), to: today }),
  "Last 30 days": (today: Day): Period => ({ from: addDays(today, -29), to: today }),
  "This month": (today: Day): Period => ({ from: monthStart(today), to: monthEnd(today) }),
  "Last month": (today: Day): Period => ({ from: monthStart(today, -1), to: monthEnd(today, -1) }),
  "Last 3 months": (today: Day): Period => ({
    from: monthStart(today, -3),
    to: monthEnd(today, -1),
  }),
  "This year": (today: Day): Period => ({ from: `${today.slice(0, 4)}-01-01`, to: today }),
};

export function isSameRange(one: DayRange, other: DayRange): boolean {
  return one.from === other.from && one.to === other.to;
}

/** A second day completes the range, in either order. Any other starts a new one. */
function withDay({ from, to }: DayRange, day: Day): DayRange {
  if (!from || to) return { from: day };
  return day < from ? { from: day, to: from } : { from, to: day };
}

interface RangeChooserProps extends PropsWithChildren {
  range: DayRange;
  today: Day;
  presets: (keyof typeof RANGE_PRESETS)[];
  onChoose(range: DayRange): void;
}

/** A sheet's content: presets, which apply at one tap, and a calendar for any other range. */
export function RangeChooser({
  range,
  today,
  presets,
  onChoose,
  children,
}: RangeChooserProps): ReactNode {
  const [picked, setPicked] = useState<DayRange>();

  if (picked) {
    const whole = { from: picked.from, to: picked.to ?? picked.from };
    return (
      <SheetBody
        buttons={
          <ActionButton
            grow
            label="Apply"
            disabled={!picked.from}
            onPress={() => onChoose(whole)}
          />
        }
      >
        <Words role="status" ink="quiet">
          {picked.from
            ? `${showRange(picked, showDay)}${picked.to ? "" : ". Now choose the last day."}`
            : "Choose the first day, then the last."}
        </Words>
        <DayPicker
          day={whole.to}
          marked={picked}
          onPick={(day) => setPicked(withDay(picked, day))}
        />
      </SheetBody>
    );
  }

  const isPreset = presets.some((name) => isSameRange(RANGE_PRESETS[name](today), range));
  return (
    <SheetBody>
      {children}
      <ChipRow label="Dates">
        {presets.map((name) => {
          const preset = RANGE_PRESETS[name](today);
          return (
            <ChoiceChip
              key={name}
              label={name}
              selected={isSameRange(preset, range)}
              onPress={() => onChoose(preset)}
            />
          );
        })}
        <ChoiceChip
          role="button"
          icon="calendar-outline"
          label="Pick dates"
          selected={!isPreset}
          onPress={() => setPicked(range.from && range.to ? range : {})}
        />
      </ChipRow>
    </SheetBody>
  );
}
