import { readTypedDay } from '../../src/components/form/typedDay';

test.each([
  ['03/04/2026', '2026-04-03'],
  ['3-4-2026', '2026-04-03'],
  [' 3.4.2026 ', '2026-04-03'],
  ['03042026', '2026-04-03'],
  ['2026-04-03', '2026-04-03'],
  ['3 Sept 2026', '2026-09-03'],
  ['29 february, 2028', '2028-02-29'],
])('%s is read day first', (typed, day) => expect(readTypedDay(typed)).toBe(day));

test.each(['', '29/02/2026', '12/31/2026', '3/4/26', '3 Marchx 2026', '2026-4', '20260403'])(
  '“%s” is not guessed at',
  (typed) => expect(readTypedDay(typed)).toBeNull(),
);
