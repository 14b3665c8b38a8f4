import { format } from 'date-fns/format';
import { type MessageValues, reasonFor, type Translate } from '../../../types/message';
import { dayOfDate } from '../../../utils/dates';

export const countText = (count: number): string => count.toLocaleString('en');

/** `count` picks the plural, and `shown` is what is written. */
export const counted = (count: number): MessageValues => ({ count, shown: countText(count) });

/** `6 Jan 2027 at 09:30`, by this device's clock. */
export function momentText(instant: string, t: Translate): string {
  const date = new Date(instant);
  return t('backup.madeAt', { date: dayOfDate(date), time: format(date, 'HH:mm') });
}

export function failureText(error: unknown, t: Translate): string {
  const { key, values } = reasonFor(error);
  return t(key, values);
}
