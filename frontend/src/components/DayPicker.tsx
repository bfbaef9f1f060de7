import type { Day, DayRange } from "@lotbay/contract";
import dayjs from "dayjs";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Calendar, en, registerTranslation } from "react-native-paper-dates";
import { localDay } from "@/services/wording";
import { paletteStyles } from "@/theme/palette";
import { corner, space } from "@/theme/scales";

// Months and weekdays follow the device. The few labels stay in the app's language.
const { locale } = new Intl.DateTimeFormat().resolvedOptions();
registerTranslation(locale, en);
const WEEK_STARTS_ON_MONDAY = !/-(US|CA|IN|JP|BR|MX|PH|IL|ZA)\b/.test(locale);

// The calendar works in local midnights.
const toDate = (day?: Day): Date | undefined => (day ? dayjs(day).toDate() : undefined);
const toDay = (date: Date): Day => localDay(date.getTime());

interface DayPickerProps {
  day?: Day;
  earliest?: Day;
  /** Days to tint. */
  marked?: DayRange;
  onPick(day: Day): void;
}

export function DayPicker({
  day,
  earliest,
  marked: { from, to } = {},
  onPick,
}: DayPickerProps): ReactNode {
  const styles = useStyles();
  return (
    <View testID="calendar" style={styles.calendar}>
      <Calendar
        mode="single"
        locale={locale}
        startWeekOnMonday={WEEK_STARTS_ON_MONDAY}
        startYear={2000}
        endYear={2100}
        date={toDate(day)}
        validRange={{ startDate: toDate(earliest) }}
        onChange={({ date }) => date && onPick(toDay(date))}
        dayContentPosition="center"
        dayContent={({ date }) =>
          from && to && from <= toDay(date) && toDay(date) < to && <View style={styles.marked} />
        }
      />
    </View>
  );
}

const useStyles = paletteStyles((palette) => ({
  calendar: { height: 420, marginHorizontal: -space.md },
  marked: {
    width: "100%",
    height: "100%",
    borderRadius: corner.pill,
    backgroundColor: `${palette.primary}29`,
  },
}));
