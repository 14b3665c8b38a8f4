import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { Calendar, enGB, registerTranslation } from 'react-native-paper-dates';
import { TOUCH_SIZE } from '../../theme';
import { dateOfDay, dayOfDate, type Day } from '../../utils/dates';
import { Dialog } from '../Dialog';

registerTranslation('en-GB', enGB);

/** The calendar's month buttons are 40 px, and take no style. On a phone they have a hit slop instead. */
const FULL_SIZE_BUTTONS = `[data-testid=calendar] :is([role=button], [data-testid$=month-container]) {
  min-width: ${TOUCH_SIZE}px; min-height: ${TOUCH_SIZE}px }`;

interface CalendarDialogProps {
  title: string;
  day?: Day;
  min?: Day;
  max?: Day;
  onPick: (day: Day) => void;
  onClose: () => void;
}

/** A month's grid. One press picks a day. */
export function CalendarDialog({ title, day, min, max, onPick, onClose }: CalendarDialogProps): ReactElement {
  const dateOf = (given?: Day): Date | undefined => (given ? dateOfDay(given) : undefined);
  return (
    <Dialog title={title} onClose={onClose} list>
      <View testID="calendar" style={{ height: 420 }}>
        {Platform.OS === 'web' && <style>{FULL_SIZE_BUTTONS}</style>}
        <Calendar
          locale="en-GB"
          mode="single"
          startWeekOnMonday
          startYear={1950}
          endYear={2100}
          date={dateOf(day)}
          validRange={{ startDate: dateOf(min), endDate: dateOf(max) }}
          onChange={({ date }) => date && onPick(dayOfDate(date))}
        />
      </View>
    </Dialog>
  );
}
