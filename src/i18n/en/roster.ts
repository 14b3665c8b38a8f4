export const roster = {
  faults: {
    earlierYear: 'Enter the year as four digits, like 2026.',
    leftBeforeStart: 'The leaving date cannot be before the start date.',
    payFromLocked:
      'Pay is locked up to {{month, month}}. Choose a later month, and add any back pay as an adjustment.',
    staffIdTaken: '{{name}} already has the staff ID {{staffId}}.',
    gone: 'This employee is no longer on the roster.',
  },
};
