import type { Day, DayRange } from "@lotbay/contract";
import dayjs from "dayjs";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Calendar, en, registerTranslation } from "react-native-paper-dates";
import { localDay } from "@/services/wording";
import { space } from "@/theme/scales";

// Months and weekdays follow the device. The few labels stay in the app's language.
const { locale } = new Intl.DateTimeFormat().resolvedOptions();
registerTranslation(locale, en);
const CALENDAR = {
  locale,
  startWeekOnMonday: !/-(US|CA|IN|JP|BR|MX|PH|IL|ZA)\b/.test(locale),
  startYear: 2000,
  endYear: 2100,
};

// The calendar works in local midnights.
const toDate = (day?: Day): Date | undefined => (day ? dayjs(day).toDate() : undefined);
const toDay = (date?: Date): Day | undefined => date && localDay(date.getTime());

export function DayPicker({
  day,
  earliest,
  onPick,
}: {
  day: Day;
  earliest: Day;
  onPick(day: Day): void;
}): ReactNode {
  return (
    <View testID="calendar" style={styles.calendar}>
      <Calendar
        {...CALENDAR}
        mode="single"
        date={toDate(day)}
        validRange={{ startDate: toDate(earliest) }}
        onChange={({ date }) => onPick(toDay(date) ?? day)}
      />
    </View>
  );
}

export function RangePicker({
  range,
  onChange,
}: {
  range: DayRange;
  onChange(range: DayRange): void;
}): ReactNode {
  return (
    <View testID="calendar" style={styles.calendar}>
      <Calendar
        {...CALENDAR}
        mode="range"
        startDate={toDate(range.from)}
        endDate={toDate(range.to)}
        onChange={({ startDate, endDate }) =>
          onChange({ from: toDay(startDate), to: toDay(endDate) })
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({ calendar: { height: 420, marginHorizontal: -space.lg } });
