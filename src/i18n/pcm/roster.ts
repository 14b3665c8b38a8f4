import type { roster as english } from '../en/roster';

export const roster: typeof english = {
  faults: {
    earlierYear: 'Write the year with four digits, like 2026.',
    leftBeforeStart: 'The day wey person comot no fit come before the day wey e start.',
    payFromLocked:
      'Pay don lock reach {{month, month}}. Choose later month, then add any back pay as adjustment.',
    staffIdTaken: '{{name}} don get staff ID {{staffId}} already.',
    gone: 'This worker no dey the staff list again.',
  },
};
