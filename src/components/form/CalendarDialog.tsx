import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Calendar, enGB, registerTranslation } from 'react-native-paper-dates';
import { dateOfDay, dayOfDate, type Day } from '../../utils/dates';
import { Dialog } from '../Dialog';

registerTranslation('en-GB', enGB);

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
      <View style={{ height: 420 }}>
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
